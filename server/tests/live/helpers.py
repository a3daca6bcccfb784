import asyncio
import json
import socket
from contextlib import asynccontextmanager
from uuid import uuid4

import pytest
import uvicorn
from websockets import ConnectionClosed
from websockets.asyncio.client import connect

from homerounds.live.events import EventType, publish_event
from homerounds.main import create_app

RECEIVE_TIMEOUT_SECONDS = 15


@asynccontextmanager
async def serve_app(app, **options):
    """Serve `app` on loopback, and yield its host and port."""
    server = uvicorn.Server(uvicorn.Config(app, log_config=None, **options))
    with socket.create_server(("127.0.0.1", 0)) as listening_socket:
        task = asyncio.create_task(server.serve([listening_socket]))
        try:
            yield f"127.0.0.1:{listening_socket.getsockname()[1]}"
        finally:
            server.should_exit = True
            await task


@asynccontextmanager
async def run_server(settings, clock, mailer):
    """Run a worker with its lifespan, and yield its WebSocket URL."""
    async with serve_app(create_app(settings, clock, mailer)) as address:
        yield f"ws://{address}/live"


def connect_socket(url):
    return connect(url, proxy=None)


@asynccontextmanager
async def authenticate_socket(url, user):
    async with connect_socket(url) as websocket:
        await websocket.send(json.dumps({"token": user.token}))
        assert await receive_message(websocket) == {"type": "ready"}
        yield websocket


async def receive_message(websocket):
    return json.loads(await asyncio.wait_for(websocket.recv(), RECEIVE_TIMEOUT_SECONDS))


async def receive_close_code(websocket):
    with pytest.raises(ConnectionClosed):
        await receive_message(websocket)
    return websocket.close_code


async def commit_event(context, user, event_type, subject_id=None):
    async with context.database.begin_transaction() as session:
        await publish_event(
            session, user_ids=[user.id], event_type=event_type, subject_id=subject_id
        )


async def receive_pending_messages(context, websocket, user):
    """Return every message committed so far, by reading up to a sentinel event."""
    sentinel_id = uuid4()
    await commit_event(context, user, EventType.TEAM_CHANGED, sentinel_id)
    messages = []
    while (message := await receive_message(websocket)).get("subjectId") != str(sentinel_id):
        messages.append(message)
    return messages
