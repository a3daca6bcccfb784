from datetime import timedelta

import pytest
from sqlalchemy import select, update

from homerounds.visits.models import VisitRequest
from tests.factories import START_TIME
from tests.responses import get_refusal
from tests.visits.helpers import (
    WINDOW_START,
    build_request_body,
    build_window,
    create_request,
    create_visit,
    get_request,
    list_notification_kinds,
)


async def edit_request(user, request, **fields):
    return await user.client.patch(
        f"/requests/{request['id']}", json={"version": request["version"]} | fields
    )


async def test_edit_changes_only_the_given_fields_and_the_version(manager):
    request = await create_request(manager)

    response = await edit_request(manager, request, notes="Bring gauze.")

    assert response.json() == request | {"notes": "Bring gauze.", "version": 2}


async def test_edit_with_a_stale_version_returns_409(manager):
    request = await create_request(manager)
    await edit_request(manager, request, notes="First")

    response = await edit_request(manager, request, notes="Second")

    assert get_refusal(response) == (409, "stale_version")


async def test_repeated_edit_writes_nothing(manager):
    request = await create_request(manager)
    await edit_request(manager, request, notes="First")

    response = await edit_request(manager, request, notes="First")

    assert response.json()["version"] == 2


async def test_accepted_request_cannot_be_edited(manager, nurse):
    visit = await create_visit(manager, nurse, "accepted")

    response = await edit_request(manager, visit, notes="Bring gauze.")

    assert get_refusal(response) == (409, "wrong_status")


async def test_lead_time_does_not_apply_to_an_unchanged_start(clock, manager):
    request = await create_request(manager)
    clock.set_time(WINDOW_START - timedelta(minutes=5))

    response = await edit_request(manager, request, **build_request_body(durationMin=60))

    assert response.json()["durationMin"] == 60


@pytest.mark.parametrize(
    ("fields", "field"),
    [
        (build_window(START_TIME + timedelta(minutes=5)), "windowStart"),
        ({"windowEnd": WINDOW_START.isoformat()}, "windowEnd"),
        ({"address": "620 Otis Pl NW"}, "address"),
        ({"patientPhone": "12"}, "patientPhone"),
        ({"requiredSkills": ["Dialysis"]}, "requiredSkills"),
    ],
)
async def test_invalid_edit_keeps_the_previous_values(manager, fields, field):
    request = await create_request(manager)

    response = await edit_request(manager, request, **fields)

    assert list(response.json()["fieldErrors"]) == [field]
    assert await get_request(manager, request) == request


async def test_edit_notifies_only_newly_matching_providers(factory, organisation, manager, nurse):
    unverified_nurse = await factory.create_provider(organisation, verified_skills=[])
    request = await create_request(manager)

    response = await edit_request(manager, request, requiredSkills=[])

    assert response.json()["offeredCount"] == 2
    assert await list_notification_kinds(factory, nurse) == ["request_offered"]
    assert await list_notification_kinds(factory, unverified_nurse) == ["request_offered"]


@pytest.mark.parametrize(
    ("fields", "expected"),
    [(build_window(WINDOW_START + timedelta(days=1)), []), ({"notes": "x"}, ["request_unfilled"])],
)
async def test_only_a_new_start_clears_the_sent_alerts(factory, manager, fields, expected):
    request = await create_request(manager)
    await factory.execute_statement(update(VisitRequest).values(sent_alerts=["request_unfilled"]))

    await edit_request(manager, request, **fields)

    assert await factory.select_rows(select(VisitRequest.sent_alerts)) == [expected]


async def test_admin_cannot_edit_a_colleagues_request(admin, manager):
    response = await edit_request(admin, await create_request(manager), notes="Bring gauze.")

    assert get_refusal(response) == (403, "not_owner")
