import time

import structlog
from starlette.datastructures import MutableHeaders
from starlette.requests import ClientDisconnect, Request
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from shamash.core.error_handlers import handle_exception
from shamash.core.request_limits import apply_request_limits

logger = structlog.get_logger()

SECURITY_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": "default-src 'none'; frame-ancestors 'none'",
    "Referrer-Policy": "no-referrer",
    "Strict-Transport-Security": "max-age=31536000; includeSubDomains",
    "X-Content-Type-Options": "nosniff",
}


class HttpMiddleware:
    """Limits and logs each request, sets the security headers and converts exceptions."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        start_time = time.perf_counter()
        status: int | None = None

        async def send_with_headers(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                MutableHeaders(scope=message).update(SECURITY_HEADERS)
            await send(message)

        try:
            await self.app(scope, apply_request_limits(scope, receive), send_with_headers)
        except ClientDisconnect:
            logger.info("client_disconnected")
        except Exception as exception:
            if status is not None:
                raise
            response = await handle_exception(Request(scope), exception)
            await response(scope, receive, send_with_headers)
        finally:
            # The route's template is logged, never the path: a path holds record ids.
            logger.info(
                "request",
                method=scope["method"],
                route=getattr(scope.get("route"), "path", None),
                status=status,
                duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
            )
