import pytest

from homerounds.places.models import Address, Postcode
from homerounds.places.service import find_neighbourhood
from tests.factories import BASE_LAT, BASE_LNG, get_latitude_at


def build_address(distance_km, **overrides):
    defaults = {
        "street_key": f"{distance_km} newton st ne",
        "locality_key": "washington dc 20017",
        "street_line": "1418 Newton St NE",
        "city": "Washington",
        "region": "DC",
        "postcode": "20017",
        "neighbourhood": "Brookland",
        "lat": get_latitude_at(distance_km),
        "lng": BASE_LNG,
    }
    return Address(**defaults | overrides)


def build_postcode(distance_km, **overrides):
    defaults = {
        "code": "20010",
        "city": "Washington",
        "region": "DC",
        "has_street_delivery": True,
        "lat": get_latitude_at(distance_km),
        "lng": BASE_LNG,
    }
    return Postcode(**defaults | overrides)


@pytest.fixture
def find_among(context):
    async def find_neighbourhood_among(*rows):
        async with context.database.begin_transaction() as session:
            session.add_all(rows)
            await session.flush()
            return await find_neighbourhood(session, lat=BASE_LAT, lng=BASE_LNG)

    return find_neighbourhood_among


async def test_nearest_address_gives_the_neighbourhood(find_among):
    farther = build_address(0.3, neighbourhood="Edgewood")

    assert await find_among(farther, build_address(0.1), build_postcode(1)) == "Brookland"


async def test_nearest_is_measured_in_kilometres_not_degrees(find_among):
    east = build_address(0, lng=BASE_LNG + 0.001, neighbourhood="Edgewood")

    assert await find_among(east, build_address(0.1)) == "Edgewood"


async def test_address_without_neighbourhood_gives_its_city_and_postcode(find_among):
    assert await find_among(build_address(0, neighbourhood="")) == "Washington 20017"


async def test_address_without_city_gives_the_nearest_postcode(find_among):
    address = build_address(0, neighbourhood="", city="", postcode="")

    assert await find_among(address, build_postcode(2)) == "Washington 20010"


async def test_distant_address_is_ignored(find_among):
    assert await find_among(build_address(0.6), build_postcode(2)) == "Washington 20010"


async def test_postcode_centre_is_not_named_after_a_nearby_address(find_among):
    assert await find_among(build_address(0.1), build_postcode(0)) == "Washington 20010"


async def test_shared_centre_gives_the_postcode_with_street_delivery(find_among):
    boxes = build_postcode(0, code="20008", has_street_delivery=False)

    assert await find_among(boxes, build_postcode(0)) == "Washington 20010"


async def test_position_far_from_all_data_gets_a_neutral_label(find_among):
    assert await find_among(build_postcode(100)) == "Area not listed"
