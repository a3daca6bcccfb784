import pytest

from tests.visits.helpers import (
    create_request,
    create_visit,
    get_monitor,
    get_request,
    get_values,
    list_notification_kinds,
    post_action,
)


@pytest.fixture
async def colleague(factory, organisation):
    return await factory.create_case_manager(organisation)


async def test_transfer_moves_access_to_the_colleague(factory, manager, colleague):
    request = await create_request(manager)

    await post_action(manager, request, "transfer", ownerId=str(colleague.id))

    assert (await post_action(manager, request, "cancel")).status_code == 404
    assert (await post_action(colleague, request, "cancel")).status_code == 200


async def test_repeated_transfer_notifies_once(factory, admin, manager, colleague):
    request = await create_request(manager)
    await post_action(admin, request, "transfer", ownerId=str(colleague.id))

    response = await post_action(admin, request, "transfer", ownerId=str(colleague.id))

    assert response.status_code == 204
    assert await list_notification_kinds(factory, colleague) == ["request_transferred"]


async def test_new_owner_hears_of_an_accept_of_the_earlier_version(
    factory, manager, colleague, nurse
):
    request = await create_request(manager)
    await post_action(manager, request, "transfer", ownerId=str(colleague.id))

    await post_action(nurse, request, "accept")

    assert "request_accepted" in await list_notification_kinds(factory, colleague)
    assert await list_notification_kinds(factory, manager) == []


async def test_admin_takes_a_request_over(admin, manager):
    request = await create_request(manager)

    await post_action(admin, request, "transfer", ownerId=str(admin.id))

    assert (await get_request(admin, request))["canEdit"]


async def test_case_manager_cannot_transfer_a_colleagues_request(manager, colleague):
    request = await create_request(manager)

    responses = [
        await post_action(colleague, request, "transfer", ownerId=str(owner.id))
        for owner in (colleague, manager)
    ]

    assert [response.status_code for response in responses] == [404, 404]


async def test_new_owner_must_be_an_active_colleague(factory, organisation, manager, nurse):
    inactive = await factory.create_case_manager(organisation, active=False)
    outsider = await factory.create_case_manager(await factory.create_organisation())
    request = await create_request(manager)

    responses = [
        await post_action(manager, request, "transfer", ownerId=str(user.id))
        for user in (nurse, inactive, outsider)
    ]

    assert [list(response.json()["fieldErrors"]) for response in responses] == [["ownerId"]] * 3


async def test_transfer_all_moves_only_unfinished_requests(manager, colleague, nurse):
    for status in ("completed", "open", "checked_in"):
        await create_visit(manager, nurse, status)

    response = await manager.client.post("/requests/transfer", json={"ownerId": str(colleague.id)})

    assert response.json() == {"transferredCount": 2}
    assert get_values((await get_monitor(manager))["items"], "status") == ["completed"]


async def test_only_an_admin_transfers_a_colleagues_requests(admin, manager, colleague):
    await create_request(manager)
    body = {"fromUserId": str(manager.id), "ownerId": str(colleague.id)}

    refused, allowed = [
        await user.client.post("/requests/transfer", json=body) for user in (colleague, admin)
    ]

    assert (refused.status_code, allowed.json()) == (403, {"transferredCount": 1})


async def test_admin_cannot_transfer_another_organisations_requests(factory, admin):
    outsider = await factory.create_case_manager(await factory.create_organisation())
    await create_request(outsider)

    response = await admin.client.post(
        "/requests/transfer", json={"fromUserId": str(outsider.id), "ownerId": str(admin.id)}
    )

    assert response.json() == {"transferredCount": 0}
