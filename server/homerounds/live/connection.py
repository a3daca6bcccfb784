"""The lifetime of one socket."""

import asyncio

from fastapi import WebSocket, WebSocketDisconnect

from homerounds.accounts.sessions import authenticate_token
from homerounds.context import AppContext
from homerounds.live.broker import MessageQueue
from homerounds.live.events import EventType
from homerounds.live.schemas import LiveSignal, LiveTokenInput, ServerMessage, SignalType

TOKEN_TIMEOUT_SECONDS = 10
# In characters. Uvicorn's --ws-max-size limits the bytes that are buffered before this check.
MAX_MESSAGE_LENGTH = 4096
HEARTBEAT_INTERVAL_SECONDS = 20
# A session may have ended unseen before a ready or a resync, so those check the token too.
REAUTHENTICATION_TYPES = {EventType.SESSIONS_ENDED, SignalType.READY, SignalType.RESYNC}


class MessageTooLargeError(Exception):
    """The client sent a message longer than MAX_MESSAGE_LENGTH."""


async def serve_socket(websocket: WebSocket, context: AppContext) -> None:
    """Send the user's events until the socket closes or its session ends. Always raises."""
    async with asyncio.timeout(TOKEN_TIMEOUT_SECONDS):
        token = LiveTokenInput.model_validate_json(await receive_text(websocket)).token
    caller = await authenticate_token(context, token)
    await context.broker.listening.wait()
    with context.broker.subscribe_user(caller.id) as queue:
        queue.put_nowait(LiveSignal(type=SignalType.READY))
        async with asyncio.TaskGroup() as tasks:
            tasks.create_task(send_messages(websocket, context, queue=queue, token=token))
            while True:
                await receive_text(websocket)


async def receive_text(websocket: WebSocket) -> str:
    """Return the next frame's text, which is empty for a binary frame."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    if len(message.get("text") or message.get("bytes") or "") > MAX_MESSAGE_LENGTH:
        raise MessageTooLargeError
    return message.get("text") or ""


async def send_messages(
    websocket: WebSocket, context: AppContext, *, queue: MessageQueue, token: str
) -> None:
    while True:
        message = await wait_for_message(queue)
        if message.type in REAUTHENTICATION_TYPES:
            await authenticate_token(context, token)
        if message.type is not EventType.SESSIONS_ENDED:
            await websocket.send_text(message.model_dump_json(by_alias=True))


async def wait_for_message(queue: MessageQueue) -> ServerMessage:
    try:
        async with asyncio.timeout(HEARTBEAT_INTERVAL_SECONDS):
            return await queue.get()
    except TimeoutError:
        return LiveSignal(type=SignalType.HEARTBEAT)
