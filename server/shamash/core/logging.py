"""JSON logs on standard error that hold no personal data.

Exception messages and the arguments of libraries' log calls can quote user input, so neither is
logged: an exception is reduced to its type and stack, and a library's record to its template.
"""

import errno
import logging
import sys
import traceback

import structlog
from structlog.typing import EventDict, WrappedLogger


def describe_exception(exception: BaseException) -> dict[str, object]:
    description: dict[str, object] = {
        "type": f"{type(exception).__module__}.{type(exception).__qualname__}",
        "stack": [
            f"{frame.f_globals.get('__name__')}:{line_number} {frame.f_code.co_name}"
            for frame, line_number in traceback.walk_tb(exception.__traceback__)
        ],
    }
    if isinstance(exception, OSError) and isinstance(exception.errno, int):
        description["errno"] = errno.errorcode.get(exception.errno, exception.errno)
    if exception.__cause__ is not None:
        description["cause"] = describe_exception(exception.__cause__)
    if isinstance(exception, BaseExceptionGroup):
        description["exceptions"] = [describe_exception(item) for item in exception.exceptions]
    return description


def replace_exception_info(_logger: WrappedLogger, _method: str, event: EventDict) -> EventDict:
    exc_info = event.pop("exc_info", None)
    exception = sys.exception() if exc_info is True else exc_info
    if isinstance(exception, tuple):
        exception = exception[1]
    if isinstance(exception, BaseException):
        event["exception"] = describe_exception(exception)
    return event


def keep_message_template(_logger: WrappedLogger, _method: str, event: EventDict) -> EventDict:
    record: logging.LogRecord = event["_record"]
    if isinstance(record.msg, BaseException):
        event["exc_info"] = record.msg
    template = record.msg if isinstance(record.msg, str) else type(record.msg).__name__
    # asyncio and pydantic append the values involved on further lines.
    event["event"] = template.strip().partition("\n")[0]
    event["logger"] = record.name
    return event


def is_relevant_record(record: logging.LogRecord) -> bool:
    """Keep only warnings and errors from libraries, even one that lowers its own level."""
    return record.name.startswith("shamash") or record.levelno >= logging.WARNING


def configure_logging() -> None:
    structlog.configure(
        processors=[structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
        wrapper_class=structlog.stdlib.BoundLogger,
        cache_logger_on_first_use=True,
    )
    handler = logging.StreamHandler()
    handler.addFilter(is_relevant_record)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            foreign_pre_chain=[keep_message_template],
            use_get_message=False,
            processors=[
                structlog.stdlib.ProcessorFormatter.remove_processors_meta,
                structlog.processors.add_log_level,
                structlog.processors.TimeStamper(fmt="iso"),
                replace_exception_info,
                structlog.processors.JSONRenderer(),
            ],
        )
    )
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)
    logging.captureWarnings(True)
    logging.getLogger("shamash").setLevel(logging.INFO)
