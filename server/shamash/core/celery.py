import asyncio
from functools import cache

from celery import Celery, Task
from kombu.connection import ConnectionPool
from kombu.exceptions import OperationalError
from redis.exceptions import RedisError

from shamash.core.errors import ServiceUnavailableError
from shamash.core.redis import REDIS_TIMEOUT_SECONDS
from shamash.core.settings import get_settings

REDELIVERY_DELAY_SECONDS = 15 * 60
# The most threads that asyncio.to_thread uses. A pool without a limit keeps no connection.
MAX_BROKER_CONNECTION_COUNT = 32

# The broker's URL is given on connection, so that importing a task requires no setting.
celery_app = Celery("shamash")
celery_app.conf.update(
    broker_connection_retry_on_startup=True,
    broker_connection_max_retries=None,
    broker_transport_options={"visibility_timeout": REDELIVERY_DELAY_SECONDS},
    # A task whose worker dies is delivered again, so every task must be idempotent.
    task_acks_late=True,
    task_reject_on_worker_lost=True,
    task_ignore_result=True,
    worker_prefetch_multiplier=1,
    worker_cancel_long_running_tasks_on_connection_loss=False,
    worker_enable_remote_control=False,
)


@cache
def get_broker_pool(url: str) -> ConnectionPool:
    """Opening a broker connection takes several times the CPU time of publishing on it."""
    transport_options = {
        "max_retries": 0,
        "socket_timeout": REDIS_TIMEOUT_SECONDS,
        "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
    }
    connection = celery_app.connection_for_write(url, transport_options=transport_options)
    return connection.Pool(limit=MAX_BROKER_CONNECTION_COUNT)


def publish_task(task: Task, arguments: tuple[str | int, ...]) -> None:
    with get_broker_pool(str(get_settings().redis_url)).acquire() as connection:
        task.apply_async(arguments, connection=connection, retry=False)


async def enqueue_task(task: Task, *arguments: str | int) -> None:
    """Queue `task`, or raise ServiceUnavailableError when Redis is down.

    Redis stores `arguments` unencrypted: pass record ids, never content. Commit those records
    first, because a worker can start the task before this function returns.
    """
    try:
        await asyncio.to_thread(publish_task, task, arguments)
    except (OperationalError, RedisError) as error:
        raise ServiceUnavailableError from error
