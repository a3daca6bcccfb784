import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select

from homerounds.matching.candidates import MAX_UNMATCHED_COUNT
from homerounds.notifications.models import Notification, NotificationKind
from homerounds.providers.models import ProviderType
from homerounds.visits.models import Status
from tests.factories import START_TIME, get_latitude_at


@pytest.fixture
async def open_request(factory, manager):
    return await factory.create_visit_request(manager)


async def get_candidates(user, request):
    return (await user.client.get(f"/requests/{request.id}/candidates")).json()


async def ask_provider(user, request, provider):
    body = {"providerId": str(provider.id)}
    return await user.client.post(f"/requests/{request.id}/ask", json=body)


async def is_direct_offer(provider):
    return (await provider.client.get("/requests/open")).json()["items"][0]["isDirectOffer"]


async def test_matching_providers_are_nearest_first_with_their_phone(
    factory, organisation, manager, nurse, open_request
):
    nearer_provider = await factory.create_provider(organisation, base_lat=get_latitude_at(4))

    providers = (await get_candidates(manager, open_request))["matchingProviders"]

    assert [(item["id"], item["distanceKm"], item["phone"]) for item in providers] == [
        (str(nearer_provider.id), 1, "+12025550177"),
        (str(nurse.id), 5, "+12025550177"),
    ]


async def test_unmatched_providers_name_their_criterion_and_other_types_come_last(
    factory, organisation, manager, nurse, open_request
):
    await factory.create_provider(organisation, provider_type=ProviderType.DOCTOR)
    await factory.create_provider(organisation, base_lat=get_latitude_at(30))
    await factory.create_provider(organisation, verified_skills=[])
    await factory.create_provider(await factory.create_organisation(), verified_skills=[])

    providers = (await get_candidates(manager, open_request))["unmatchedProviders"]

    assert [item["failedCriterion"] for item in providers] == [
        "skills",
        "distance",
        "provider_type",
    ]


async def test_only_the_closest_unmatched_providers_are_listed(
    factory, organisation, manager, open_request
):
    for distance_km in reversed(range(MAX_UNMATCHED_COUNT + 1)):
        await factory.create_provider(
            organisation, base_lat=get_latitude_at(5 + distance_km), verified_skills=[]
        )

    providers = (await get_candidates(manager, open_request))["unmatchedProviders"]

    assert [item["distanceKm"] for item in providers] == list(range(MAX_UNMATCHED_COUNT))


@pytest.mark.parametrize(
    ("visit_fields", "expected_mark"),
    [
        ({}, True),
        ({"patient_name": "JUNE WHITAKER"}, True),
        ({"patient_phone": "+12025550199"}, True),
        ({"address": "620 Otis Pl NW"}, True),
        ({"patient_phone": "+12025550199", "address": "620 Otis Pl NW"}, False),
        ({"patient_name": "Arthur Whitaker"}, False),
        ({"status": Status.CANCELLED}, False),
    ],
)
async def test_provider_is_marked_after_completing_a_visit_to_the_same_patient(
    factory, manager, nurse, open_request, visit_fields, expected_mark
):
    completed_fields = {"status": Status.COMPLETED, "assigned_provider_id": nurse.id}
    await factory.create_visit_request(manager, **completed_fields | visit_fields)

    (provider,) = (await get_candidates(manager, open_request))["matchingProviders"]

    assert provider["hasVisitedPatient"] is expected_mark


async def test_only_the_owner_and_own_admins_see_candidates(
    factory, organisation, manager, admin, nurse, open_request
):
    colleague = await factory.create_case_manager(organisation)
    other_admin = await factory.create_case_manager(
        await factory.create_organisation(), is_admin=True
    )

    responses = [
        await user.client.get(f"/requests/{open_request.id}/candidates")
        for user in (manager, admin, colleague, other_admin, nurse)
    ]

    assert [response.status_code for response in responses] == [200, 200, 404, 404, 403]


async def test_ask_marks_the_row_of_that_provider_only(
    factory, organisation, manager, nurse, open_request
):
    colleague = await factory.create_provider(organisation)

    await ask_provider(manager, open_request, nurse)

    assert (await is_direct_offer(nurse), await is_direct_offer(colleague)) == (True, False)


async def test_candidates_show_who_was_asked(factory, organisation, manager, nurse, open_request):
    await factory.create_provider(organisation)

    await ask_provider(manager, open_request, nurse)

    providers = (await get_candidates(manager, open_request))["matchingProviders"]
    assert [item["id"] for item in providers if item["isAsked"]] == [str(nurse.id)]


async def test_simultaneous_asks_notify_once(factory, manager, nurse, open_request):
    responses = await asyncio.gather(
        *(ask_provider(manager, open_request, nurse) for _ in range(3))
    )

    notifications = await factory.select_rows(select(Notification))
    assert [response.status_code for response in responses] == [204] * 3
    assert [(item.user_id, item.kind) for item in notifications] == [
        (nurse.id, NotificationKind.REQUEST_OFFERED_DIRECTLY)
    ]


async def test_acceptance_stays_first_come_after_an_ask(
    factory, organisation, manager, nurse, open_request
):
    colleague = await factory.create_provider(organisation)
    await ask_provider(manager, open_request, nurse)

    response = await colleague.client.post(
        f"/requests/{open_request.id}/accept", json={"version": 1}
    )

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("request_fields", "expected_code"),
    [
        ({"status": Status.CANCELLED}, "not_open"),
        ({"window_start": START_TIME - timedelta(minutes=1)}, "not_open"),
        ({"required_skills": ["IV therapy"]}, "not_matching"),
    ],
)
async def test_ask_is_refused_when_the_provider_could_not_accept(
    factory, manager, nurse, request_fields, expected_code
):
    request = await factory.create_visit_request(manager, **request_fields)

    response = await ask_provider(manager, request, nurse)

    assert (response.status_code, response.json()["code"]) == (409, expected_code)


async def test_ask_is_refused_for_a_provider_of_another_organisation(
    factory, manager, open_request
):
    provider = await factory.create_provider(await factory.create_organisation())

    assert (await ask_provider(manager, open_request, provider)).status_code == 409


async def test_admin_must_take_a_request_over_before_asking(admin, nurse, open_request):
    assert (await ask_provider(admin, open_request, nurse)).json()["code"] == "not_owner"
