from datetime import timedelta

import pytest
from sqlalchemy import select, update

from homerounds.accounts.models import Organisation
from homerounds.visits.models import StatusEvent
from tests.factories import BASE_LNG, START_TIME, get_latitude_at
from tests.responses import get_refusal
from tests.visits.helpers import (
    WINDOW_START,
    build_window,
    create_visit,
    get_monitor,
    get_values,
    parse_time,
    post_action,
)

PATIENT_DISTANCE_KM = 5


def build_position(*, distance_m, accuracy_m=10):
    """Return a position `distance_m` north of the patient."""
    lat = get_latitude_at(PATIENT_DISTANCE_KM + distance_m / 1000)
    return {"lat": lat, "lng": BASE_LNG, "accuracyM": accuracy_m}


async def report_position(provider, visit, step, **position):
    return await provider.client.post(
        f"/requests/{visit['id']}/position", json={"action": step} | build_position(**position)
    )


def get_last_event(response):
    return response.json()["events"][-1]


def get_travel_time(visit):
    return parse_time(visit["expectedArrivalAt"]) - parse_time(visit["enRouteAt"])


async def test_arrival_is_estimated_from_the_base(manager, nurse):
    visit = await create_visit(manager, nurse, "en_route")

    [row] = (await get_monitor(manager))["items"]

    assert get_travel_time(row) == timedelta(minutes=10)
    assert visit["events"][-1]["expectedArrivalAt"] == row["expectedArrivalAt"]


@pytest.mark.parametrize(("elapsed_days", "expected_minutes"), [(0, 20), (1, 10)])
async def test_arrival_is_estimated_from_a_previous_visit_of_the_day(
    clock, manager, nurse, elapsed_days, expected_minutes
):
    await create_visit(manager, nurse, "completed", lat=get_latitude_at(-5))
    clock.advance_time(timedelta(days=elapsed_days))

    visit = await create_visit(
        manager, nurse, "en_route", **build_window(WINDOW_START + timedelta(days=elapsed_days))
    )

    assert get_travel_time(visit) == timedelta(minutes=expected_minutes)


async def test_arrival_is_estimated_from_a_position_sent_with_the_step(manager, nurse):
    visit = await create_visit(manager, nurse, "accepted")

    response = await post_action(
        nurse, visit, "en-route", position=build_position(distance_m=20_000)
    )

    assert get_travel_time(response.json()) == timedelta(minutes=40)


async def test_travel_position_corrects_the_estimate_and_is_not_stored(
    clock, factory, manager, nurse
):
    visit = await create_visit(manager, nurse, "en_route")
    clock.advance_time(timedelta(seconds=8))

    response = await report_position(nurse, visit, "start_travel", distance_m=20_000)

    assert get_travel_time(response.json()) == timedelta(minutes=40)
    assert await factory.select_rows(select(StatusEvent.lat)) == [None, None]


async def test_location_is_not_shared_until_it_is_reported(manager, nurse):
    visit = await create_visit(manager, nurse, "completed")

    assert get_values(visit["events"], "locationVerdict") == [
        None,
        None,
        "not_shared",
        "not_shared",
    ]


@pytest.mark.parametrize(
    ("distance_m", "accuracy_m", "expected"),
    [
        (40, 10, "at_address"),
        (400, 400, "at_address"),
        (1200, 30, "away"),
        (600, 800, "inconclusive"),
        (40, 800, "inconclusive"),
        (420, 30, "inconclusive"),
    ],
)
async def test_check_in_location_verdict(manager, nurse, distance_m, accuracy_m, expected):
    visit = await create_visit(manager, nurse, "checked_in")

    response = await report_position(
        nurse, visit, "check_in", distance_m=distance_m, accuracy_m=accuracy_m
    )

    event = get_last_event(response)
    assert (event["locationVerdict"], event["distanceM"]) == (expected, distance_m)


async def test_approximate_address_is_inconclusive(manager, nurse):
    visit = await create_visit(manager, nurse, "checked_in", geocodePrecision="postcode")

    response = await report_position(nurse, visit, "check_in", distance_m=1200)

    assert get_last_event(response)["locationVerdict"] == "inconclusive"


async def test_verdict_uses_the_organisations_radius(factory, manager, nurse):
    await factory.execute_statement(update(Organisation).values(check_in_radius_m=100))
    visit = await create_visit(manager, nurse, "completed")

    response = await report_position(nurse, visit, "complete", distance_m=200)

    assert get_last_event(response)["locationVerdict"] == "away"


async def test_slow_fix_does_not_change_the_check_in_time(clock, manager, nurse):
    visit = await create_visit(manager, nurse, "checked_in")
    clock.advance_time(timedelta(minutes=2))

    response = await report_position(nurse, visit, "check_in", distance_m=40)

    assert parse_time(response.json()["checkedInAt"]) == START_TIME


async def test_second_position_is_ignored(manager, nurse):
    visit = await create_visit(manager, nurse, "checked_in")
    await report_position(nurse, visit, "check_in", distance_m=1200)

    response = await report_position(nurse, visit, "check_in", distance_m=40)

    assert get_last_event(response)["distanceM"] == 1200


@pytest.mark.parametrize(("step", "delay_seconds"), [("check_in", 121), ("complete", 0)])
async def test_position_is_refused_unless_it_follows_its_step(
    clock, manager, nurse, step, delay_seconds
):
    visit = await create_visit(manager, nurse, "checked_in")
    clock.advance_time(timedelta(seconds=delay_seconds))

    response = await report_position(nurse, visit, step, distance_m=40)

    assert get_refusal(response) == (409, "position_not_expected")


async def test_released_provider_cannot_report_a_position(manager, nurse):
    visit = await create_visit(manager, nurse, "en_route")
    await post_action(manager, visit, "release")

    assert (await report_position(nurse, visit, "start_travel", distance_m=40)).status_code == 404
