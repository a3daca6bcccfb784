import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import event, update

from homerounds.accounts.models import Organisation, User
from homerounds.places.service import find_neighbourhood
from tests.factories import BASE_LNG, START_TIME, get_latitude_at
from tests.responses import get_refusal
from tests.visits.helpers import (
    WINDOW_START,
    build_request_body,
    build_window,
    create_request,
    get_monitor,
    get_values,
    list_notification_kinds,
)

MINUTE = timedelta(minutes=1)


async def test_new_request_is_open_with_no_events(manager):
    request = await create_request(manager)

    assert (request["status"], request["version"], request["events"]) == ("open", 1, [])


async def test_simultaneous_requests_get_consecutive_numbers(manager):
    requests = await asyncio.gather(*(create_request(manager) for _ in range(5)))

    assert sorted(get_values(requests, "number")) == [1001, 1002, 1003, 1004, 1005]


async def test_each_organisation_has_its_own_numbers(factory, manager):
    other_manager = await factory.create_case_manager(await factory.create_organisation())
    await create_request(manager)

    assert (await create_request(other_manager))["number"] == 1001


@pytest.mark.parametrize(
    ("overrides", "field"),
    [
        (build_window(WINDOW_START, -MINUTE), "windowEnd"),
        (build_window(WINDOW_START, timedelta()), "windowEnd"),
        (build_window(WINDOW_START, timedelta(hours=12) + MINUTE), "windowEnd"),
        (build_window(START_TIME + 14 * MINUTE), "windowStart"),
        ({"windowStart": "2027-01-11T10:00"}, "windowStart"),
        ({"durationMin": 14}, "durationMin"),
        ({"durationMin": 481}, "durationMin"),
        ({"lat": None}, "lat"),
        ({"patientName": "  "}, "patientName"),
        ({"patientPhone": "555-0142"}, "patientPhone"),
        ({"notes": "x" * 1001}, "notes"),
        ({"requiredSkills": ["Dialysis"]}, "requiredSkills"),
    ],
)
async def test_invalid_request_names_its_field_and_saves_nothing(manager, overrides, field):
    response = await manager.client.post("/requests", json=build_request_body(**overrides))

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, [field])
    assert (await get_monitor(manager, scope="all"))["items"] == []


@pytest.mark.parametrize(
    "overrides",
    [
        build_window(START_TIME + 15 * MINUTE),
        build_window(WINDOW_START, timedelta(hours=12)),
        {"durationMin": 15},
        {"durationMin": 480},
        {"notes": "x" * 1000},
        {"requiredSkills": []},
    ],
)
async def test_request_at_a_limit_is_saved(manager, overrides):
    response = await manager.client.post("/requests", json=build_request_body(**overrides))

    assert response.status_code == 201


@pytest.mark.parametrize("phone", ["(202) 555-0142", "202.555.0142", "1 202 555 0142"])
async def test_phone_is_stored_in_e164(manager, phone):
    assert (await create_request(manager, patientPhone=phone))["patientPhone"] == "+12025550142"


async def test_skills_take_the_organisations_spelling_once(manager):
    request = await create_request(manager, requiredSkills=[" wound  CARE", "Wound care"])

    assert request["requiredSkills"] == ["Wound care"]


async def test_neighbourhood_comes_from_the_coordinates(context, manager):
    request = await create_request(manager, neighbourhood="Typed text")

    async with context.database.open_read_session() as session:
        expected = await find_neighbourhood(session, lat=get_latitude_at(5), lng=BASE_LNG)
    assert request["neighbourhood"] == expected


async def test_request_is_offered_to_matching_providers_only(factory, organisation, manager, nurse):
    distant_nurse = await factory.create_provider(organisation, radius_km=1)

    request = await create_request(manager)

    assert request["offeredCount"] == 1
    assert await list_notification_kinds(factory, nurse) == ["request_offered"]
    assert await list_notification_kinds(factory, distant_nurse) == []


async def test_statement_count_does_not_depend_on_the_matches(
    context, factory, organisation, manager
):
    statements = []
    event.listen(
        context.database.write_engine.sync_engine,
        "before_cursor_execute",
        lambda *arguments: statements.append(arguments[2]),
    )
    statement_counts = []
    for provider_count in (2, 20):
        for _ in range(provider_count):
            await factory.create_provider(organisation)
        statements.clear()
        await create_request(manager)
        statement_counts.append(len(statements))

    assert statement_counts[0] == statement_counts[1]


async def test_simultaneous_submissions_of_a_draft_create_one_request(factory, manager, nurse):
    draft_id = str(uuid4())

    requests = await asyncio.gather(*(create_request(manager, draftId=draft_id) for _ in range(4)))

    assert len(set(get_values(requests, "id"))) == 1
    assert await list_notification_kinds(factory, nurse) == ["request_offered"]


async def test_draft_retry_succeeds_after_the_lead_time_has_passed(clock, manager):
    draft_id = str(uuid4())
    request = await create_request(manager, draftId=draft_id)
    clock.set_time(WINDOW_START - MINUTE)

    assert (await create_request(manager, draftId=draft_id))["id"] == request["id"]


async def test_changed_draft_returns_409_with_the_request_id(manager):
    draft_id = str(uuid4())
    request = await create_request(manager, draftId=draft_id)

    response = await manager.client.post(
        "/requests", json=build_request_body(draftId=draft_id, notes="Bring gauze.")
    )

    assert get_refusal(response) == (409, "draft_already_submitted")
    assert response.json()["requestId"] == request["id"]


async def test_create_that_waits_for_a_deactivation_is_refused(context, organisation, manager):
    is_authenticated = asyncio.Event()
    async with context.database.begin_transaction() as session:
        await session.get(Organisation, organisation.id, with_for_update=True)
        await session.execute(update(User).values(active=False))
        event.listen(
            context.database.write_engine.sync_engine, "begin", lambda _: is_authenticated.set()
        )
        call = asyncio.create_task(manager.client.post("/requests", json=build_request_body()))
        await is_authenticated.wait()

    assert get_refusal(await call) == (401, "account_disabled")


async def test_provider_cannot_create_a_request(nurse):
    response = await nurse.client.post("/requests", json=build_request_body())

    assert response.status_code == 403
