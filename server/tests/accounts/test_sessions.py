from datetime import timedelta

from sqlalchemy import update

from homerounds.accounts.models import User
from tests.accounts.helpers import sign_in
from tests.factories import PASSWORD


async def test_sign_in_returns_a_token_for_the_user(client, factory, manager):
    signed_in = await client.post(
        "/auth/login", json={"email": manager.email.upper(), "password": PASSWORD}
    )

    response = await factory.create_client(signed_in.json()["token"]).get("/me")

    assert response.json()["user"]["id"] == str(manager.id)


async def test_sign_in_answers_a_wrong_password_and_an_unknown_email_alike(client, manager):
    wrong_password = await client.post(
        "/auth/login", json={"email": manager.email, "password": "wrong"}
    )
    unknown_email = await client.post(
        "/auth/login", json={"email": "nobody@lakeside.example", "password": PASSWORD}
    )

    assert wrong_password.status_code == unknown_email.status_code == 401
    assert wrong_password.json() == unknown_email.json()


async def test_sign_out_revokes_the_token(manager):
    await manager.client.post("/auth/logout")

    assert (await manager.client.get("/me")).status_code == 401


async def test_malformed_token_returns_401(factory):
    assert (await factory.create_client("not-a-token").get("/me")).status_code == 401


async def test_session_ends_after_14_idle_days(manager, clock):
    clock.advance_time(timedelta(days=14))

    assert (await manager.client.get("/me")).status_code == 401


async def test_use_extends_the_session(manager, clock):
    clock.advance_time(timedelta(days=13))
    await manager.client.get("/me")
    clock.advance_time(timedelta(days=13))

    assert (await manager.client.get("/me")).status_code == 200


async def test_deactivated_user_gets_account_disabled(factory, manager):
    await factory.execute_statement(update(User).values(active=False))

    response = await manager.client.get("/me")

    assert (response.status_code, response.json()["message"]) == (401, "Account disabled")


async def test_sign_out_keeps_other_devices_signed_in(client, factory, manager):
    other_device = factory.create_client((await sign_in(client, manager.email)).json()["token"])

    await manager.client.post("/auth/logout")

    assert (await other_device.get("/me")).status_code == 200


async def test_sign_out_everywhere_revokes_only_the_callers_tokens(client, factory, manager, nurse):
    other_device = factory.create_client((await sign_in(client, manager.email)).json()["token"])

    await manager.client.post("/auth/logout-all")

    devices = [manager.client, other_device, nurse.client]
    assert [(await device.get("/me")).status_code for device in devices] == [401, 401, 200]
