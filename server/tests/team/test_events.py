import psycopg
import pytest

from homerounds.live.events import CHANNEL, AddressedEvent


@pytest.fixture
async def listener(database_url):
    async with await psycopg.AsyncConnection.connect(database_url, autocommit=True) as connection:
        await connection.execute(f"LISTEN {CHANNEL}")
        yield connection


async def receive_recipients(listener):
    """Return the recipient ids of each event type published so far."""
    # Notifications arrive in commit order, so the sentinel follows all of them.
    await listener.execute(f"NOTIFY {CHANNEL}, 'sentinel'")
    recipients = {}
    async for notification in listener.notifies():
        if notification.payload == "sentinel":
            break
        addressed_event = AddressedEvent.model_validate_json(notification.payload)
        recipients[addressed_event.event.type] = set(addressed_event.user_ids)
    return recipients


async def test_verification_reaches_the_provider_and_admins(admin, manager, nurse, listener):
    await admin.client.put(f"/team/{nurse.id}/verified-skills", json={"verifiedSkills": []})

    recipients = await receive_recipients(listener)

    assert recipients == {"account_changed": {nurse.id}, "team_changed": {admin.id}}


async def test_skill_list_change_reaches_every_member(admin, manager, nurse, listener):
    await admin.client.put("/organisation/skills", json={"skills": []})

    recipients = await receive_recipients(listener)

    assert recipients["account_changed"] == {admin.id, manager.id, nurse.id}


async def test_deactivation_ends_the_members_sockets(admin, nurse, listener):
    await admin.client.post(f"/team/{nurse.id}/deactivate")

    recipients = await receive_recipients(listener)

    assert recipients == {"sessions_ended": {nurse.id}, "team_changed": {admin.id}}
