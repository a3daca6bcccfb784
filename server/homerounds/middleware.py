from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from homerounds.clock import Clock


def build_response_headers(clock: Clock) -> dict[str, str]:
    """Return headers that keep a response out of caches, and tell the app the server's time."""
    return {
        "Cache-Control": "no-store",
        "X-Content-Type-Options": "nosniff",
        "X-Server-Time": clock.get_time().isoformat(),
    }


class ResponseHeadersMiddleware:
    def __init__(self, app: ASGIApp, clock: Clock) -> None:
        self.app = app
        self.clock = clock

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message).update(build_response_headers(self.clock))
            await send(message)

        await self.app(scope, receive, send_with_headers)
