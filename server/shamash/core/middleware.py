import time

import structlog
from starlette.datastructures import MutableHeaders
from starlette.requests import ClientDisconnect, Request
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from shamash.core.error_handlers import handle_exception

logger = structlog.get_logger()

SECURITY_HEADERS = {
    "Content-Security-Policy": "default-src 'none'; frame-ancestors 'none'",
    "Referrer-Policy": "no-referrer",
    "Strict-Transport-Security": "max-age=31536000; includeSubDomains",
    "X-Content-Type-Options": "nosniff",
}


def set_response_headers(headers: MutableHeaders) -> None:
    headers.update(SECURITY_HEADERS)
    if not headers.get("Cache-Control", "").startswith("public"):
        headers["Cache-Control"] = "no-store"


class ResponseMiddleware:
    """Sets the security headers, converts unhandled exceptions and logs each request."""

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
                set_response_headers(MutableHeaders(scope=message))
            await send(message)

        try:
            await self.app(scope, receive, send_with_headers)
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
