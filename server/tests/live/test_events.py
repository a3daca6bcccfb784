import pytest
from sqlalchemy import delete, text, update

from homerounds.accounts.models import User, UserSession
from homerounds.live import connection
from homerounds.live.events import EventType, publish_event
from tests.live.helpers import (
    commit_event,
    receive_close_code,
    receive_message,
    receive_pending_messages,
)
from tests.notifications.helpers import list_notifications
from tests.records.helpers import create_completed_visit, post_record

TERMINATE_LISTENER_STATEMENT = text(
    "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
    " WHERE datname = current_database() AND query LIKE 'LISTEN %'"
)


@pytest.fixture
async def visit(factory, manager, nurse):
    return await create_completed_visit(factory, manager, nurse)


async def test_write_on_another_worker_reaches_the_socket(open_socket, manager, visit):
    websocket = await open_socket(manager)

    record = (await post_record(manager, visit)).json()

    assert await receive_message(websocket) == {"type": "record_changed", "subjectId": record["id"]}


async def test_event_skips_unconcerned_users(context, open_socket, admin, manager, visit):
    websocket = await open_socket(admin)

    await post_record(manager, visit)

    assert await receive_pending_messages(context, websocket, admin) == []


async def test_rolled_back_event_is_not_sent(context, open_socket, nurse):
    websocket = await open_socket(nurse)

    async with context.database.begin_transaction() as session:
        await publish_event(session, user_ids=[nurse.id], event_type=EventType.REQUEST_CHANGED)
        await session.rollback()

    assert await receive_pending_messages(context, websocket, nurse) == []


async def test_push_equals_the_listed_notification(context, open_socket, manager, nurse, visit):
    websocket = await open_socket(nurse)

    await post_record(manager, visit)

    [notification] = await list_notifications(nurse)
    messages = await receive_pending_messages(context, websocket, nurse)
    assert {"type": "push", "notification": notification} in messages


async def test_user_with_push_off_gets_only_events(
    context, factory, open_socket, manager, nurse, visit
):
    await factory.execute_statement(update(User).values(push_enabled=False))
    websocket = await open_socket(nurse)

    await post_record(manager, visit)

    messages = await receive_pending_messages(context, websocket, nurse)
    assert [message["type"] for message in messages] == ["notifications_changed", "record_changed"]


async def test_idle_socket_gets_a_heartbeat(monkeypatch, open_socket, nurse):
    monkeypatch.setattr(connection, "HEARTBEAT_INTERVAL_SECONDS", 0.05)

    websocket = await open_socket(nurse)

    assert await receive_message(websocket) == {"type": "heartbeat"}


async def test_lost_listen_connection_sends_a_resync(factory, open_socket, nurse):
    websocket = await open_socket(nurse)

    await factory.execute_statement(TERMINATE_LISTENER_STATEMENT)

    assert await receive_message(websocket) == {"type": "resync"}


async def test_events_resume_after_a_lost_listen_connection(context, factory, open_socket, nurse):
    websocket = await open_socket(nurse)
    await factory.execute_statement(TERMINATE_LISTENER_STATEMENT)
    await receive_message(websocket)

    await commit_event(context, nurse, EventType.REQUEST_CHANGED)

    assert (await receive_message(websocket))["type"] == "request_changed"


async def test_resync_closes_a_session_that_ended_unseen(factory, open_socket, nurse):
    websocket = await open_socket(nurse)
    await factory.execute_statement(delete(UserSession))

    await factory.execute_statement(TERMINATE_LISTENER_STATEMENT)

    assert await receive_close_code(websocket) == 4401
