import json
from base64 import urlsafe_b64decode
from datetime import timedelta
from uuid import uuid4

import pytest

from homerounds.accounts.models import Role
from homerounds.matching.models import DirectOffer
from homerounds.pagination import PAGE_SIZE, encode_cursor
from homerounds.visits.models import Status, Urgency
from tests.factories import START_TIME, get_latitude_at


async def get_page(provider, **params):
    return (await provider.client.get("/requests/open", params=params)).json()


async def list_numbers(provider):
    return [item["number"] for item in (await get_page(provider))["items"]]


async def create_series(factory, manager, visit_count):
    series_id = uuid4()
    return [
        await factory.create_visit_request(
            manager, series_id=series_id, window_start=START_TIME + timedelta(days=index + 1)
        )
        for index in range(visit_count)
    ]


async def test_row_has_no_patient_details(factory, manager, nurse):
    request = await factory.create_visit_request(manager, notes="Diabetic", access_notes="Lockbox")

    assert (await get_page(nurse))["items"] == [
        {
            "id": str(request.id),
            "number": request.number,
            "version": 1,
            "providerType": "nurse",
            "requiredSkills": ["Wound care"],
            "windowStart": "2027-01-11T15:00:00Z",
            "windowEnd": "2027-01-11T16:00:00Z",
            "durationMin": 45,
            "urgency": "routine",
            "neighbourhood": "Brookland",
            "distanceKm": 5,
            "seriesSize": 1,
            "isDirectOffer": False,
        }
    ]


@pytest.mark.parametrize(
    ("distance_km", "expected_km"), [(0.1, 0), (3.3, 3.5), (3.7, 3.5), (3.8, 4)]
)
async def test_distance_is_rounded_to_half_a_kilometre(
    factory, manager, nurse, distance_km, expected_km
):
    await factory.create_visit_request(manager, lat=get_latitude_at(distance_km))

    assert (await get_page(nurse))["items"][0]["distanceKm"] == expected_km


@pytest.mark.parametrize(
    "request_fields",
    [
        {"lat": get_latitude_at(20)},
        {"status": Status.CANCELLED},
        {"status": Status.EXPIRED},
        {"window_start": START_TIME},
    ],
)
async def test_unavailable_request_is_neither_listed_nor_readable(
    factory, manager, nurse, request_fields
):
    request = await factory.create_visit_request(manager, **request_fields)

    assert await get_page(nurse) == {"items": [], "nextCursor": None, "totalCount": 0}
    assert (await nurse.client.get(f"/requests/open/{request.id}")).status_code == 404


async def test_request_of_another_organisation_is_not_listed(factory, nurse):
    other_manager = await factory.create_case_manager(await factory.create_organisation())
    await factory.create_visit_request(other_manager)

    assert await list_numbers(nurse) == []


async def test_list_is_empty_without_a_profile(factory, organisation, manager):
    provider = await factory.create_user(organisation, role=Role.PROVIDER)
    await factory.create_visit_request(manager)

    assert await list_numbers(provider) == []


async def test_case_manager_cannot_list_open_requests(manager):
    assert (await manager.client.get("/requests/open")).status_code == 403


async def test_list_sorts_by_urgency_then_start_then_distance(factory, manager, nurse):
    for number, urgency, hours_ahead, distance_km in [
        (101, Urgency.ROUTINE, 2, 1),
        (102, Urgency.ROUTINE, 1, 8),
        (103, Urgency.ROUTINE, 1, 2),
        (104, Urgency.URGENT, 9, 9),
    ]:
        await factory.create_visit_request(
            manager,
            number=number,
            urgency=urgency,
            window_start=START_TIME + timedelta(hours=hours_ahead),
            lat=get_latitude_at(distance_km),
        )

    assert await list_numbers(nurse) == [104, 103, 102, 101]


async def test_pages_hold_each_request_once(factory, manager, nurse):
    requests = [await factory.create_visit_request(manager) for _ in range(PAGE_SIZE + 2)]

    first_page = await get_page(nurse)
    last_page = await get_page(nurse, cursor=first_page["nextCursor"])

    items = first_page["items"] + last_page["items"]
    assert [item["number"] for item in items] == [request.number for request in requests]
    assert (last_page["totalCount"], last_page["nextCursor"]) == (PAGE_SIZE + 2, None)


async def test_cursor_holds_only_the_rounded_distance(factory, manager, nurse):
    for _ in range(PAGE_SIZE + 1):
        await factory.create_visit_request(manager, lat=get_latitude_at(3.3))

    sort_key = json.loads(urlsafe_b64decode((await get_page(nurse))["nextCursor"]))

    assert [value for value in sort_key if isinstance(value, float)] == [3.5]


@pytest.mark.parametrize("cursor", ["text", encode_cursor((True, START_TIME, 5.0, 2**70))])
async def test_invalid_cursor_is_refused(nurse, cursor):
    assert list((await get_page(nurse, cursor=cursor))["fieldErrors"]) == ["cursor"]


async def test_series_is_one_row_for_its_first_visit(factory, manager, nurse):
    visits = await create_series(factory, manager, 3)

    page = await get_page(nurse)

    assert [(item["number"], item["seriesSize"]) for item in page["items"]] == [
        (visits[0].number, 3)
    ]
    assert page["totalCount"] == 1


async def test_series_row_leaves_out_visits_that_do_not_match(factory, manager, nurse):
    visits = await create_series(factory, manager, 3)
    await factory.create_visit_request(
        manager,
        status=Status.ACCEPTED,
        assigned_provider_id=nurse.id,
        window_start=visits[0].window_start,
    )

    (item,) = (await get_page(nurse))["items"]

    assert (item["number"], item["seriesSize"]) == (visits[1].number, 2)


async def test_series_row_shows_the_visit_that_was_asked_for(factory, manager, nurse):
    visits = await create_series(factory, manager, 3)
    await factory.insert_row(
        DirectOffer(request_id=visits[2].id, provider_id=nurse.id, created_at=START_TIME)
    )

    (item,) = (await get_page(nurse))["items"]

    assert (item["number"], item["isDirectOffer"]) == (visits[2].number, True)


async def test_detail_adds_only_travel_feasibility_to_the_row(factory, manager, nurse):
    visits = await create_series(factory, manager, 2)

    detail = (await nurse.client.get(f"/requests/open/{visits[0].id}")).json()

    del detail["travelFeasibility"]
    assert [detail] == (await get_page(nurse))["items"]
