from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from homerounds.accounts.emails import enqueue_password_changed_email, enqueue_password_reset_email
from homerounds.accounts.link_tokens import generate_link_token, hash_link_token
from homerounds.accounts.models import PasswordResetToken, User
from homerounds.accounts.service import lock_user
from homerounds.accounts.sessions import end_user_sessions
from homerounds.audit.models import AccessAction
from homerounds.audit.service import log_action
from homerounds.errors import NotFoundError
from homerounds.settings import Settings

RESET_TOKEN_LIFETIME = timedelta(minutes=30)


async def send_reset_link(
    session: AsyncSession, *, email: str, settings: Settings, now: datetime
) -> None:
    """Do nothing unless `email` belongs to an active user."""
    user_id = await session.scalar(select(User.id).where(User.email == email, User.active))
    if user_id is None:
        return
    token = generate_link_token()
    session.add(
        PasswordResetToken(
            token_hash=hash_link_token(token),
            user_id=user_id,
            expires_at=now + RESET_TOKEN_LIFETIME,
        )
    )
    enqueue_password_reset_email(
        session, email=email, token=token, lifetime=RESET_TOKEN_LIFETIME, settings=settings, now=now
    )


async def get_reset_user_id(session: AsyncSession, *, token: str, now: datetime) -> UUID:
    user_id = await session.scalar(
        select(User.id)
        .join(PasswordResetToken)
        .where(
            PasswordResetToken.token_hash == hash_link_token(token),
            PasswordResetToken.expires_at > now,
            User.active,
        )
    )
    if user_id is None:
        raise NotFoundError(
            "This reset link has expired or was already used. Ask for a new one.",
            code="reset_token_invalid",
        )
    return user_id


async def reset_password(
    session: AsyncSession, *, user_id: UUID, token: str, password_hash: str, now: datetime
) -> User:
    user = await lock_user(session, user_id=user_id)
    # Raises if a concurrent reset consumed the token while this one waited for the lock.
    await get_reset_user_id(session, token=token, now=now)
    await replace_password(session, user=user, password_hash=password_hash, now=now)
    return user


async def replace_password(
    session: AsyncSession,
    *,
    user: User,
    password_hash: str,
    now: datetime,
    except_session_id: UUID | None = None,
) -> None:
    user.password_hash = password_hash
    await delete_reset_tokens(session, user_id=user.id)
    await end_user_sessions(session, user_id=user.id, except_session_id=except_session_id)
    await log_action(session, actor=user, action=AccessAction.PASSWORD_CHANGED, now=now)
    if user.email:
        enqueue_password_changed_email(session, email=user.email, now=now)


async def delete_reset_tokens(session: AsyncSession, *, user_id: UUID) -> None:
    await session.execute(delete(PasswordResetToken).where(PasswordResetToken.user_id == user_id))
