import pytest
from sqlalchemy import literal, select

from homerounds.matching.travel import (
    build_distance_km,
    calculate_distance_km,
    estimate_travel_minutes,
)

# One degree of a great circle is 6371 * pi / 180 = 111.195 km.
DISTANCE_CASES = [
    ((38.9, -77.03), (38.9, -77.03), 0),
    ((38.0, -77.0), (39.0, -77.0), 111.195),
    ((0.0, 179.5), (0.0, -179.5), 111.195),
    ((60.0, 0.0), (60.0, 180.0), 6671.696),
    ((0.0, 0.0), (45.0, 90.0), 10007.543),
    ((38.9, -77.03), (-38.9, 102.97), 20015.087),
]


@pytest.mark.parametrize(("origin", "destination", "expected_km"), DISTANCE_CASES)
def test_distance_follows_the_great_circle(origin, destination, expected_km):
    assert calculate_distance_km(origin, destination) == pytest.approx(expected_km, abs=0.001)


@pytest.mark.parametrize(("origin", "destination", "expected_km"), DISTANCE_CASES)
async def test_sql_distance_follows_the_great_circle(factory, origin, destination, expected_km):
    distance = build_distance_km(tuple(map(literal, origin)), tuple(map(literal, destination)))

    assert await factory.select_rows(select(distance)) == [pytest.approx(expected_km, abs=0.001)]


@pytest.mark.parametrize(
    ("distance_km", "expected_minutes"), [(0, 0), (1, 0), (1.5, 5), (5, 10), (20, 40)]
)
def test_travel_estimate_is_rounded_to_five_minutes(distance_km, expected_minutes):
    assert estimate_travel_minutes(distance_km) == expected_minutes
