import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select, update

from homerounds.visits import expiry
from homerounds.visits.expiry import expire_open_requests
from homerounds.visits.models import VisitRequest
from tests.responses import get_refusal
from tests.visits.helpers import (
    WINDOW_END,
    WINDOW_START,
    build_window,
    create_request,
    create_visit,
    get_request,
    get_values,
    list_notification_kinds,
    parse_time,
    post_action,
)

NEXT_DAY_WINDOW = build_window(WINDOW_START + timedelta(days=1))


@pytest.fixture
async def expired_request(clock, context, manager):
    request = await create_request(manager)
    clock.set_time(WINDOW_START)
    await expire_open_requests(context)
    return await get_request(manager, request)


async def test_request_expires_with_no_actor_when_its_window_starts(expired_request):
    assert expired_request["status"] == "expired"
    assert get_values(expired_request["events"], "actorId") == [None]


async def test_request_does_not_expire_before_its_window(clock, context, manager):
    request = await create_request(manager)
    clock.set_time(WINDOW_START - timedelta(seconds=1))

    await expire_open_requests(context)

    assert (await get_request(manager, request))["status"] == "open"


async def test_two_workers_expire_each_request_once(clock, context, factory, manager, monkeypatch):
    monkeypatch.setattr(expiry, "EXPIRY_BATCH_SIZE", 2)
    other_manager = await factory.create_case_manager(await factory.create_organisation())
    for owner in [manager, other_manager] * 3:
        await create_request(owner)
    clock.set_time(WINDOW_START)

    await asyncio.gather(expire_open_requests(context), expire_open_requests(context))

    for owner in (manager, other_manager):
        assert await list_notification_kinds(factory, owner) == ["request_expired"] * 3


async def test_withdrawal_after_the_window_start_reopens_then_expires(
    clock, context, manager, nurse
):
    visit = await create_visit(manager, nurse, "accepted")
    clock.set_time(WINDOW_END)
    await post_action(nurse, visit, "withdraw")

    await expire_open_requests(context)

    events = (await get_request(manager, visit))["events"]
    assert get_values(events, "toStatus") == ["accepted", "open", "expired"]


async def test_return_to_open_clears_the_progress_and_the_alerts(factory, manager, nurse):
    visit = await create_visit(manager, nurse, "en_route")
    await factory.execute_statement(update(VisitRequest).values(sent_alerts=["request_late"]))

    visit = (await post_action(manager, visit, "release")).json()

    fields = ["assignedProviderId", "acceptedAt", "enRouteAt", "expectedArrivalAt"]
    assert [visit[field] for field in fields] == [None] * 4
    assert await factory.select_rows(select(VisitRequest.sent_alerts)) == [[]]


async def test_release_offers_the_request_to_the_others(factory, organisation, manager, nurse):
    visit = await create_visit(manager, nurse, "accepted")
    other_nurse = await factory.create_provider(organisation)

    response = await post_action(manager, visit, "release")

    assert response.json()["offeredCount"] == 1
    assert await list_notification_kinds(factory, other_nurse) == ["request_offered"]


async def test_release_expires_a_request_whose_window_has_started(clock, manager, nurse):
    visit = await create_visit(manager, nurse, "en_route")
    clock.set_time(WINDOW_START)

    assert (await post_action(manager, visit, "release")).json()["status"] == "expired"


async def test_late_release_retry_keeps_the_next_provider(factory, organisation, manager, nurse):
    visit = await create_visit(manager, nurse, "accepted")
    await post_action(manager, visit, "release", version=2)
    await post_action(await factory.create_provider(organisation), visit, "accept", version=3)

    response = await post_action(manager, visit, "release", version=2)

    assert get_refusal(response) == (409, "stale_version")


async def test_reopen_after_a_withdrawal_offers_the_request_once(
    factory, organisation, manager, nurse
):
    visit = await create_visit(manager, nurse, "accepted")
    other_nurse = await factory.create_provider(organisation)
    await post_action(nurse, visit, "withdraw")

    responses = [await post_action(manager, visit, "reopen") for _ in range(2)]

    assert [response.json()["offeredCount"] for response in responses] == [1, 1]
    assert await list_notification_kinds(factory, other_nurse) == ["request_offered"]


async def test_expired_request_reopens_in_a_new_window(manager, nurse, expired_request):
    request = (await post_action(manager, expired_request, "reopen", **NEXT_DAY_WINDOW)).json()

    assert (request["status"], request["offeredCount"]) == ("open", 1)
    assert parse_time(request["windowStart"]) == WINDOW_START + timedelta(days=1)


async def test_repeated_reopen_writes_nothing(manager, expired_request):
    first = await post_action(manager, expired_request, "reopen", **NEXT_DAY_WINDOW)

    second = await post_action(manager, expired_request, "reopen", **NEXT_DAY_WINDOW)

    assert second.json() == first.json()


@pytest.mark.parametrize("window", [{}, build_window(WINDOW_START + timedelta(minutes=5))])
async def test_expired_request_needs_a_valid_new_window(manager, expired_request, window):
    response = await post_action(manager, expired_request, "reopen", **window)

    assert list(response.json()["fieldErrors"]) == ["windowStart"]
