import asyncio
import json
from contextlib import suppress

from websockets import WebSocketException
from websockets.asyncio.client import connect

RECONNECT_DELAY_SECONDS = 0.5


class LiveClient:
    """Follows `WS /live`, and reconnects whenever it closes, as the app does."""

    def __init__(self, url: str, token: str) -> None:
        self.url = url
        self.token = token
        # Counts "ready" and "resync", on each of which the app refetches everything.
        self.refetch_count = 0
        self.subject_ids: set[str | None] = set()

    async def receive_messages(self) -> None:
        while True:
            with suppress(OSError, WebSocketException):
                async with connect(self.url, proxy=None) as self.websocket:
                    await self.websocket.send(json.dumps({"token": self.token}))
                    async for text in self.websocket:
                        message = json.loads(text)
                        self.refetch_count += message["type"] in {"ready", "resync"}
                        self.subject_ids.add(message.get("subjectId"))
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    def cut_connection(self) -> None:
        """Drop the TCP connection without a closing handshake."""
        self.websocket.transport.abort()
