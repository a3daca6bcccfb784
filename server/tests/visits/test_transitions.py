from datetime import timedelta

import pytest

from tests.factories import START_TIME
from tests.responses import get_refusal
from tests.visits.helpers import (
    STEPS_BY_STATUS,
    create_request,
    create_visit,
    get_request,
    list_notification_kinds,
    parse_time,
    post_action,
)

PROVIDER_ACTIONS = ["en-route", "check-in", "complete", "withdraw", "mark-missed"]
# (status, actor, action, resulting status)
ALLOWED_TRANSITIONS = [
    ("open", "nurse", "accept", "accepted"),
    ("open", "manager", "cancel", "cancelled"),
    ("accepted", "nurse", "en-route", "en_route"),
    ("accepted", "nurse", "withdraw", "open"),
    ("accepted", "manager", "cancel", "cancelled"),
    ("accepted", "manager", "release", "open"),
    ("en_route", "nurse", "check-in", "checked_in"),
    ("en_route", "nurse", "mark-missed", "cancelled"),
    ("en_route", "manager", "mark-missed", "cancelled"),
    ("en_route", "manager", "release", "open"),
    ("checked_in", "nurse", "complete", "completed"),
    ("checked_in", "nurse", "mark-missed", "cancelled"),
    ("checked_in", "manager", "mark-missed", "cancelled"),
]
REFUSED_TRANSITIONS = [
    ("open", "manager", "release"),
    ("open", "manager", "mark-missed"),
    ("open", "manager", "reopen"),
    ("accepted", "nurse", "check-in"),
    ("accepted", "nurse", "complete"),
    ("accepted", "nurse", "mark-missed"),
    ("accepted", "manager", "reopen"),
    ("en_route", "nurse", "withdraw"),
    ("en_route", "nurse", "complete"),
    ("en_route", "manager", "cancel"),
    ("checked_in", "manager", "release"),
    ("checked_in", "manager", "cancel"),
    ("completed", "nurse", "mark-missed"),
    ("completed", "manager", "cancel"),
]


@pytest.fixture
def actors(manager, nurse):
    return {"manager": manager, "nurse": nurse}


@pytest.mark.parametrize(("status", "actor", "action", "expected"), ALLOWED_TRANSITIONS)
async def test_transition_writes_one_event(manager, nurse, actors, status, actor, action, expected):
    before = await create_visit(manager, nurse, status)

    await post_action(actors[actor], before, action)

    after = await get_request(manager, before)
    [event] = after["events"][len(before["events"]) :]
    assert (after["status"], after["version"]) == (expected, before["version"] + 1)
    assert (event["fromStatus"], event["toStatus"]) == (status, expected)
    assert event["actorId"] == str(actors[actor].id)


@pytest.mark.parametrize(("status", "actor", "action"), [row[:3] for row in ALLOWED_TRANSITIONS])
async def test_retry_writes_nothing(clock, manager, nurse, actors, status, actor, action):
    visit = await create_visit(manager, nurse, status)
    await post_action(actors[actor], visit, action)
    expected = await get_request(manager, visit)
    clock.advance_time(timedelta(seconds=20))

    response = await post_action(actors[actor], visit, action)

    assert response.is_success
    assert await get_request(manager, visit) == expected


@pytest.mark.parametrize(("status", "actor", "action"), REFUSED_TRANSITIONS)
async def test_other_transitions_return_409(manager, nurse, actors, status, actor, action):
    visit = await create_visit(manager, nurse, status)

    assert get_refusal(await post_action(actors[actor], visit, action)) == (409, "wrong_status")


@pytest.mark.parametrize("action", PROVIDER_ACTIONS)
async def test_unassigned_provider_gets_404(factory, organisation, manager, nurse, action):
    other_nurse = await factory.create_provider(organisation)
    visit = await create_visit(manager, nurse, "accepted")

    assert (await post_action(other_nurse, visit, action)).status_code == 404


@pytest.mark.parametrize("action", ["cancel", "release", "reopen", "mark-missed"])
async def test_colleague_of_the_owner_gets_404(factory, organisation, manager, nurse, action):
    colleague = await factory.create_case_manager(organisation)
    visit = await create_visit(manager, nurse, "accepted")

    assert (await post_action(colleague, visit, action)).status_code == 404


@pytest.mark.parametrize("action", ["cancel", "release", "reopen", "mark-missed"])
async def test_admin_must_take_a_request_over_first(admin, manager, nurse, action):
    visit = await create_visit(manager, nurse, "accepted")

    assert get_refusal(await post_action(admin, visit, action)) == (403, "not_owner")


async def test_completed_visit_has_four_timestamped_events(clock, manager, nurse):
    visit = await create_request(manager)
    for action in STEPS_BY_STATUS["completed"]:
        clock.advance_time(timedelta(minutes=10))
        await post_action(nurse, visit, action)

    visit = await get_request(manager, visit)

    expected_times = [START_TIME + timedelta(minutes=minutes) for minutes in (10, 20, 30, 40)]
    assert [parse_time(event["at"]) for event in visit["events"]] == expected_times
    assert (visit["timeliness"], visit["visitNote"]) == ("on_time", "Dressing changed.")


@pytest.mark.parametrize(
    ("status", "actor", "action", "recipient", "kind"),
    [
        ("accepted", "nurse", "withdraw", "manager", "provider_withdrew"),
        ("accepted", "manager", "cancel", "nurse", "request_cancelled"),
        ("accepted", "manager", "release", "nurse", "provider_released"),
        ("en_route", "nurse", "mark-missed", "manager", "visit_missed"),
        ("en_route", "manager", "mark-missed", "nurse", "visit_missed"),
    ],
)
async def test_only_the_other_party_is_notified(
    factory, manager, nurse, actors, status, actor, action, recipient, kind
):
    visit = await create_visit(manager, nurse, status)

    await post_action(actors[actor], visit, action)

    assert kind in await list_notification_kinds(factory, actors[recipient])
    assert kind not in await list_notification_kinds(factory, actors[actor])


@pytest.mark.parametrize("action", ["cancel", "release"])
async def test_blank_reason_is_refused(manager, nurse, action):
    visit = await create_visit(manager, nurse, "accepted")

    response = await post_action(manager, visit, action, reason=" ")

    assert list(response.json()["fieldErrors"]) == ["reason"]


async def test_missed_visit_keeps_its_code_and_note(manager, nurse):
    visit = await create_visit(manager, nurse, "en_route")

    await post_action(nurse, visit, "mark-missed", reasonCode="hospitalised", note="Since Sunday")

    visit = await get_request(manager, visit)
    assert (visit["missedReasonCode"], visit["cancelReason"]) == ("hospitalised", "Since Sunday")
