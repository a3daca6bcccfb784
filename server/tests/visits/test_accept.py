import asyncio
from collections import Counter
from datetime import timedelta

import pytest
from sqlalchemy.exc import IntegrityError

from homerounds.providers.models import ProviderType
from homerounds.visits.models import Status
from tests.responses import get_refusal
from tests.visits.helpers import (
    WINDOW_START,
    build_window,
    create_request,
    create_visit,
    get_request,
    list_notification_kinds,
    post_action,
)


async def test_accept_assigns_the_provider_and_notifies_the_owner(factory, manager, nurse):
    response = await post_action(nurse, await create_request(manager), "accept")

    assert response.json()["assignedProviderId"] == str(nurse.id)
    assert await list_notification_kinds(factory, manager) == ["request_accepted"]


async def test_50_simultaneous_accepts_have_one_winner(factory, organisation, manager):
    providers = [await factory.create_provider(organisation) for _ in range(50)]
    request = await create_request(manager)

    responses = await asyncio.gather(
        *(post_action(provider, request, "accept") for provider in providers)
    )

    outcomes = Counter((each.status_code, each.json().get("message")) for each in responses)
    assert outcomes == {(200, None): 1, (409, "Already taken"): 49}
    assert len((await get_request(manager, request))["events"]) == 1


async def test_simultaneous_overlapping_accepts_have_one_winner(manager, nurse):
    requests = [await create_request(manager) for _ in range(8)]

    responses = await asyncio.gather(*(post_action(nurse, each, "accept") for each in requests))

    outcomes = Counter((each.status_code, each.json().get("code")) for each in responses)
    assert outcomes == {(200, None): 1, (409, "overlapping_visit"): 7}


@pytest.mark.parametrize(
    ("status", "expected_status_code"),
    [("accepted", 409), ("en_route", 409), ("checked_in", 409), ("completed", 200)],
)
async def test_unfinished_visit_blocks_an_overlap(manager, nurse, status, expected_status_code):
    await create_visit(manager, nurse, status)
    request = await create_request(manager, **build_window(WINDOW_START + timedelta(minutes=44)))

    assert (await post_action(nurse, request, "accept")).status_code == expected_status_code


async def test_back_to_back_visits_do_not_overlap(manager, nurse):
    await create_visit(manager, nurse, "accepted")
    request = await create_request(manager, **build_window(WINDOW_START + timedelta(minutes=45)))

    assert (await post_action(nurse, request, "accept")).status_code == 200


async def test_database_refuses_a_double_booking(factory, manager, nurse):
    await create_visit(manager, nurse, "accepted")

    with pytest.raises(IntegrityError, match="no_double_booking"):
        await factory.create_visit_request(
            manager, status=Status.ACCEPTED, assigned_provider_id=nurse.id
        )


async def test_accept_returns_409_when_version_is_stale(manager, nurse):
    request = await create_request(manager)
    await manager.client.patch(f"/requests/{request['id']}", json={"version": 1, "durationMin": 90})

    assert get_refusal(await post_action(nurse, request, "accept")) == (409, "already_taken")


async def test_accept_returns_409_once_the_window_has_started(clock, manager, nurse):
    request = await create_request(manager)
    clock.set_time(WINDOW_START)

    assert get_refusal(await post_action(nurse, request, "accept")) == (409, "already_taken")


@pytest.mark.parametrize(
    ("profile", "code"),
    [
        ({"provider_type": ProviderType.DOCTOR}, "not_matching"),
        ({"verified_skills": []}, "not_matching"),
        ({"radius_km": 4}, "not_matching"),
        ({"available_minutes": []}, "outside_availability"),
    ],
)
async def test_accept_rechecks_matching(factory, organisation, manager, profile, code):
    provider = await factory.create_provider(organisation, **profile)

    response = await post_action(provider, await create_request(manager), "accept")

    assert get_refusal(response) == (409, code)


async def test_provider_without_a_profile_cannot_accept(factory, organisation, manager):
    provider = await factory.create_user(organisation, role="provider")

    response = await post_action(provider, await create_request(manager), "accept")

    assert get_refusal(response) == (409, "not_matching")


async def test_provider_of_another_organisation_gets_404(factory, manager):
    provider = await factory.create_provider(await factory.create_organisation())

    assert (await post_action(provider, await create_request(manager), "accept")).status_code == 404


async def test_late_retry_does_not_accept_again_after_a_withdrawal(manager, nurse):
    visit = await create_visit(manager, nurse, "accepted")
    await post_action(nurse, visit, "withdraw")

    assert get_refusal(await post_action(nurse, visit, "accept")) == (409, "already_taken")
