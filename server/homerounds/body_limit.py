"""Limits the size of request bodies.

Starlette's RequestBodyLimitMiddleware does not fit: it replaces the API's error format with plain
text, and answers 413 after a route that reads no body has already committed.
"""

from http import HTTPStatus

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

DEFAULT_MAX_BODY_BYTES = 256 * 1024
# A route may raise the limit under this key of its scope before it reads the body.
MAX_BODY_BYTES_SCOPE_KEY = "homerounds.max_body_bytes"


class BodyTooLargeError(HTTPException):
    """An HTTPException, because FastAPI turns any other error in reading a body into a 400."""

    def __init__(self) -> None:
        super().__init__(HTTPStatus.REQUEST_ENTITY_TOO_LARGE, "This is too large to send.")


class BodyLimitMiddleware:
    """Refuses a body by its Content-Length, or as soon as its chunks exceed the limit."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)
        received_byte_count = 0

        def check_size(byte_count: int) -> None:
            if byte_count > scope.get(MAX_BODY_BYTES_SCOPE_KEY, DEFAULT_MAX_BODY_BYTES):
                raise BodyTooLargeError

        async def receive_within_limit() -> Message:
            nonlocal received_byte_count
            check_size(int(Headers(scope=scope).get("content-length", 0)))
            message = await receive()
            received_byte_count += len(message.get("body", b""))
            check_size(received_byte_count)
            return message

        return await self.app(scope, receive_within_limit, send)
