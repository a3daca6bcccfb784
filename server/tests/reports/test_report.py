"""It is 07:00 on 11 January in New York, so 7 days are 5 to 11 January."""

from datetime import datetime

import pytest

from homerounds.reports.service import calculate_median
from homerounds.visits.models import MissedReasonCode, Status
from tests.factories import NEW_YORK


async def get_report(user, days=7):
    return (await user.client.get("/reports", params={"days": days})).json()


@pytest.fixture
async def colleague(factory, organisation):
    return await factory.create_provider(organisation)


@pytest.fixture
async def report(manager, nurse, colleague, create_completed_visit, create_past_request):
    # On time: the first minute of the period, both limits exactly, and late in a local day.
    await create_completed_visit("2027-01-05 00:00", accept_min=2)
    await create_completed_visit("2027-01-06 09:00", accept_min=4, arrival_min=60, stay_min=75)
    await create_completed_visit("2027-01-06 21:00", accept_min=6)
    await create_completed_visit("2027-01-08 09:00", accept_min=9, provider=colleague)
    # Late: arrived late, stayed too long, and never arrived.
    await create_completed_visit("2027-01-06 12:00", accept_min=12, arrival_min=61)
    await create_completed_visit("2027-01-08 12:00", accept_min=20, provider=colleague, stay_min=76)
    accepted = {"status": Status.ACCEPTED, "assigned_provider_id": colleague.id}
    await create_past_request("2027-01-10 09:00", accept_min=300, **accepted)
    # Filled, but neither on time nor late: missed, and still within its window.
    await create_past_request(
        "2027-01-09 09:00",
        accept_min=1,
        status=Status.CANCELLED,
        assigned_provider_id=nurse.id,
        missed_reason_code=MissedReasonCode.NOT_HOME,
    )
    await create_past_request("2027-01-11 06:30", accept_min=7, **accepted)
    # Unfilled: expired, and due to expire.
    await create_past_request("2027-01-07 09:00", status=Status.EXPIRED)
    await create_past_request("2027-01-11 06:59")
    # In neither rate: cancelled, and not started yet.
    await create_past_request("2027-01-07 12:00", status=Status.CANCELLED)
    await create_past_request("2027-01-11 15:00")
    await create_past_request("2027-01-11 15:00", accept_min=30, **accepted)
    # The period before: one on time and one late. Then one from before that.
    await create_completed_visit("2027-01-04 23:59", accept_min=500)
    await create_completed_visit("2026-12-29 00:00", accept_min=500, arrival_min=90)
    await create_completed_visit("2026-12-28 23:59", accept_min=500)
    return await get_report(manager)


async def test_on_time_rate_counts_completed_and_overdue_visits(report):
    assert (report["onTimeCount"], report["lateCount"], report["onTimeRate"]) == (4, 3, 4 / 7)


async def test_previous_rate_covers_as_many_days_before(report):
    assert report["previousOnTimeRate"] == 1 / 2


async def test_fill_rate_counts_requests_whose_window_has_started(report):
    assert (report["filledCount"], report["unfilledCount"], report["fillRate"]) == (9, 2, 9 / 11)


async def test_median_time_to_accept_is_between_the_middle_values(report):
    """The values are 1, 2, 4, 6, 7, 9, 12, 20, 30 and 300."""
    assert report["medianAcceptMinutes"] == 8


@pytest.mark.parametrize(
    ("count_by_value", "expected"),
    [({5: 1}, 5), ({9: 1, 1: 2}, 1), ({1: 2, 9: 2}, 5), ({1: 1, 4: 3, 9: 2}, 4)],
)
def test_median_counts_each_repeat_of_a_value(count_by_value, expected):
    assert calculate_median(count_by_value) == expected


async def test_missed_count_excludes_ordinary_cancellations(report):
    assert report["missedCount"] == 1


async def test_daily_counts_cover_every_local_day(report):
    assert [(day["date"], day["onTimeCount"], day["lateCount"]) for day in report["daily"]] == [
        ("2027-01-05", 1, 0),
        ("2027-01-06", 2, 1),
        ("2027-01-07", 0, 0),
        ("2027-01-08", 1, 1),
        ("2027-01-09", 0, 0),
        ("2027-01-10", 0, 1),
        ("2027-01-11", 0, 0),
    ]


async def test_providers_are_listed_lowest_rate_first(report, nurse, colleague):
    assert [(item["providerId"], item["onTimeRate"]) for item in report["providers"]] == [
        (str(colleague.id), 1 / 3),
        (str(nurse.id), 3 / 4),
    ]


@pytest.mark.parametrize("days", [7, 30, 90])
async def test_figures_are_null_without_data(manager, days):
    report = await get_report(manager, days)

    figures = ("onTimeRate", "previousOnTimeRate", "fillRate", "medianAcceptMinutes")
    assert [report[figure] for figure in figures] == [None] * 4
    assert (len(report["daily"]), report["providers"]) == (days, [])


async def test_days_stay_local_when_the_clocks_change(
    factory, organisation, clock, create_completed_visit
):
    clock.set_time(datetime(2027, 3, 15, 22, tzinfo=NEW_YORK))
    admin = await factory.create_case_manager(organisation, is_admin=True)
    for start in ("2027-03-13 23:30", "2027-03-14 23:30", "2027-03-15 00:30"):
        await create_completed_visit(start)

    report = await get_report(admin)

    assert [day["onTimeCount"] for day in report["daily"]] == [0, 0, 0, 0, 1, 1, 1]


async def test_case_manager_sees_their_own_requests_and_an_admin_all(
    factory, admin, manager, create_completed_visit
):
    other_manager = await factory.create_case_manager(await factory.create_organisation())
    for owner in (admin, manager, other_manager):
        await create_completed_visit("2027-01-08 09:00", owner=owner)

    assert [(await get_report(user))["onTimeCount"] for user in (manager, admin)] == [1, 2]


@pytest.mark.parametrize("path", ["/reports", "/reports/export"])
async def test_provider_is_refused(nurse, path):
    assert (await nurse.client.get(path, params={"days": 7})).status_code == 403


@pytest.mark.parametrize("path", ["/reports", "/reports/export"])
async def test_other_period_lengths_are_refused(manager, path):
    response = await manager.client.get(path, params={"days": 365})

    assert response.json()["fieldErrors"] == {"days": "Choose one of 7, 30 or 90."}
