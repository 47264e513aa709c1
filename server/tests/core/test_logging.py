import errno
import json
import logging

import pytest
import structlog

from shamash.core.logging import configure_logging

PRIVATE_TEXT = "private-marker"


@pytest.fixture
def read_log(capsys):
    """Returns a function that runs `write_log` and returns the one event that it logs."""

    def capture_event(write_log):
        configure_logging()
        write_log()
        return json.loads(capsys.readouterr().err)

    yield capture_event
    with capsys.disabled():
        configure_logging()


@pytest.mark.parametrize("logger", [structlog.get_logger("shamash"), logging.getLogger("uvicorn")])
def test_an_exception_is_logged_without_its_messages(logger, read_log):
    def log_exception():
        try:
            raise RuntimeError(PRIVATE_TEXT) from ValueError(PRIVATE_TEXT)
        except RuntimeError:
            logger.exception("failed")

    event = read_log(log_exception)

    assert PRIVATE_TEXT not in str(event)
    assert event["exception"]["type"] == "builtins.RuntimeError"
    assert event["exception"]["cause"]["type"] == "builtins.ValueError"
    assert event["exception"]["stack"][0].endswith("log_exception")


@pytest.mark.parametrize(
    "arguments",
    [
        ("Task raised %(exc)s", {"exc": PRIVATE_TEXT}),
        ("Invalid request from %s", PRIVATE_TEXT),
        (f"Task exception was never retrieved\nfuture: {PRIVATE_TEXT}",),
        (ValueError(PRIVATE_TEXT),),
    ],
)
def test_a_librarys_record_is_logged_without_its_values(arguments, read_log):
    event = read_log(lambda: logging.getLogger("celery.app.trace").error(*arguments))

    assert PRIVATE_TEXT not in str(event)
    assert event["logger"] == "celery.app.trace"


def test_a_system_error_is_logged_with_its_errno(read_log):
    error = OSError(errno.EADDRINUSE, PRIVATE_TEXT)

    event = read_log(lambda: logging.getLogger("uvicorn.error").error(error))

    assert event["exception"]["errno"] == "EADDRINUSE"
