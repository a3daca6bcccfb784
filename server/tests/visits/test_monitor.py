from datetime import datetime, timedelta

import pytest

from homerounds.visits.models import Status, Urgency
from tests.factories import NEW_YORK, START_TIME
from tests.responses import read_json
from tests.visits.helpers import (
    WINDOW_START,
    build_window,
    create_request,
    create_visit,
    get_monitor,
    get_values,
)

MINUTE = timedelta(minutes=1)
DAY = timedelta(days=1)
LIST_PATHS = ["/requests", "/requests/group"]


async def list_numbers(user, **parameters):
    return get_values((await get_monitor(user, **parameters))["items"], "number")


async def list_group_numbers(user, path, **parameters):
    page = await read_json(user.client.get(path, params=parameters))
    numbers = get_values(page["items"], "number")
    while page["nextCursor"]:
        page = await read_json(
            user.client.get(path, params={**parameters, "cursor": page["nextCursor"]})
        )
        numbers += get_values(page["items"], "number")
    return numbers


@pytest.mark.parametrize("scope", ["today", "all"])
async def test_groups_come_in_order_with_their_counts(factory, manager, nurse, scope):
    for status, start_minute in [
        (Status.CANCELLED, 60),
        (Status.COMPLETED, 60),
        (Status.OPEN, 300),
        (Status.EXPIRED, -10),
        (Status.OPEN, 60),
        (Status.ACCEPTED, 10),
        (Status.ACCEPTED, -90),
    ]:
        await factory.create_visit_request(
            manager, status=status, window_start=START_TIME + start_minute * MINUTE
        )

    page = await get_monitor(manager, scope=scope)

    groups = ["late", "at_risk", "unfilled", "expired", "on_time", "completed", "cancelled"]
    assert get_values(page["items"], "group") == groups
    assert page["groupCounts"] == dict.fromkeys(groups, 1)


@pytest.mark.parametrize(
    ("name", "expected"), [("June Whitaker", "JW"), ("ana maría ortiz", "AO"), ("Cher", "C")]
)
async def test_row_identifies_the_patient_by_initials_only(manager, name, expected):
    await create_request(manager, patientName=name)

    [row] = (await get_monitor(manager))["items"]

    assert row["patientInitials"] == expected
    assert not row.keys() & {"patientName", "patientPhone", "address", "lat", "notes"}


@pytest.mark.parametrize(
    ("day", "hour", "expected_scopes"),
    [
        (10, 23, ["all"]),
        (11, 0, ["today", "week", "all"]),
        (11, 21, ["today", "week", "all"]),
        (12, 0, ["week", "all"]),
        (17, 23, ["week", "all"]),
        (18, 0, ["all"]),
    ],
)
async def test_scopes_follow_the_organisations_calendar(
    factory, manager, day, hour, expected_scopes
):
    await factory.create_visit_request(
        manager, status=Status.CANCELLED, window_start=datetime(2027, 1, day, hour, tzinfo=NEW_YORK)
    )

    scopes = [
        scope for scope in ("today", "week", "all") if await list_numbers(manager, scope=scope)
    ]

    assert scopes == expected_scopes


async def test_today_keeps_unfinished_visits_of_earlier_days(clock, manager, nurse):
    visit = await create_visit(manager, nurse, "en_route")

    clock.advance_time(3 * DAY)

    assert await list_numbers(manager) == [visit["number"]]


@pytest.mark.parametrize(("age", "expected_count"), [(DAY - MINUTE, 1), (DAY, 0)])
async def test_today_keeps_an_expired_request_for_24_hours(factory, manager, age, expected_count):
    await factory.create_visit_request(
        manager,
        status=Status.EXPIRED,
        window_start=START_TIME - 2 * DAY,
        expired_at=START_TIME - age,
    )

    assert len(await list_numbers(manager)) == expected_count


@pytest.mark.parametrize("scope", ["today", "all"])
async def test_long_group_is_cut_to_50_and_counted_in_full(factory, manager, scope):
    for status in [Status.OPEN, Status.COMPLETED] * 51 + [Status.CANCELLED]:
        await factory.create_visit_request(manager, status=status)

    page = await get_monitor(manager, scope=scope)

    assert get_values(page["items"], "group") == ["on_time"] * 50 + ["completed"] * 50 + [
        "cancelled"
    ]
    assert (page["groupCounts"]["on_time"], page["groupCounts"]["completed"]) == (51, 51)
    assert get_values(page["groupCursors"], "group") == ["on_time", "completed"]


@pytest.mark.parametrize("path", LIST_PATHS)
@pytest.mark.parametrize("scope", ["today", "all"])
@pytest.mark.parametrize(
    ("status", "group", "direction"),
    [(Status.OPEN, "on_time", 1), (Status.COMPLETED, "completed", -1)],
)
async def test_group_pages_list_each_row_once_urgent_first(
    factory, manager, path, scope, status, group, direction
):
    requests = [
        await factory.create_visit_request(
            manager,
            status=status,
            urgency=Urgency.URGENT if index % 2 else Urgency.ROUTINE,
            window_start=WINDOW_START + index % 7 * MINUTE,
        )
        for index in range(110)
    ]
    by_time = sorted(requests, key=lambda each: (each.window_start, each.number))[::direction]
    expected = sorted(by_time, key=lambda each: each.urgency is Urgency.ROUTINE)

    numbers = await list_group_numbers(manager, path, scope=scope, group=group)

    assert numbers == [request.number for request in expected]


@pytest.mark.parametrize("parameters", [{"group": "late", "cursor": "x"}, {"cursor": "x"}])
async def test_invalid_cursor_returns_422(manager, parameters):
    assert (await manager.client.get("/requests", params=parameters)).status_code == 422


async def test_empty_scope_tells_whether_any_request_exists(admin, manager):
    await create_request(manager, **build_window(WINDOW_START + DAY))

    pages = [await get_monitor(user) for user in (manager, admin)]

    assert get_values(pages, "hasAnyRequest") == [True, False]


@pytest.mark.parametrize("scope", ["today", "all"])
async def test_everyone_lists_the_admins_organisation(factory, organisation, admin, scope):
    colleague = await factory.create_case_manager(organisation, display_name="Dana Kim")
    outsider = await factory.create_case_manager(await factory.create_organisation())
    for owner in (admin, colleague, outsider):
        await create_request(owner)

    page = await get_monitor(admin, owner="everyone", scope=scope)

    assert get_values(page["items"], "ownerName") == [None, "Dana Kim"]
    assert await list_numbers(admin, scope=scope) == [1001]


@pytest.mark.parametrize("path", LIST_PATHS)
async def test_everyone_is_refused_to_a_case_manager_who_is_no_admin(manager, path):
    assert (await manager.client.get(f"{path}?owner=everyone&group=late")).status_code == 403


async def test_provider_has_no_monitor(nurse):
    assert (await nurse.client.get("/requests")).status_code == 403
