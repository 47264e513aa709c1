from shamash.core.celery import celery_app
from shamash.core.database import open_session
from shamash.core.runtime import run_async
from shamash.kosher.versions import build_version

BUILD_INTERVAL_SECONDS = 600


async def publish_imported_lists() -> int | None:
    async with open_session() as session:
        return await build_version(session)


@celery_app.task  # type: ignore[untyped-decorator]
def build_kosher_dataset() -> None:
    run_async(publish_imported_lists())


# Publishes an import whose own task was lost or failed.
celery_app.add_periodic_task(BUILD_INTERVAL_SECONDS, build_kosher_dataset.s())
