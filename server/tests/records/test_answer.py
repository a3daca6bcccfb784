import asyncio

import pytest
from sqlalchemy import select, update

from homerounds.records.models import RecordAttachment
from homerounds.records.service import decline_pending_records
from homerounds.visits.models import VisitRequest
from tests.records.helpers import create_photo, upload_photos
from tests.visits.helpers import list_notification_kinds

REPLY = ("reply", {"replyText": "BP 128/82"})
DECLINE = ("decline", {"reason": "Sent by fax"})


async def post_answer(user, record_url, answer):
    action, body = answer
    return await user.client.post(f"{record_url}/{action}", json=body)


async def test_reply_shows_as_fulfilled_to_the_case_manager(manager, nurse, record_url):
    await post_answer(nurse, record_url, REPLY)

    record = (await manager.client.get(record_url)).json()
    assert (record["status"], record["replyText"]) == ("fulfilled", "BP 128/82")


async def test_decline_shows_its_reason_to_the_case_manager(manager, nurse, record_url):
    await post_answer(nurse, record_url, DECLINE)

    record = (await manager.client.get(record_url)).json()
    assert (record["status"], record["declineReason"]) == ("declined", "Sent by fax")


@pytest.mark.parametrize("answer", [("reply", {"replyText": " "}), ("decline", {"reason": " "})])
async def test_empty_answer_is_refused(nurse, record_url, answer):
    assert (await post_answer(nurse, record_url, answer)).status_code == 422


async def test_reply_with_only_a_photo_is_accepted(nurse, record_url):
    await upload_photos(nurse, record_url, create_photo())

    response = await post_answer(nurse, record_url, ("reply", {}))

    assert response.json()["status"] == "fulfilled"


@pytest.mark.parametrize(
    ("answer", "kind"), [(REPLY, "record_fulfilled"), (DECLINE, "record_declined")]
)
async def test_retried_answer_notifies_once(factory, manager, nurse, record_url, answer, kind):
    await post_answer(nurse, record_url, answer)

    response = await post_answer(nurse, record_url, answer)

    assert response.status_code == 200
    assert await list_notification_kinds(factory, manager) == [kind]


async def test_reply_cannot_be_changed(nurse, record_url):
    await post_answer(nurse, record_url, REPLY)

    response = await post_answer(nurse, record_url, ("reply", {"replyText": "BP 120/80"}))

    assert (response.status_code, response.json()["code"]) == (409, "record_answered")


async def test_one_of_a_concurrent_reply_and_decline_succeeds(nurse, record_url):
    responses = await asyncio.gather(
        post_answer(nurse, record_url, REPLY), post_answer(nurse, record_url, DECLINE)
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_another_provider_cannot_reply(factory, organisation, record_url):
    other_nurse = await factory.create_provider(organisation)

    assert (await post_answer(other_nurse, record_url, REPLY)).status_code == 404


async def test_decline_deletes_unsent_photos(factory, nurse, record_url):
    await upload_photos(nurse, record_url, create_photo())

    await post_answer(nurse, record_url, DECLINE)

    assert await factory.select_rows(select(RecordAttachment.id)) == []


async def test_reply_after_a_transfer_goes_to_the_new_owner(
    factory, admin, manager, nurse, record_url
):
    await factory.execute_statement(update(VisitRequest).values(owner_id=admin.id))

    await post_answer(nurse, record_url, REPLY)

    assert await list_notification_kinds(factory, admin) == ["record_fulfilled"]
    assert (await admin.client.get(record_url)).status_code == 200
    assert (await manager.client.get(record_url)).status_code == 404


async def test_deactivation_declines_pending_records(context, clock, manager, nurse, record_url):
    async with context.database.begin_transaction() as session:
        await decline_pending_records(session, provider_id=nurse.id, now=clock.get_time())

    assert (await manager.client.get(record_url)).json()["status"] == "declined"
