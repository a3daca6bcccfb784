import pytest

from tests.accounts.helpers import SIGN_UP_BODY, accept_invite, create_invite
from tests.responses import get_refusal


async def test_sign_up_creates_an_admin_case_manager(client):
    response = await client.post("/auth/signup", json=SIGN_UP_BODY)

    user = response.json()["user"]
    assert (user["role"], user["isAdmin"]) == ("case_manager", True)


async def test_sign_up_creates_a_separate_organisation(client, organisation):
    response = await client.post("/auth/signup", json=SIGN_UP_BODY)

    assert response.json()["organisation"]["id"] != str(organisation.id)


async def test_sign_up_returns_409_when_email_differs_only_in_case_and_spaces(client):
    await client.post("/auth/signup", json=SIGN_UP_BODY)

    response = await client.post(
        "/auth/signup", json=SIGN_UP_BODY | {"email": " Dana@Lakeside.Example "}
    )

    assert (response.status_code, response.json()["code"]) == (409, "email_taken")


@pytest.mark.parametrize(
    ("field", "value", "expected_message"),
    [
        ("email", "dana", "Enter a valid e-mail address."),
        ("password", "too short", "Enter at least 10 characters."),
        ("password", "x" * 129, "Use at most 128 characters."),
        ("displayName", "   ", "This is required."),
        ("displayName", "Dana\x00", "This contains a character that isn't allowed."),
        ("timezone", "Mars/Olympus", "Choose a time zone from the list."),
        ("phoneRegion", "XX", "Choose a country from the list."),
    ],
)
async def test_sign_up_names_the_invalid_field(client, field, value, expected_message):
    response = await client.post("/auth/signup", json=SIGN_UP_BODY | {field: value})

    assert response.status_code == 422
    assert response.json()["fieldErrors"] == {field: expected_message}


async def test_sign_up_returns_403_when_disabled(client, settings):
    settings.sign_up_enabled = False

    response = await client.post("/auth/signup", json=SIGN_UP_BODY)

    assert get_refusal(response) == (403, "sign_up_closed")


async def test_invite_works_when_sign_up_is_disabled(client, settings, admin):
    settings.sign_up_enabled = False
    invite = await create_invite(admin)

    assert (await accept_invite(client, invite["inviteToken"])).status_code == 201


async def test_timezone_that_postgresql_reads_as_an_offset_is_stored_by_its_city(client):
    response = await client.post("/auth/signup", json=SIGN_UP_BODY | {"timezone": "CET"})

    assert response.json()["organisation"]["timezone"] == "Europe/Brussels"
