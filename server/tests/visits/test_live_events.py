from contextlib import aclosing

import psycopg
import pytest

from homerounds.live.events import CHANNEL, AddressedEvent, EventType
from tests.visits.helpers import create_request, create_visit, post_action

END_MARKER = "end"


@pytest.fixture
async def capture_recipients(database_url):
    """Return a function that awaits a call and returns who was told that a request changed."""
    async with await psycopg.AsyncConnection.connect(database_url, autocommit=True) as connection:

        async def capture(call):
            await connection.execute(f"LISTEN {CHANNEL}")
            await call
            await connection.execute("SELECT pg_notify(%s, %s)", [CHANNEL, END_MARKER])
            recipient_ids = set()
            async with aclosing(connection.notifies()) as notifications:
                async for notification in notifications:
                    if notification.payload == END_MARKER:
                        break
                    addressed = AddressedEvent.model_validate_json(notification.payload)
                    if addressed.event.type is EventType.REQUEST_CHANGED:
                        recipient_ids.update(addressed.user_ids)
            return recipient_ids

        yield capture


async def test_accept_reaches_those_who_list_the_request(
    capture_recipients, factory, organisation, admin, manager, nurse
):
    other_nurse = await factory.create_provider(organisation)
    await factory.create_provider(organisation, radius_km=1)
    await factory.create_case_manager(organisation)
    request = await create_request(manager)

    recipient_ids = await capture_recipients(post_action(nurse, request, "accept"))

    assert recipient_ids == {admin.id, manager.id, nurse.id, other_nurse.id}


async def test_travel_does_not_reach_other_providers(
    capture_recipients, factory, organisation, manager, nurse
):
    await factory.create_provider(organisation)
    visit = await create_visit(manager, nurse, "accepted")

    assert await capture_recipients(post_action(nurse, visit, "en-route")) == {manager.id, nurse.id}


async def test_edit_reaches_a_provider_who_no_longer_matches(capture_recipients, manager, nurse):
    request = await create_request(manager)

    recipient_ids = await capture_recipients(
        manager.client.patch(
            f"/requests/{request['id']}", json={"version": 1, "providerType": "doctor"}
        )
    )

    assert recipient_ids == {manager.id, nurse.id}
