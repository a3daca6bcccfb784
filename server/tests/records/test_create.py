import asyncio
from datetime import datetime

import pytest
from sqlalchemy import select, update

from homerounds.accounts.models import User
from homerounds.notifications.models import Notification
from tests.factories import NEW_YORK
from tests.records.helpers import post_record


async def test_record_request_reaches_the_providers_inbox(manager, nurse, visit):
    record = (await post_record(manager, visit)).json()

    inbox = (await nurse.client.get("/records")).json()["items"]
    assert [(item["id"], item["status"]) for item in inbox] == [(record["id"], "pending")]


async def test_record_request_notifies_the_provider(factory, manager, nurse, visit):
    record = (await post_record(manager, visit)).json()

    [notification] = await factory.select_rows(select(Notification))
    assert (notification.user_id, notification.kind) == (nurse.id, "record_requested")
    assert str(notification.record_id) == record["id"]


async def test_concurrent_retries_create_one_record_request(manager, visit):
    first, second = await asyncio.gather(post_record(manager, visit), post_record(manager, visit))

    assert first.json()["id"] == second.json()["id"]


async def test_unfinished_visit_is_refused(factory, manager):
    response = await post_record(manager, await factory.create_visit_request(manager))

    assert (response.status_code, response.json()["code"]) == (409, "visit_not_completed")


async def test_another_case_managers_visit_is_not_found(admin, visit):
    assert (await post_record(admin, visit)).status_code == 404


async def test_provider_cannot_request_records(nurse, visit):
    assert (await post_record(nurse, visit)).status_code == 403


async def test_deactivated_provider_is_refused(factory, manager, nurse, visit):
    await factory.execute_statement(update(User).filter_by(id=nurse.id).values(active=False))

    response = await post_record(manager, visit)

    assert (response.status_code, response.json()["code"]) == (409, "provider_deactivated")


async def test_due_date_may_be_today_in_the_organisations_timezone(clock, manager, visit):
    clock.set_time(datetime(2027, 1, 11, 21, 0, tzinfo=NEW_YORK))

    assert (await post_record(manager, visit, dueDate="2027-01-11")).status_code == 201


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("dueDate", "2027-01-10"),
        ("recordTypes", []),
        ("recordTypes", ["x_ray"]),
        ("reason", "  "),
        ("message", "x" * 1001),
    ],
)
async def test_invalid_field_is_named(manager, visit, field, value):
    response = await post_record(manager, visit, **{field: value})

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, [field])
