from datetime import datetime, timedelta
from uuid import uuid4

import pytest

from tests.factories import NEW_YORK
from tests.responses import get_refusal
from tests.visits.helpers import (
    WINDOW_START,
    build_request_body,
    build_window,
    create_visit,
    get_monitor,
    get_request,
    get_values,
    list_notifications,
    parse_time,
    post_action,
)

MONDAY_WEDNESDAY_FRIDAY = [1, 3, 5]


async def post_series(manager, **overrides):
    body = build_request_body(weekdays=MONDAY_WEDNESDAY_FRIDAY, weekCount=2) | overrides
    return await manager.client.post("/requests/series", json=body)


async def create_series(manager, **overrides):
    return (await post_series(manager, **overrides)).json()["items"]


def format_local_starts(visits):
    return [f"{parse_time(each['windowStart']).astimezone(NEW_YORK):%d %H:%M}" for each in visits]


async def list_visit_counts(factory, user, kind):
    notifications = await list_notifications(factory, user)
    return [each.visit_count for each in notifications if each.kind == kind]


async def test_series_repeats_on_its_weekdays(manager):
    visits = await create_series(manager)

    assert format_local_starts(visits) == [f"{day} 10:00" for day in (11, 13, 15, 18, 20, 22)]
    assert len(set(get_values(visits, "seriesId")) - {None}) == 1


@pytest.mark.parametrize(
    ("first_start", "expected"),
    [
        (datetime(2027, 3, 7, 21, tzinfo=NEW_YORK), ["07 21:00", "14 21:00", "21 21:00"]),
        (datetime(2027, 10, 31, 9, tzinfo=NEW_YORK), ["31 09:00", "07 09:00", "14 09:00"]),
        (datetime(2027, 3, 7, 2, 30, tzinfo=NEW_YORK), ["07 02:30", "14 03:30", "21 02:30"]),
    ],
)
async def test_series_keeps_its_local_time_across_daylight_saving(manager, first_start, expected):
    visits = await create_series(manager, weekdays=[0], weekCount=3, **build_window(first_start))

    assert format_local_starts(visits) == expected


async def test_preview_lists_the_windows_that_are_created(manager):
    parameters = {"weekdays": [2, 0], "weekCount": 3} | build_window(WINDOW_START)

    preview = (await manager.client.get("/requests/series-preview", params=parameters)).json()

    visits = await create_series(manager, **parameters)
    assert format_local_starts(preview["items"]) == format_local_starts(visits)


async def test_series_of_60_visits_is_created(manager):
    assert len(await create_series(manager, weekCount=20)) == 60


@pytest.mark.parametrize(
    ("overrides", "field"),
    [
        ({"weekCount": 21}, "weekCount"),
        ({"weekdays": []}, "weekdays"),
        ({"weekdays": [7]}, "weekdays"),
    ],
)
async def test_invalid_series_creates_nothing(manager, overrides, field):
    response = await post_series(manager, **overrides)

    assert list(response.json()["fieldErrors"]) == [field]
    assert (await get_monitor(manager, scope="all"))["items"] == []


async def test_repeated_draft_returns_the_same_series(manager):
    draft_id = str(uuid4())
    visits = await create_series(manager, draftId=draft_id)

    assert await create_series(manager, draftId=draft_id) == visits


async def test_draft_with_another_repeat_returns_409(manager):
    draft_id = str(uuid4())
    await create_series(manager, draftId=draft_id)

    response = await post_series(manager, draftId=draft_id, weekCount=3)

    assert get_refusal(response) == (409, "draft_already_submitted")


async def test_provider_gets_one_notification_a_series(factory, manager, nurse):
    await create_series(manager)

    assert await list_visit_counts(factory, nurse, "request_offered") == [6]


async def test_accept_series_reports_the_visits_that_do_not_fit(
    factory, organisation, manager, nurse
):
    await create_visit(manager, nurse, "accepted", **build_window(WINDOW_START + timedelta(days=2)))
    visits = await create_series(manager)
    await post_action(await factory.create_provider(organisation), visits[2], "accept")

    result = (await post_action(nurse, visits[0], "accept-series")).json()

    assert get_values(result["accepted"], "id") == get_values([visits[0], *visits[3:]], "id")
    assert [(each["id"], each["reason"]) for each in result["skipped"]] == [
        (visits[1]["id"], "overlapping_visit"),
        (visits[2]["id"], "already_taken"),
    ]


async def test_accept_series_skips_a_visit_edited_to_overlap_another(manager, nurse):
    visits = await create_series(manager)
    await manager.client.patch(
        f"/requests/{visits[1]['id']}",
        json={"version": 1} | build_window(WINDOW_START + timedelta(minutes=30)),
    )

    result = (await post_action(nurse, visits[0], "accept-series")).json()

    assert get_values(result["skipped"], "id") == [visits[1]["id"]]


async def test_repeated_accept_series_notifies_the_owner_once(factory, manager, nurse):
    visits = await create_series(manager)

    first, second = [await post_action(nurse, visits[0], "accept-series") for _ in range(2)]

    assert second.json() == first.json()
    assert await list_visit_counts(factory, manager, "request_accepted") == [6]


async def test_accept_series_returns_409_when_no_visit_fits(factory, organisation, manager):
    provider = await factory.create_provider(organisation, verified_skills=[])
    visits = await create_series(manager)

    assert get_refusal(await post_action(provider, visits[0], "accept-series")) == (
        409,
        "not_matching",
    )


async def test_cancel_series_leaves_a_started_visit(factory, manager, nurse):
    visits = await create_series(manager)
    await post_action(nurse, visits[0], "accept-series")
    await post_action(nurse, visits[0], "en-route")

    response = await post_action(manager, visits[3], "cancel-series")

    assert response.json() == {"cancelledCount": 5}
    assert (await get_request(manager, visits[0]))["status"] == "en_route"
    assert await list_visit_counts(factory, nurse, "request_cancelled") == [5]


async def test_admin_cannot_cancel_a_colleagues_series(admin, manager):
    visits = await create_series(manager)

    assert get_refusal(await post_action(admin, visits[0], "cancel-series")) == (403, "not_owner")


async def test_detail_gives_the_position_in_the_series(manager):
    visits = await create_series(manager)

    await post_action(manager, visits[0], "cancel")

    series = (await get_request(manager, visits[1]))["series"]
    assert series == {"position": 2, "size": 6, "remainingCount": 5}
