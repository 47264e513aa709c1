from uuid import UUID

from sqlalchemy.exc import OperationalError

from shamash.core.celery import celery_app
from shamash.core.runtime import run_async
from shamash.core.settings import get_settings
from shamash.llm.dependencies import create_model_client
from shamash.llm.errors import ModelError
from shamash.memory.extraction import extract_facts


@celery_app.task(  # type: ignore[untyped-decorator]
    autoretry_for=(ModelError, OperationalError), max_retries=3, retry_backoff=10
)
def extract_memory_facts(message_id: str) -> None:
    async def extract_with_new_client() -> None:
        async with create_model_client(get_settings()) as model:
            await extract_facts(model, UUID(message_id))

    run_async(extract_with_new_client())
