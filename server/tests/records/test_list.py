from datetime import datetime, timedelta

import pytest

from tests.factories import NEW_YORK
from tests.records.helpers import create_completed_visit, post_record


async def list_record_ids(user, **params):
    response = await user.client.get("/records", params=params)
    return [item["id"] for item in response.json()["items"]]


@pytest.fixture
async def ids_by_state(clock, manager, nurse, visit):
    due_dates = {
        "pending": "2027-01-12",
        "overdue": "2027-01-11",
        "fulfilled": "2027-01-11",
        "declined": "2027-01-11",
    }
    ids = {
        state: (await post_record(manager, visit, reason=state, dueDate=due_date)).json()["id"]
        for state, due_date in due_dates.items()
    }
    await nurse.client.post(f"/records/{ids['fulfilled']}/reply", json={"replyText": "Done"})
    clock.set_time(datetime(2027, 1, 12, 21, 0, tzinfo=NEW_YORK))
    await nurse.client.post(f"/records/{ids['declined']}/decline", json={"reason": "None kept"})
    return ids


@pytest.mark.parametrize(
    ("params", "expected_states"),
    [
        ({}, ["overdue", "pending", "declined", "fulfilled"]),
        ({"status": "pending"}, ["overdue", "pending"]),
        ({"status": "pending", "isOverdue": False}, ["pending"]),
        ({"isOverdue": True}, ["overdue"]),
        ({"status": "fulfilled"}, ["fulfilled"]),
        ({"status": "declined"}, ["declined"]),
    ],
)
async def test_list_is_filtered_and_ordered(manager, ids_by_state, params, expected_states):
    expected_ids = [ids_by_state[state] for state in expected_states]

    assert await list_record_ids(manager, **params) == expected_ids


@pytest.mark.usefixtures("ids_by_state")
async def test_counts_cover_pending_and_overdue_records(nurse):
    response = await nurse.client.get("/records/counts")

    assert response.json() == {"pendingCount": 2, "overdueCount": 1}


@pytest.mark.usefixtures("record_url")
async def test_list_is_filtered_by_visit(factory, manager, nurse):
    other_visit = await create_completed_visit(factory, manager, nurse)
    record = (await post_record(manager, other_visit)).json()

    assert await list_record_ids(manager, visitRequestId=str(other_visit.id)) == [record["id"]]


@pytest.mark.usefixtures("record_url")
async def test_list_is_empty_for_anyone_but_the_two_parties(factory, organisation, admin):
    other_nurse = await factory.create_provider(organisation)

    assert await list_record_ids(admin) == await list_record_ids(other_nurse) == []


@pytest.mark.parametrize("answered_count", [1, 5])
async def test_pages_hold_each_record_once(clock, manager, nurse, visit, answered_count):
    ids = [(await post_record(manager, visit, reason=f"#{n}")).json()["id"] for n in range(53)]
    for record_id in ids[:answered_count]:
        clock.advance_time(timedelta(seconds=1))
        await nurse.client.post(f"/records/{record_id}/reply", json={"replyText": "Done"})
    first_page = (await manager.client.get("/records")).json()

    second_page_ids = await list_record_ids(manager, cursor=first_page["nextCursor"])

    assert sorted([item["id"] for item in first_page["items"]] + second_page_ids) == sorted(ids)
