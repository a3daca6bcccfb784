import pytest

from tests.accounts.helpers import INVITEE_EMAIL, accept_invite, create_invite, sign_in
from tests.audit.helpers import list_entries
from tests.factories import PASSWORD


@pytest.mark.parametrize(
    ("password", "action"), [(PASSWORD, "signed_in"), ("not the password", "sign_in_failed")]
)
async def test_sign_in_is_logged_with_its_address(client, admin, nurse, password, action):
    await sign_in(client, nurse.email, password)

    entries = await list_entries(admin, "actorId", "action", "detail")
    assert entries == [(str(nurse.id), action, "127.0.0.1")]


async def test_joining_is_logged_as_a_sign_in(client, admin):
    await accept_invite(client, (await create_invite(admin))["inviteToken"])

    entries = await list_entries(admin, "actorName", "action", category="sign_in")
    assert entries == [("Sam Reyes", "signed_in")]


@pytest.mark.parametrize(
    ("path", "body", "action"),
    [
        (
            "/me/password",
            {"currentPassword": PASSWORD, "newPassword": "another password"},
            "password_changed",
        ),
        ("/me/close", {"password": PASSWORD}, "account_closed"),
    ],
)
async def test_change_to_own_account_is_logged(admin, nurse, path, body, action):
    await nurse.client.post(path, json=body)

    assert await list_entries(admin, "actorId", "action") == [(str(nurse.id), action)]


async def test_invite_actions_are_logged_with_the_invitee(admin):
    invite_url = f"/invites/{(await create_invite(admin))['invite']['id']}"
    await admin.client.post(f"{invite_url}/link")
    await admin.client.delete(invite_url)

    assert await list_entries(admin, "action", "detail") == [
        ("invite_sent", INVITEE_EMAIL),
        ("invite_shared", INVITEE_EMAIL),
        ("invite_revoked", INVITEE_EMAIL),
    ]


async def test_member_changes_are_logged_with_the_member(factory, organisation, admin):
    member = await factory.create_case_manager(organisation, display_name="Owen Park")
    for is_admin in (True, True, False):
        await admin.client.put(f"/team/{member.id}/admin", json={"isAdmin": is_admin})
    for action in ("deactivate", "deactivate", "reactivate"):
        await admin.client.post(f"/team/{member.id}/{action}")

    assert await list_entries(admin, "action", "subjectName") == [
        ("admin_granted", "Owen Park"),
        ("admin_revoked", "Owen Park"),
        ("member_deactivated", "Owen Park"),
        ("member_reactivated", "Owen Park"),
    ]


async def test_settings_are_logged_with_their_new_values(admin, nurse):
    skills = ["Wound care", "Dialysis"]
    await admin.client.put("/organisation/skills", json={"skills": skills})
    await admin.client.put(f"/team/{nurse.id}/verified-skills", json={"verifiedSkills": skills[:1]})
    await admin.client.patch("/organisation", json={"checkInRadiusM": 250})

    assert await list_entries(admin, "action", "detail") == [
        ("skill_list_changed", "Wound care, Dialysis"),
        ("skills_verified", "Wound care"),
        ("check_in_radius_changed", "250"),
    ]


async def test_taking_a_request_over_is_logged(factory, admin, manager):
    request = await factory.create_visit_request(manager)

    await admin.client.post(f"/requests/{request.id}/transfer", json={"ownerId": str(admin.id)})

    entries = await list_entries(admin, "action", "requestNumbers")
    assert entries == [("requests_transferred", [request.number])]


async def test_refused_admin_action_is_not_logged(admin):
    await admin.client.put(f"/team/{admin.id}/admin", json={"isAdmin": False})

    assert await list_entries(admin, "action") == []
