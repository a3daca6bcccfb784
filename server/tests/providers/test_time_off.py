from datetime import date, datetime, timedelta

import pytest

from homerounds.providers.models import TimeOff
from homerounds.providers.time_off import MAX_UPCOMING_PERIOD_COUNT
from homerounds.visits.models import Status
from tests.factories import NEW_YORK


async def add_time_off(provider, start_date="2027-01-11", end_date="2027-01-12"):
    body = {"startDate": start_date, "endDate": end_date}
    return await provider.client.post("/me/time-off", json=body)


async def list_start_dates(provider):
    response = await provider.client.get("/me/time-off")
    return [period["startDate"] for period in response.json()["items"]]


async def count_open_requests(provider):
    return (await provider.client.get("/requests/open")).json()["totalCount"]


async def test_time_off_hides_requests_from_that_provider_only(
    factory, organisation, manager, nurse
):
    colleague = await factory.create_provider(organisation)
    await factory.create_visit_request(manager)

    await add_time_off(nurse)

    assert (await count_open_requests(nurse), await count_open_requests(colleague)) == (0, 1)


async def test_deleting_time_off_shows_requests_again(factory, manager, nurse):
    await factory.create_visit_request(manager)
    period = (await add_time_off(nurse)).json()

    await nurse.client.delete(f"/me/time-off/{period['id']}")

    assert await count_open_requests(nurse) == 1


async def test_provider_cannot_delete_a_colleagues_time_off(factory, organisation, nurse):
    colleague = await factory.create_provider(organisation)
    period = (await add_time_off(nurse)).json()

    response = await colleague.client.delete(f"/me/time-off/{period['id']}")

    assert response.status_code == 404
    assert await list_start_dates(nurse) == ["2027-01-11"]


async def test_time_off_lists_own_unfinished_visits_on_its_local_days(
    factory, organisation, manager, nurse
):
    colleague = await factory.create_provider(organisation)
    evening = datetime(2027, 1, 12, 21, tzinfo=NEW_YORK)
    colliding_visit, *_ = [
        await factory.create_visit_request(
            manager, assigned_provider_id=provider.id, status=status, window_start=window_start
        )
        for provider, status, window_start in [
            (nurse, Status.ACCEPTED, evening),
            (nurse, Status.ACCEPTED, evening + timedelta(hours=3)),
            (nurse, Status.CANCELLED, evening),
            (colleague, Status.ACCEPTED, evening),
        ]
    ]

    visits = (await add_time_off(nurse)).json()["collidingVisits"]

    assert [visit["id"] for visit in visits] == [str(colliding_visit.id)]


async def test_list_has_the_periods_that_have_not_ended_earliest_first(nurse, clock):
    for day in ("2027-02-01", "2027-01-11", "2027-01-12"):
        await add_time_off(nurse, day, day)

    clock.set_time(datetime(2027, 1, 12, 21, tzinfo=NEW_YORK))

    assert await list_start_dates(nurse) == ["2027-01-12", "2027-02-01"]


async def test_retry_adds_no_second_period(nurse):
    await add_time_off(nurse)

    await add_time_off(nurse)

    assert await list_start_dates(nurse) == ["2027-01-11"]


@pytest.mark.parametrize(
    ("start_date", "end_date", "expected_field"),
    [
        ("2027-01-13", "2027-01-12", "endDate"),
        ("2027-01-09", "2027-01-10", "endDate"),
        ("2027-01-13", "9999-12-31", "endDate"),
        ("0001-01-01", "2027-01-12", "startDate"),
    ],
)
async def test_invalid_dates_are_refused(nurse, start_date, end_date, expected_field):
    response = await add_time_off(nurse, start_date, end_date)

    assert list(response.json()["fieldErrors"]) == [expected_field]


async def test_period_past_the_limit_is_refused(factory, nurse):
    for index in range(MAX_UPCOMING_PERIOD_COUNT):
        day = date(2027, 2, 1) + timedelta(days=index)
        await factory.insert_row(TimeOff(user_id=nurse.id, start_date=day, end_date=day))

    response = await add_time_off(nurse)

    assert (response.status_code, response.json()["code"]) == (409, "time_off_limit")
