from uuid import UUID

from shamash.core.celery import celery_app
from shamash.core.runtime import run_async
from shamash.core.settings import get_settings
from shamash.llm.dependencies import create_model_client
from shamash.llm.errors import ModelError
from shamash.memory.extraction import extract_facts


@celery_app.task(autoretry_for=(ModelError,), max_retries=2, retry_backoff=5)  # type: ignore[untyped-decorator]
def extract_memory_facts(message_id: str) -> None:
    async def extract_with_new_client() -> None:
        async with create_model_client(get_settings()) as model:
            await extract_facts(model, UUID(message_id))

    run_async(extract_with_new_client())
