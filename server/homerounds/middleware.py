from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from homerounds.clock import Clock


class ResponseHeadersMiddleware:
    """Keeps responses out of caches, and tells the app the server's time."""

    def __init__(self, app: ASGIApp, clock: Clock) -> None:
        self.app = app
        self.clock = clock

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                headers = MutableHeaders(scope=message)
                headers.append("Cache-Control", "no-store")
                headers.append("X-Content-Type-Options", "nosniff")
                headers.append("X-Server-Time", self.clock.get_time().isoformat())
            await send(message)

        await self.app(scope, receive, send_with_headers)
