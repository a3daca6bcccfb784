from datetime import timedelta

import pytest

from tests.visits.helpers import (
    WINDOW_START,
    create_request,
    create_visit,
    get_monitor,
    post_action,
)


async def get_badge(manager):
    [row] = (await get_monitor(manager))["items"]
    return row["timeliness"], row["group"]


@pytest.mark.parametrize(
    ("status", "urgency", "minutes_after_start", "expected"),
    [
        ("open", "routine", -120, "on_time"),
        ("open", "routine", -119, "unfilled"),
        ("open", "urgent", -30, "on_time"),
        ("open", "urgent", -29, "unfilled"),
        ("accepted", "routine", -31, "on_time"),
        ("accepted", "routine", -30, "at_risk"),
        ("accepted", "routine", 60, "at_risk"),
        ("accepted", "routine", 61, "late"),
        ("en_route", "routine", 60, "on_time"),
        ("en_route", "routine", 61, "late"),
    ],
)
async def test_timeliness_before_check_in(
    clock, manager, nurse, status, urgency, minutes_after_start, expected
):
    await create_visit(manager, nurse, status, urgency=urgency)

    clock.set_time(WINDOW_START + timedelta(minutes=minutes_after_start))

    assert await get_badge(manager) == (expected, expected)


CHECKED_IN_CASES = [(60, 75, "on_time"), (60, 76, "late"), (61, 10, "late")]


async def check_in_and_wait(clock, manager, nurse, *, check_in_minute, elapsed_minutes):
    visit = await create_visit(manager, nurse, "en_route")
    clock.set_time(WINDOW_START + timedelta(minutes=check_in_minute))
    await post_action(nurse, visit, "check-in")
    clock.advance_time(timedelta(minutes=elapsed_minutes))
    return visit


@pytest.mark.parametrize(("check_in_minute", "elapsed_minutes", "expected"), CHECKED_IN_CASES)
async def test_timeliness_during_a_visit(
    clock, manager, nurse, check_in_minute, elapsed_minutes, expected
):
    await check_in_and_wait(
        clock, manager, nurse, check_in_minute=check_in_minute, elapsed_minutes=elapsed_minutes
    )

    assert await get_badge(manager) == (expected, expected)


@pytest.mark.parametrize(("check_in_minute", "elapsed_minutes", "expected"), CHECKED_IN_CASES)
async def test_completed_visit_is_judged_from_its_timestamps(
    clock, manager, nurse, check_in_minute, elapsed_minutes, expected
):
    visit = await check_in_and_wait(
        clock, manager, nurse, check_in_minute=check_in_minute, elapsed_minutes=elapsed_minutes
    )
    await post_action(nurse, visit, "complete")

    clock.advance_time(timedelta(hours=5))

    assert await get_badge(manager) == (expected, "completed")


async def test_cancelled_request_has_no_timeliness(manager):
    await post_action(manager, await create_request(manager), "cancel")

    assert await get_badge(manager) == (None, "cancelled")
