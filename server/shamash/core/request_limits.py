"""Refuses oversized bodies, and URLs that contain NUL, before a route processes them."""

from collections.abc import Callable
from typing import TypeVar

from starlette.datastructures import Headers
from starlette.types import Message, Receive, Scope

from shamash.core.errors import BodyTooLargeError, InvalidRequestError

DEFAULT_MAX_BODY_BYTES = 128 * 1024

EndpointT = TypeVar("EndpointT", bound=Callable[..., object])

_max_body_bytes_by_endpoint: dict[object, int] = {}


def limit_body_size(max_bytes: int) -> Callable[[EndpointT], EndpointT]:
    """Give the decorated endpoint a limit other than DEFAULT_MAX_BODY_BYTES."""

    def register_endpoint(endpoint: EndpointT) -> EndpointT:
        _max_body_bytes_by_endpoint[endpoint] = max_bytes
        return endpoint

    return register_endpoint


def apply_request_limits(scope: Scope, receive: Receive) -> Receive:
    """Check the URL, and return a `receive` that raises BodyTooLargeError beyond the limit."""
    if "\x00" in scope["path"] or b"%00" in scope["query_string"]:
        raise InvalidRequestError

    # The HTTP server has already rejected a Content-Length that is not a number.
    declared_bytes = int(Headers(scope=scope).get("content-length", 0))
    received_bytes = 0

    async def receive_within_limit() -> Message:
        nonlocal received_bytes
        # The router has added the endpoint to the scope by the time the body is read.
        max_bytes = _max_body_bytes_by_endpoint.get(scope.get("endpoint"), DEFAULT_MAX_BODY_BYTES)
        if declared_bytes > max_bytes:
            raise BodyTooLargeError
        message = await receive()
        received_bytes += len(message.get("body", b""))
        if received_bytes > max_bytes:
            raise BodyTooLargeError
        return message

    return receive_within_limit
