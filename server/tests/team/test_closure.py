"""The last admin can close their account only while nobody and nothing depends on them."""

from tests.accounts.helpers import accept_invite, close_account, create_invite
from tests.responses import get_refusal


async def test_sole_admin_of_an_unused_organisation_can_close(admin):
    assert (await close_account(admin)).status_code == 204


async def test_preview_does_not_block_the_sole_admin(admin):
    assert (await admin.client.get("/me/closure-preview")).json()["isLastAdmin"] is False


async def test_last_admin_with_a_member_cannot_close(admin, nurse):
    assert get_refusal(await close_account(admin)) == (409, "last_admin")


async def test_last_admin_with_a_request_cannot_close(factory, admin):
    await factory.create_visit_request(admin)

    assert get_refusal(await close_account(admin)) == (409, "last_admin")


async def test_nobody_can_join_after_the_sole_admin_closes(client, admin):
    token = (await create_invite(admin))["inviteToken"]
    await close_account(admin)

    assert get_refusal(await accept_invite(client, token)) == (409, "invite_expired")
