import asyncio
from collections import Counter
from datetime import timedelta

import httpx
import pytest

from homerounds.main import create_app
from homerounds.throttling import limits
from homerounds.throttling.service import count_attempts
from tests.accounts.helpers import INVITEE_EMAIL, SIGN_UP_BODY, create_invite, sign_in
from tests.responses import get_refusal


def create_client(app, address):
    """The address only fills the ASGI scope; no socket is opened."""
    transport = httpx.ASGITransport(app, client=(address, 1234))
    return httpx.AsyncClient(transport=transport, base_url="http://test")


async def fail_sign_ins(client, email, attempt_count):
    return await asyncio.gather(*(sign_in(client, email, "wrong") for _ in range(attempt_count)))


async def exhaust_limit(context, limit, subject):
    async with context.database.begin_transaction() as session:
        now = context.clock.get_time()
        await count_attempts(
            session, limit=limit, subject=subject, attempt_count=limit.max_attempts, now=now
        )


async def test_only_10_concurrent_wrong_passwords_are_checked(client, manager):
    responses = await fail_sign_ins(client, manager.email, 25)

    assert Counter(response.status_code for response in responses) == {401: 10, 429: 15}


async def test_throttled_sign_in_says_when_to_retry(client, clock, manager):
    await fail_sign_ins(client, manager.email, 10)
    clock.advance_time(timedelta(minutes=5))

    response = await sign_in(client, manager.email)

    assert response.headers["Retry-After"] == "600"
    assert response.json()["message"] == "Too many attempts. Try again in 10 minutes."


async def test_sign_in_works_after_the_window(client, clock, manager):
    await fail_sign_ins(client, manager.email, 11)
    clock.advance_time(timedelta(minutes=15))

    assert (await sign_in(client, manager.email)).status_code == 200


async def test_successful_sign_ins_are_not_counted(client, manager):
    assert {(await sign_in(client, manager.email)).status_code for _ in range(12)} == {200}


async def test_unknown_email_is_throttled_like_a_known_one(client):
    await fail_sign_ins(client, "nobody@lakeside.example", 10)

    assert (await sign_in(client, "nobody@lakeside.example")).status_code == 429


async def test_workers_share_the_count(client, settings, clock, mailer, manager):
    await fail_sign_ins(client, manager.email, 10)
    other_worker = create_app(settings, clock, mailer)

    response = await sign_in(create_client(other_worker, "127.0.0.1"), manager.email)

    await other_worker.state.context.database.close()
    assert response.status_code == 429


@pytest.mark.parametrize(
    ("failing_address", "other_address", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.2", 200),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 200),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", 200),
        ("2001:db8:0:1::1", "2001:db8:0:1::2", 429),
    ],
)
async def test_failures_lock_out_only_their_own_network(
    app, manager, failing_address, other_address, expected_status
):
    await fail_sign_ins(create_client(app, failing_address), manager.email, 60)

    response = await sign_in(create_client(app, other_address), manager.email)

    assert response.status_code == expected_status


async def test_failures_from_many_addresses_are_throttled(app, client, manager):
    for index in range(5):
        await fail_sign_ins(create_client(app, f"192.0.2.{index}"), manager.email, 10)

    assert (await sign_in(client, manager.email)).status_code == 429


async def test_failures_on_many_accounts_are_throttled(client, context, manager):
    await exhaust_limit(context, limits.SIGN_IN_FAILURES_BY_ADDRESS, "127.0.0.1")

    assert (await sign_in(client, manager.email)).status_code == 429


async def test_office_of_60_behind_one_address_is_not_throttled(client, factory, organisation):
    users = [await factory.create_case_manager(organisation) for _ in range(60)]

    responses = []
    for user in users:
        responses += await fail_sign_ins(client, user.email, 3)
        responses.append(await client.post("/auth/forgot-password", json={"email": user.email}))
        responses.append(await sign_in(client, user.email))

    statuses = Counter(response.status_code for response in responses)
    assert statuses == {401: 180, 204: 60, 200: 60}


@pytest.mark.parametrize("path", ["/me/password", "/me/close"])
async def test_11th_wrong_own_password_is_throttled(manager, path):
    body = {"password": "wrong", "currentPassword": "wrong", "newPassword": "a new password"}

    statuses = [(await manager.client.post(path, json=body)).status_code for _ in range(11)]

    assert statuses == [422] * 10 + [429]


async def test_6th_reset_request_for_an_email_is_throttled(client):
    body = {"email": "nobody@lakeside.example"}

    responses = [await client.post("/auth/forgot-password", json=body) for _ in range(6)]

    assert [response.status_code for response in responses] == [204] * 5 + [429]


async def test_refused_sign_ups_count_towards_the_limit(client, settings):
    settings.max_sign_ups_per_hour = 2

    responses = [await client.post("/auth/signup", json=SIGN_UP_BODY) for _ in range(3)]

    assert [response.status_code for response in responses] == [201, 409, 429]


async def test_6th_invite_to_a_recipient_is_throttled(admin):
    for _ in range(5):
        await create_invite(admin)

    response = await admin.client.post("/auth/invite", json={"email": INVITEE_EMAIL})

    assert get_refusal(response) == (429, "too_many_attempts")


async def test_throttled_bulk_invite_creates_nothing(context, admin):
    await exhaust_limit(context, limits.INVITES_BY_ORGANISATION, str(admin.org_id))

    response = await admin.client.post("/invites/bulk", json={"emails": INVITEE_EMAIL})

    assert response.status_code == 429
    assert (await admin.client.get("/invites")).json()["items"] == []
