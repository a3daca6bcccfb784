import asyncio
import re
from datetime import timedelta

import pytest

from homerounds.accounts.passwords import password_context
from tests.accounts.helpers import (
    SIGN_UP_BODY,
    accept_invite,
    create_invite,
    deliver_emails,
    sign_in,
)
from tests.factories import PASSWORD
from tests.responses import get_refusal

NEW_PASSWORD = "a different password"


@pytest.fixture
def request_reset_link(client, context, manager):
    async def request_link():
        await client.post("/auth/forgot-password", json={"email": manager.email})
        email = (await deliver_emails(context))[-1]
        return re.search(r"https://homerounds\.example/reset-password#\w+", email.body).group()

    return request_link


async def reset_password(client, link):
    body = {"resetToken": link, "newPassword": NEW_PASSWORD}
    return await client.post("/auth/reset-password", json=body)


async def change_password(user, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return await user.client.post("/me/password", json=body)


async def test_reset_replaces_the_password(client, manager, request_reset_link):
    await reset_password(client, await request_reset_link())

    assert (await sign_in(client, manager.email, NEW_PASSWORD)).status_code == 200
    assert (await sign_in(client, manager.email, PASSWORD)).status_code == 401


async def test_reset_leaves_only_the_new_session(client, factory, manager, request_reset_link):
    response = await reset_password(client, await request_reset_link())

    assert (await factory.create_client(response.json()["token"]).get("/me")).status_code == 200
    assert (await manager.client.get("/me")).status_code == 401


async def test_reset_request_answers_known_and_unknown_emails_alike(client, context, manager):
    responses = [
        await client.post("/auth/forgot-password", json={"email": email})
        for email in [manager.email, "nobody@lakeside.example"]
    ]

    assert [response.status_code for response in responses] == [204, 204]
    assert [email.recipient for email in await deliver_emails(context)] == [manager.email]


async def test_reset_link_works_once_under_concurrency(client, request_reset_link):
    link = await request_reset_link()

    responses = await asyncio.gather(*(reset_password(client, link) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [200, 404, 404, 404]


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(29, 200), (30, 404)])
async def test_reset_link_expires_after_30_minutes(
    client, clock, request_reset_link, age_minutes, expected_status
):
    link = await request_reset_link()
    clock.advance_time(timedelta(minutes=age_minutes))

    assert (await reset_password(client, link)).status_code == expected_status


async def test_password_change_revokes_reset_links(client, manager, request_reset_link):
    link = await request_reset_link()

    await change_password(manager)

    assert get_refusal(await reset_password(client, link)) == (404, "reset_token_invalid")


async def test_reset_link_stays_revoked_after_reactivation(
    client, admin, manager, request_reset_link
):
    link = await request_reset_link()
    await admin.client.post(f"/team/{manager.id}/deactivate")
    await admin.client.post(f"/team/{manager.id}/reactivate")

    assert get_refusal(await reset_password(client, link)) == (404, "reset_token_invalid")


async def test_password_change_signs_out_only_other_devices(client, factory, manager):
    other_device = factory.create_client((await sign_in(client, manager.email)).json()["token"])

    await change_password(manager)

    assert (await manager.client.get("/me")).status_code == 200
    assert (await other_device.get("/me")).status_code == 401


async def test_password_change_is_reported_by_email(context, manager):
    await change_password(manager)

    (email,) = await deliver_emails(context)
    assert email.subject == "Your HomeRounds password was changed"


async def test_wrong_current_password_is_a_field_error(manager):
    response = await change_password(manager, current_password="wrong")

    assert (response.status_code, list(response.json()["fieldErrors"])) == (
        422,
        ["currentPassword"],
    )


async def test_sign_in_fails_when_the_password_changes_during_the_check(
    client, manager, monkeypatch
):
    loop = asyncio.get_running_loop()

    def change_password_then_accept(_password, _password_hash):
        monkeypatch.undo()
        asyncio.run_coroutine_threadsafe(change_password(manager), loop).result()
        return True

    monkeypatch.setattr(password_context, "verify", change_password_then_accept)

    assert get_refusal(await sign_in(client, manager.email)) == (401, "invalid_credentials")


async def test_no_connection_is_held_during_hashing(
    client, context, admin, request_reset_link, monkeypatch
):
    invite = await create_invite(admin)
    await deliver_emails(context)
    reset_link = await request_reset_link()
    engines = [context.database.read_engine, context.database.write_engine]
    connection_counts = []

    def record_connection_count(function):
        def call_function(*arguments):
            connection_counts.append(sum(engine.pool.checkedout() for engine in engines))
            return function(*arguments)

        return call_function

    for name in ["hash", "verify"]:
        function = getattr(password_context, name)
        monkeypatch.setattr(password_context, name, record_connection_count(function))

    await client.post("/auth/signup", json=SIGN_UP_BODY)
    await sign_in(client, admin.email)
    await accept_invite(client, invite["inviteToken"])
    await reset_password(client, reset_link)
    await change_password(admin)

    assert connection_counts == [0] * 6
