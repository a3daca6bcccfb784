import pytest


async def update_account(user, **body):
    return await user.client.patch("/me", json=body)


async def test_update_changes_only_the_given_fields(manager):
    previous_user = (await manager.client.get("/me")).json()["user"]

    await update_account(manager, displayName=" Dana  Kessler ", pushEnabled=False)

    user = (await manager.client.get("/me")).json()["user"]
    assert user == previous_user | {"displayName": "Dana Kessler", "pushEnabled": False}


async def test_update_ignores_the_admin_flag(manager):
    assert (await update_account(manager, isAdmin=True)).json()["user"]["isAdmin"] is False


@pytest.mark.parametrize(
    ("phone", "expected_phone"), [("(202) 555-0142", "+12025550142"), (" ", None), (None, None)]
)
async def test_phone_is_normalised_or_removed(manager, phone, expected_phone):
    assert (await update_account(manager, phone=phone)).json()["user"]["phone"] == expected_phone


@pytest.mark.parametrize("phone", ["555", ""])
async def test_provider_phone_must_stay_valid(nurse, phone):
    assert list((await update_account(nurse, phone=phone)).json()["fieldErrors"]) == ["phone"]
