from datetime import timedelta

import pytest

from tests.visits.helpers import (
    WINDOW_START,
    build_window,
    create_request,
    create_visit,
    get_request,
    get_values,
    post_action,
)


async def get_status_code(user, request):
    return (await user.client.get(f"/requests/{request['id']}")).status_code


async def list_assigned_ids(provider):
    return get_values((await provider.client.get("/requests/assigned")).json()["items"], "id")


async def test_detail_names_the_provider_and_the_actors(manager, nurse):
    nurse_name = (await nurse.client.get("/me")).json()["user"]["displayName"]

    visit = await get_request(manager, await create_visit(manager, nurse, "accepted"))

    assert (visit["providerName"], visit["providerPhone"]) == (nurse_name, "+12025550177")
    assert get_values(visit["events"], "actorName") == [nurse_name]


@pytest.mark.parametrize(
    ("status", "expected"), [("open", 404), ("accepted", 200), ("completed", 200)]
)
async def test_provider_sees_a_request_after_accepting(manager, nurse, status, expected):
    assert await get_status_code(nurse, await create_visit(manager, nurse, status)) == expected


@pytest.mark.parametrize(
    ("status", "action"), [("accepted", "withdraw"), ("en_route", "mark-missed")]
)
async def test_provider_who_leaves_loses_access_at_once(manager, nurse, status, action):
    visit = await create_visit(manager, nurse, status)

    response = await post_action(nurse, visit, action)

    assert (response.status_code, response.content) == (204, b"")
    assert await get_status_code(nurse, visit) == 404


@pytest.mark.parametrize("action", ["cancel", "release"])
async def test_removed_provider_loses_access(manager, nurse, action):
    visit = await create_visit(manager, nurse, "accepted")

    await post_action(manager, visit, action)

    assert await get_status_code(nurse, visit) == 404
    assert (await post_action(nurse, visit, "accept")).status_code == 409
    assert await list_assigned_ids(nurse) == []


async def test_only_the_owner_and_own_admins_see_a_request(factory, organisation, admin, manager):
    colleague = await factory.create_case_manager(organisation)
    outsider = await factory.create_case_manager(await factory.create_organisation(), is_admin=True)
    request = await create_request(manager)

    users = [manager, admin, colleague, outsider]
    assert [await get_status_code(user, request) for user in users] == [200, 200, 404, 404]


async def test_provider_does_not_see_why_a_colleague_left(factory, organisation, manager, nurse):
    visit = await create_visit(manager, nurse, "accepted")
    await post_action(nurse, visit, "withdraw")
    other_nurse = await factory.create_provider(organisation)

    response = await post_action(other_nurse, visit, "accept", version=3)

    assert get_values(response.json()["events"], "actorId") == [str(other_nurse.id)]


@pytest.mark.parametrize(
    ("status", "manager_actions", "provider_actions"),
    [
        ("accepted", ["release", "cancel"], ["start_travel", "withdraw"]),
        ("en_route", ["release", "mark_missed"], ["check_in", "mark_missed"]),
        ("checked_in", ["mark_missed"], ["complete", "mark_missed"]),
        ("completed", [], []),
    ],
)
async def test_allowed_actions_follow_status_and_party(
    admin, manager, nurse, status, manager_actions, provider_actions
):
    visit = await create_visit(manager, nurse, status)

    details = [await get_request(user, visit) for user in (manager, nurse, admin)]

    assert get_values(details, "allowedActions") == [manager_actions, provider_actions, []]


async def test_reopen_is_allowed_only_after_a_withdrawal(manager, nurse):
    request = await create_request(manager)
    await post_action(nurse, request, "accept")

    await post_action(nurse, request, "withdraw")

    assert request["allowedActions"] == ["cancel"]
    assert (await get_request(manager, request))["allowedActions"] == ["cancel", "reopen"]


async def test_assigned_list_holds_own_unfinished_visits_by_window(
    factory, organisation, manager, nurse
):
    await create_visit(manager, nurse, "completed")
    await create_visit(manager, await factory.create_provider(organisation), "accepted")
    later = await create_visit(
        manager, nurse, "accepted", **build_window(WINDOW_START + timedelta(days=1))
    )
    earlier = await create_visit(manager, nurse, "checked_in")

    assert await list_assigned_ids(nurse) == [earlier["id"], later["id"]]
