"""Creates the model client from the settings."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated

from fastapi import Depends, FastAPI, Request

from shamash.core.settings import ModelSettings, get_settings
from shamash.llm.client import ModelClient


def create_model_client(settings: ModelSettings) -> ModelClient:
    """Use the result in `async with`, on one event loop."""
    api_key = settings.model_api_key
    return ModelClient(
        base_url=str(settings.model_base_url),
        api_key=api_key.get_secret_value() if api_key else None,
        chat_model=settings.model_name,
        transcription_model=settings.transcription_model_name,
    )


@asynccontextmanager
async def manage_model_client(app: FastAPI) -> AsyncIterator[None]:
    async with create_model_client(get_settings()) as app.state.model_client:
        yield


async def get_model_client(request: Request) -> ModelClient:
    """Return the API process's shared client, which `manage_model_client` opens."""
    client: ModelClient = request.app.state.model_client
    return client


ModelClientDependency = Annotated[ModelClient, Depends(get_model_client)]
