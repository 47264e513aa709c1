"""Converts every exception into the one error body."""

import psycopg.errors
import redis.exceptions
import sqlalchemy.exc
import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.orm.exc import StaleDataError
from starlette.exceptions import HTTPException

from shamash.core.dependencies import get_request_language
from shamash.core.errors import (
    ApiError,
    ConflictError,
    InternalError,
    InvalidRequestError,
    MethodNotAllowedError,
    NotFoundError,
    ServiceUnavailableError,
)

logger = structlog.get_logger()


def convert_exception(exception: Exception) -> ApiError:
    match exception:
        case ApiError():
            return exception
        # The last two occur when a row is deleted while a request is writing to it.
        case (
            HTTPException(status_code=404)
            | StaleDataError()
            | sqlalchemy.exc.IntegrityError(orig=psycopg.errors.ForeignKeyViolation())
        ):
            return NotFoundError()
        case HTTPException(status_code=405):
            return MethodNotAllowedError(dict(exception.headers or {}))
        case HTTPException(status_code=400) | RequestValidationError():
            return InvalidRequestError()
        case sqlalchemy.exc.IntegrityError(orig=psycopg.errors.UniqueViolation()):
            return ConflictError()
        case (
            sqlalchemy.exc.OperationalError()
            | sqlalchemy.exc.TimeoutError()
            | redis.exceptions.ConnectionError()
            | redis.exceptions.TimeoutError()
        ):
            return ServiceUnavailableError()
        case _:
            return InternalError()


async def handle_exception(request: Request, exception: Exception) -> JSONResponse:
    error = convert_exception(exception)
    if error.status >= 500:
        logger.error("request_failed", code=error.code, detail=error.detail, exc_info=exception)
    body = error.build_body(await get_request_language(request))
    return JSONResponse(body.model_dump(), error.status, error.headers)


def add_error_handlers(app: FastAPI) -> None:
    """Replace FastAPI's own handlers. HttpMiddleware handles all other exceptions."""
    app.add_exception_handler(HTTPException, handle_exception)
    app.add_exception_handler(RequestValidationError, handle_exception)
