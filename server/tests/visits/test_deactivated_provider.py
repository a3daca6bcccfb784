import pytest

from tests.visits.helpers import create_visit, get_request, list_notification_kinds


@pytest.mark.parametrize(
    ("status", "expected"),
    [("accepted", "open"), ("en_route", "open"), ("checked_in", "checked_in")],
)
async def test_owner_hears_of_each_unfinished_visit(factory, admin, nurse, status, expected):
    visit = await create_visit(admin, nurse, status)

    await admin.client.post(f"/team/{nurse.id}/deactivate", json={})

    assert (await get_request(admin, visit))["status"] == expected
    assert await list_notification_kinds(factory, admin) == [
        "provider_deactivated",
        "request_accepted",
    ]


async def test_released_visit_is_offered_again(factory, organisation, admin, manager, nurse):
    await create_visit(manager, nurse, "accepted")
    other_nurse = await factory.create_provider(organisation)

    await admin.client.post(f"/team/{nurse.id}/deactivate", json={})

    assert await list_notification_kinds(factory, other_nurse) == ["request_offered"]
