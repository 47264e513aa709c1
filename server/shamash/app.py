"""The FastAPI application."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Any

from fastapi import APIRouter, FastAPI
from pydantic.alias_generators import to_camel
from uvicorn.middleware.proxy_headers import ProxyHeadersMiddleware

from shamash.core import health
from shamash.core.error_handlers import add_error_handlers
from shamash.core.errors import ErrorBody
from shamash.core.logging import configure_logging
from shamash.core.middleware import HttpMiddleware
from shamash.core.runtime import close_connections
from shamash.core.settings import get_settings
from shamash.features import import_feature_modules

ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    "4XX": {"model": ErrorBody, "description": "The request was refused."},
    "5XX": {"model": ErrorBody, "description": "The server failed. The request can be retried."},
}


@asynccontextmanager
async def manage_connections(_app: FastAPI) -> AsyncIterator[None]:
    yield
    await close_connections()


@asynccontextmanager
async def freeze_startup_objects(_app: FastAPI) -> AsyncIterator[None]:
    """Exclude modules and indexes from garbage collection, which pauses requests to scan them."""
    gc.collect()
    gc.freeze()
    yield


def create_app() -> FastAPI:
    """Build the application without reading any setting."""
    app = FastAPI(
        title="Shamash",
        version="1.0.0",
        openapi_url=None,
        redirect_slashes=False,
        responses=ERROR_RESPONSES,
        generate_unique_id_function=lambda route: to_camel(route.name),
        lifespan=manage_connections,
        # OpenTelemetry signals would carry URLs, client addresses and exception messages.
        telemetry={"auto_configure": False, "tracing": False, "metrics": False, "logs": False},
    )
    add_error_handlers(app)
    app.add_middleware(HttpMiddleware)

    import_feature_modules("models")
    for module in [health, *import_feature_modules("router")]:
        app.include_router(module.router)
    return app


def create_configured_app() -> FastAPI:
    """Build the application that an API process serves."""
    configure_logging()
    app = create_app()
    # Lifespans start in the order of inclusion, so this one follows those of the features.
    app.include_router(APIRouter(lifespan=freeze_startup_objects))
    trusted_hosts = [str(network) for network in get_settings().trusted_proxies]
    app.add_middleware(ProxyHeadersMiddleware, trusted_hosts=trusted_hosts)
    return app
