"""The Celery worker."""

import structlog
from celery import signals

from shamash.core.celery import celery_app
from shamash.core.logging import configure_logging
from shamash.core.settings import get_settings
from shamash.features import import_feature_modules

logger = structlog.get_logger()


def start_worker(concurrency: int, runs_beat: bool) -> int:
    """Process tasks until a signal stops the worker, and return its exit status."""
    settings = get_settings()
    settings.data_directory.mkdir(parents=True, exist_ok=True)
    celery_app.conf.broker_url = str(settings.redis_url)
    import_feature_modules("models")
    import_feature_modules("tasks")

    # A receiver of setup_logging stops Celery from installing its own handlers.
    signals.setup_logging.connect(lambda **_: configure_logging(), weak=False)
    signals.task_success.connect(
        lambda sender, **_: logger.info("task_succeeded", task=sender.name), weak=False
    )
    signals.worker_ready.connect(lambda **_: logger.info("worker_ready"), weak=False)
    worker = celery_app.Worker(
        concurrency=concurrency,
        beat=runs_beat,
        schedule_filename=str(settings.data_directory / "beat-schedule"),
        quiet=True,
    )
    worker.start()
    return int(worker.exitcode or 0)
