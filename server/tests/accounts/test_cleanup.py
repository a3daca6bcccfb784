from datetime import timedelta

import pytest
from sqlalchemy import select

from homerounds.accounts.cleanup import delete_expired_credentials
from homerounds.accounts.models import Invite, InviteToken, PasswordResetToken, UserSession
from homerounds.throttling.models import ThrottleCounter
from tests.accounts.helpers import create_invite


@pytest.mark.parametrize(
    ("model", "retention"),
    [
        (PasswordResetToken, timedelta(minutes=30)),
        (ThrottleCounter, timedelta(hours=1)),
        (UserSession, timedelta(days=14)),
        (Invite, timedelta(days=37)),
        (InviteToken, timedelta(days=37)),
    ],
)
async def test_rows_are_deleted_when_their_retention_ends(
    client, context, clock, factory, admin, model, retention
):
    await create_invite(admin)
    await client.post("/auth/forgot-password", json={"email": admin.email})
    has_rows = []

    for duration in [retention - timedelta(seconds=1), timedelta(seconds=1)]:
        clock.advance_time(duration)
        await delete_expired_credentials(context)
        has_rows.append(bool(await factory.select_rows(select(model))))

    assert has_rows == [True, False]
