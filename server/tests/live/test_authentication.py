import json
from dataclasses import replace

import pytest
from sqlalchemy import update

from homerounds.accounts.models import User
from homerounds.live import connection
from homerounds.live.events import EventType
from tests.factories import PASSWORD
from tests.live.helpers import (
    commit_event,
    connect_socket,
    receive_close_code,
    receive_pending_messages,
)
from tests.records.helpers import create_completed_visit, post_record


@pytest.mark.parametrize(
    ("first_message", "expected_code"),
    [(json.dumps({"token": "invalid"}), 4401), ("{}", 1008), ("hello", 1008), (b"\x00", 1008)],
)
async def test_invalid_first_message_closes_the_socket(live_url, first_message, expected_code):
    async with connect_socket(live_url) as websocket:
        await websocket.send(first_message)

        assert await receive_close_code(websocket) == expected_code


@pytest.mark.parametrize("character", ["a", b"a"])
async def test_oversized_message_closes_the_socket(open_socket, nurse, character):
    websocket = await open_socket(nurse)

    await websocket.send(character * (connection.MAX_MESSAGE_LENGTH + 1))

    assert await receive_close_code(websocket) == 1009


async def test_socket_without_a_token_times_out(monkeypatch, live_url):
    monkeypatch.setattr(connection, "TOKEN_TIMEOUT_SECONDS", 0)

    async with connect_socket(live_url) as websocket:
        assert await receive_close_code(websocket) == 1008


async def test_no_push_follows_sign_out(factory, open_socket, manager, nurse):
    visit = await create_completed_visit(factory, manager, nurse)
    websocket = await open_socket(nurse)

    await nurse.client.post("/auth/logout")
    await post_record(manager, visit)

    assert await receive_close_code(websocket) == 4401


async def test_sign_out_keeps_the_users_other_device_connected(context, client, open_socket, nurse):
    response = await client.post("/auth/login", json={"email": nurse.email, "password": PASSWORD})
    websocket = await open_socket(replace(nurse, token=response.json()["token"]))

    await nurse.client.post("/auth/logout")

    assert await receive_pending_messages(context, websocket, nurse) == []


async def test_deactivated_users_socket_closes_as_disabled(context, factory, open_socket, nurse):
    websocket = await open_socket(nurse)
    await factory.execute_statement(update(User).filter_by(id=nurse.id).values(active=False))

    await commit_event(context, nurse, EventType.SESSIONS_ENDED)

    assert await receive_close_code(websocket) == 4403
    assert websocket.close_reason == "Account disabled"


async def test_plain_get_asks_for_a_websocket(client):
    assert (await client.get("/live")).status_code == 426
