"""The offered request is 5 km from the base, arrives 10:00 to 11:00, and lasts 45 minutes."""

from datetime import datetime, timedelta

import pytest

from homerounds.visits.models import Status
from tests.factories import NEW_YORK, get_latitude_at


def get_time_at(hour, minute=0):
    return datetime(2027, 1, 11, hour, minute, tzinfo=NEW_YORK)


@pytest.fixture
async def get_feasibility(factory, manager, nurse):
    request = await factory.create_visit_request(manager)

    async def get_request_feasibility():
        response = await nurse.client.get(f"/requests/open/{request.id}")
        return response.json()["travelFeasibility"]

    return get_request_feasibility


@pytest.fixture
def assign_visit(factory, manager, nurse):
    async def create_visit(window_start, km_from_request, **overrides):
        fields = {
            "status": Status.ACCEPTED,
            "assigned_provider_id": nurse.id,
            "window_start": window_start,
            "lat": get_latitude_at(5 + km_from_request),
        }
        await factory.create_visit_request(manager, **fields | overrides)

    return create_visit


async def test_travel_starts_at_the_base_on_a_free_day(get_feasibility, assign_visit):
    await assign_visit(get_time_at(10) + timedelta(days=1), 40)

    assert await get_feasibility() == {
        "origin": "base",
        "minutesFromOrigin": 10,
        "isReachable": True,
        "minutesToNextVisit": None,
        "isInTimeForNextVisit": True,
    }


@pytest.mark.parametrize(
    ("distance_km", "expected_minutes", "expected_reachable"), [(37, 75, True), (40, 80, False)]
)
async def test_previous_visit_leaves_until_the_window_ends(
    get_feasibility, assign_visit, distance_km, expected_minutes, expected_reachable
):
    await assign_visit(get_time_at(9), distance_km)

    feasibility = await get_feasibility()

    assert feasibility["origin"] == "previous_visit"
    assert feasibility["minutesFromOrigin"] == expected_minutes
    assert feasibility["isReachable"] is expected_reachable


async def test_late_check_in_delays_the_departure(get_feasibility, assign_visit, clock):
    clock.set_time(get_time_at(9, 50))
    await assign_visit(
        get_time_at(9), 20, status=Status.CHECKED_IN, checked_in_at=get_time_at(9, 45)
    )

    assert (await get_feasibility())["isReachable"] is False


@pytest.mark.parametrize(("distance_km", "expected_in_time"), [(30, True), (32, False)])
async def test_next_visit_must_be_reached_before_its_window_ends(
    get_feasibility, assign_visit, distance_km, expected_in_time
):
    await assign_visit(get_time_at(10, 45), distance_km)

    assert (await get_feasibility())["isInTimeForNextVisit"] is expected_in_time


async def test_travel_from_the_previous_visit_can_make_the_next_one_late(
    get_feasibility, assign_visit
):
    await assign_visit(get_time_at(9), 20)
    await assign_visit(get_time_at(10, 45), 20)

    feasibility = await get_feasibility()

    assert (feasibility["isReachable"], feasibility["isInTimeForNextVisit"]) == (True, False)


@pytest.mark.parametrize("distance_km", [3.3, 3.74])
async def test_distances_that_round_alike_give_the_same_estimate(
    get_feasibility, assign_visit, distance_km
):
    """Unrounded, the estimate would change from 5 to 10 minutes at 3.70 km."""
    await assign_visit(get_time_at(9), distance_km)

    assert (await get_feasibility())["minutesFromOrigin"] == 5
