from datetime import timedelta

from sqlalchemy import delete, select

from homerounds.accounts.models import Invite, PasswordResetToken, UserSession
from homerounds.accounts.sessions import SESSION_IDLE_TIMEOUT
from homerounds.context import AppContext
from homerounds.throttling.models import ThrottleCounter

# Until then, admins can resend an expired invite and its link explains that it expired.
EXPIRED_INVITE_RETENTION = timedelta(days=30)


async def delete_expired_credentials(context: AppContext) -> None:
    """Delete idle sessions, and expired reset tokens, invites and throttle counters."""
    now = context.clock.get_time()
    for primary_key, is_expired in (
        (UserSession.id, UserSession.last_used_at <= now - SESSION_IDLE_TIMEOUT),
        (PasswordResetToken.token_hash, PasswordResetToken.expires_at <= now),
        (Invite.id, Invite.expires_at <= now - EXPIRED_INVITE_RETENTION),
        (ThrottleCounter.key, ThrottleCounter.expires_at <= now),
    ):
        expired_keys = select(primary_key).where(is_expired).with_for_update(skip_locked=True)
        async with context.database.begin_transaction() as session:
            await session.execute(delete(primary_key.class_).where(primary_key.in_(expired_keys)))
