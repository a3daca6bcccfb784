import asyncio
from datetime import timedelta
from urllib.parse import quote

import pytest

from tests.accounts.helpers import (
    INVITEE_EMAIL,
    accept_invite,
    create_invite,
    preview_invite,
    sign_in,
)
from tests.responses import get_refusal


async def test_accept_joins_the_organisation_with_the_invited_email(client, admin):
    invite = await create_invite(admin)

    await accept_invite(client, invite["inviteToken"])

    user = (await sign_in(client, INVITEE_EMAIL)).json()["user"]
    assert (user["orgId"], user["isAdmin"]) == (str(admin.org_id), False)


async def test_preview_shows_the_organisation_email_and_role(client, admin):
    invite = await create_invite(admin)

    response = await preview_invite(client, invite["inviteToken"])

    assert response.json() == {
        "organisationName": "Lakeside Home Health",
        "email": INVITEE_EMAIL,
        "role": "provider",
        "isAdmin": False,
        "expiresAt": "2027-01-18T12:00:00Z",
    }


async def test_opening_and_previewing_the_link_does_not_consume_it(client, admin):
    invite = await create_invite(admin)
    await client.get(invite["inviteLink"])
    await preview_invite(client, invite["inviteToken"])

    assert (await accept_invite(client, invite["inviteToken"])).status_code == 201


@pytest.mark.parametrize(
    "format_text",
    [
        lambda token: f"  {token.upper()}\n",
        lambda token: f"{token[:10]} {token[10:20]}\n{token[20:]}",
        lambda token: f"homerounds://invite/{token}",
        lambda token: f"Join us at https://homerounds.example/invite#{token} today.",
        lambda token: f"https://filter.example/{'a' * 32}?url={quote(f'/invite#{token}')}&id=1",
    ],
    ids=["upper case", "wrapped", "deep link", "message", "mail filter"],
)
async def test_pasted_code_or_link_is_accepted(client, admin, format_text):
    invite = await create_invite(admin)

    assert (await accept_invite(client, format_text(invite["inviteToken"]))).status_code == 201


async def test_truncated_code_is_a_field_error(client, admin):
    invite = await create_invite(admin)

    response = await preview_invite(client, invite["inviteToken"][:-1])

    assert "isn't a whole code" in response.json()["fieldErrors"]["inviteToken"]


async def test_unknown_token_returns_404(client):
    assert get_refusal(await accept_invite(client, "0" * 32)) == (404, "invite_invalid")


@pytest.mark.parametrize(
    ("invited_role", "expected_role"), [("provider", "provider"), (None, "case_manager")]
)
async def test_chosen_role_applies_only_to_an_open_invite(
    client, admin, invited_role, expected_role
):
    invite = await create_invite(admin, role=invited_role)

    response = await accept_invite(client, invite["inviteToken"], role="case_manager")

    assert response.json()["user"]["role"] == expected_role


async def test_open_invite_requires_a_role(client, admin):
    invite = await create_invite(admin, role=None)

    response = await accept_invite(client, invite["inviteToken"])

    assert response.json()["fieldErrors"] == {"role": "Choose your role."}


async def test_admin_invite_creates_an_admin_case_manager(client, admin):
    invite = await create_invite(admin, role=None, isAdmin=True)

    user = (await accept_invite(client, invite["inviteToken"], role="provider")).json()["user"]

    assert (user["role"], user["isAdmin"]) == ("case_manager", True)


async def test_used_invite_returns_409(client, admin):
    invite = await create_invite(admin)
    await accept_invite(client, invite["inviteToken"])

    assert get_refusal(await accept_invite(client, invite["inviteToken"])) == (409, "invite_used")


async def test_concurrent_accepts_create_one_user(client, admin):
    token = (await create_invite(admin))["inviteToken"]

    responses = await asyncio.gather(*(accept_invite(client, token) for _ in range(5)))

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409, 409]


@pytest.mark.parametrize(
    ("age", "expected_status"), [(timedelta(days=7, seconds=-1), 201), (timedelta(days=7), 409)]
)
async def test_invite_expires_after_7_days(client, clock, admin, age, expected_status):
    invite = await create_invite(admin)
    clock.advance_time(age)

    assert (await accept_invite(client, invite["inviteToken"])).status_code == expected_status


async def test_preview_explains_an_account_in_another_organisation(client, factory, admin):
    await factory.create_case_manager(await factory.create_organisation(), email=INVITEE_EMAIL)
    invite = await create_invite(admin)

    assert get_refusal(await preview_invite(client, invite["inviteToken"])) == (409, "email_taken")


@pytest.mark.parametrize("path", ["invite", "reset-password"])
async def test_landing_page_links_to_the_app(client, path):
    assert f"homerounds://{path}/" in (await client.get(f"/{path}")).text
