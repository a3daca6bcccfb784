from datetime import timedelta

import pytest
from sqlalchemy import select

from homerounds.accounts.models import InviteToken
from tests.accounts.helpers import (
    INVITEE_EMAIL,
    accept_invite,
    create_invite,
    deliver_emails,
    preview_invite,
)
from tests.responses import get_refusal


@pytest.fixture
async def created(admin):
    return await create_invite(admin)


@pytest.fixture
def invite_path(created):
    return f"/invites/{created['invite']['id']}"


async def list_invite_statuses(admin):
    return [item["status"] for item in (await admin.client.get("/invites")).json()["items"]]


async def test_invite_email_has_the_token_in_the_link_fragment(context, created):
    (email,) = await deliver_emails(context)

    assert email.recipient == INVITEE_EMAIL
    assert f"https://homerounds.example/invite#{created['inviteToken']}\n" in email.body


async def test_invite_returns_the_callers_own_session(admin, created):
    assert (created["token"], created["user"]["id"]) == (admin.token, str(admin.id))


async def test_token_is_not_stored(factory, created):
    (token_hash,) = await factory.select_rows(select(InviteToken.token_hash))

    assert created["inviteToken"] not in token_hash


async def test_non_admin_cannot_invite(manager):
    response = await manager.client.post("/auth/invite", json={"email": INVITEE_EMAIL})

    assert response.status_code == 403


async def test_inviting_a_member_returns_409(admin, nurse):
    response = await admin.client.post("/auth/invite", json={"email": nurse.email.upper()})

    assert get_refusal(response) == (409, "already_member")


async def test_provider_cannot_be_invited_as_admin(admin):
    body = {"email": INVITEE_EMAIL, "role": "provider", "isAdmin": True}

    response = await admin.client.post("/auth/invite", json=body)

    assert list(response.json()["fieldErrors"]) == ["isAdmin"]


async def test_second_invite_revokes_the_first(client, admin, created):
    await create_invite(admin, role="case_manager")

    assert (await preview_invite(client, created["inviteToken"])).status_code == 404


async def test_revoked_invite_cannot_be_accepted(client, admin, created, invite_path):
    await admin.client.delete(invite_path)

    assert (await accept_invite(client, created["inviteToken"])).status_code == 404


@pytest.mark.parametrize(
    ("method", "suffix"), [("DELETE", ""), ("POST", "/resend"), ("POST", "/link")]
)
async def test_another_organisations_invite_returns_404(factory, invite_path, method, suffix):
    organisation = await factory.create_organisation()
    other_admin = await factory.create_case_manager(organisation, is_admin=True)

    assert (await other_admin.client.request(method, invite_path + suffix)).status_code == 404


async def test_shared_link_works_beside_the_emailed_one(client, admin, created, invite_path):
    shared = (await admin.client.post(f"{invite_path}/link")).json()

    for link in [created["inviteLink"], shared["inviteLink"]]:
        assert (await preview_invite(client, link)).status_code == 200


async def test_resend_emails_a_working_link_for_an_expired_invite(
    client, context, clock, admin, invite_path
):
    await deliver_emails(context)
    clock.advance_time(timedelta(days=8))

    await admin.client.post(f"{invite_path}/resend")

    email = (await deliver_emails(context))[-1]
    assert (await accept_invite(client, email.body)).status_code == 201


async def test_resend_does_not_renew_an_expired_token(client, clock, admin, created, invite_path):
    clock.advance_time(timedelta(days=8))

    await admin.client.post(f"{invite_path}/resend")

    response = await preview_invite(client, created["inviteToken"])
    assert get_refusal(response) == (409, "invite_expired")


@pytest.mark.parametrize(("age_days", "expected_status"), [(6, "pending"), (7, "expired")])
async def test_list_shows_the_status(clock, admin, created, age_days, expected_status):
    clock.advance_time(timedelta(days=age_days))

    assert await list_invite_statuses(admin) == [expected_status]


async def test_list_omits_accepted_invites(client, admin, created):
    await accept_invite(client, created["inviteToken"])

    assert await list_invite_statuses(admin) == []


async def test_list_pages_through_every_invite(admin):
    emails = [f"nurse{index:02}@lakeside.example" for index in range(60)]
    await admin.client.post("/invites/bulk", json={"emails": " ".join(emails)})

    first_page = (await admin.client.get("/invites")).json()
    params = {"cursor": first_page["nextCursor"]}
    last_page = (await admin.client.get("/invites", params=params)).json()

    assert [item["email"] for item in first_page["items"] + last_page["items"]] == emails
    assert (last_page["totalCount"], last_page["nextCursor"]) == (60, None)


@pytest.fixture(params=[("PUT", "admin"), ("POST", "deactivate")], ids=["demoted", "deactivated"])
async def other_admin(request, factory, organisation, admin, created):
    """An admin who has removed the inviting `admin`."""
    method, action = request.param
    user = await factory.create_case_manager(organisation, is_admin=True)
    await user.client.request(method, f"/team/{admin.id}/{action}", json={"isAdmin": False})
    return user


async def test_former_admins_invites_expire(other_admin):
    assert await list_invite_statuses(other_admin) == ["expired"]


async def test_former_admins_tokens_stay_expired_after_a_resend(
    client, other_admin, created, invite_path
):
    await other_admin.client.post(f"{invite_path}/resend")

    response = await accept_invite(client, created["inviteToken"])
    assert get_refusal(response) == (409, "invite_expired")


async def test_address_that_a_mail_header_would_decode_is_refused(admin):
    body = {"email": "=?utf-8?q?sam?=@lakeside.example"}

    response = await admin.client.post("/auth/invite", json=body)

    assert response.json()["fieldErrors"] == {"email": "Enter a valid e-mail address."}
