from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import lru_cache
from uuid import UUID
from zoneinfo import ZoneInfo

from jose import JWTError, jwt
from pydantic import SecretStr
from sqlalchemy import bindparam, delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from homerounds.accounts.models import Organisation, Role, User, UserSession
from homerounds.context import AppContext
from homerounds.errors import UnauthenticatedError
from homerounds.live.events import EventType, publish_event
from homerounds.settings import Settings

JWT_ALGORITHM = "HS256"
SESSION_IDLE_TIMEOUT = timedelta(days=14)
# Spares most calls a write.
LAST_USED_RESOLUTION = timedelta(minutes=10)
DECODED_TOKEN_CACHE_SIZE = 10_000


@dataclass(frozen=True)
class Caller:
    """The signed-in user who makes a call."""

    id: UUID
    org_id: UUID
    role: Role
    is_admin: bool
    session_id: UUID
    timezone: ZoneInfo
    phone_region: str


class SessionEndedError(UnauthenticatedError):
    def __init__(self) -> None:
        super().__init__("Your session has ended. Sign in again.")


class AccountDisabledError(UnauthenticatedError):
    def __init__(self) -> None:
        super().__init__("Account disabled", code="account_disabled")


SESSION_STATEMENT = (
    select(
        User.id,
        User.org_id,
        User.role,
        User.is_admin,
        User.active,
        Organisation.timezone,
        Organisation.phone_region,
        UserSession.last_used_at,
    )
    .select_from(UserSession)
    .join(User)
    .join(Organisation)
    .where(UserSession.id == bindparam("session_id"))
)


async def start_session(
    session: AsyncSession, *, user_id: UUID, settings: Settings, now: datetime
) -> str:
    """Create a session for `user_id` and return its token."""
    user_session = UserSession(user_id=user_id, created_at=now, last_used_at=now)
    session.add(user_session)
    await session.flush()
    return encode_token(user_session.id, settings)


async def end_session(session: AsyncSession, *, caller: Caller) -> None:
    await session.execute(delete(UserSession).where(UserSession.id == caller.session_id))
    await publish_event(session, user_ids=[caller.id], event_type=EventType.SESSIONS_ENDED)


async def end_user_sessions(
    session: AsyncSession, *, user_id: UUID, except_session_id: UUID | None = None
) -> None:
    await session.execute(
        delete(UserSession).where(
            UserSession.user_id == user_id, UserSession.id != except_session_id
        )
    )
    await publish_event(session, user_ids=[user_id], event_type=EventType.SESSIONS_ENDED)


def encode_token(session_id: UUID, settings: Settings) -> str:
    return jwt.encode(
        {"sid": str(session_id)}, settings.jwt_secret.get_secret_value(), JWT_ALGORITHM
    )


# A token has no expiry of its own, so its signature needs checking once. Its session row is
# still read on every call.
@lru_cache(maxsize=DECODED_TOKEN_CACHE_SIZE)
def decode_token(token: str, secret: SecretStr) -> UUID:
    try:
        claims = jwt.decode(token, secret.get_secret_value(), [JWT_ALGORITHM])
    except JWTError as error:
        raise SessionEndedError from error
    return UUID(claims["sid"])


async def authenticate_token(context: AppContext, token: str) -> Caller:
    session_id = decode_token(token, context.settings.jwt_secret)
    now = context.clock.get_time()
    row = await context.database.fetch_row(SESSION_STATEMENT, {"session_id": session_id})
    if row is None or now - row.last_used_at >= SESSION_IDLE_TIMEOUT:
        raise SessionEndedError
    if not row.active:
        raise AccountDisabledError
    if now - row.last_used_at >= LAST_USED_RESOLUTION:
        await context.database.fetch_row(
            update(UserSession)
            .where(UserSession.id == session_id)
            .values(last_used_at=now)
            .returning(UserSession.id)
        )
    return Caller(
        id=row.id,
        org_id=row.org_id,
        role=row.role,
        is_admin=row.is_admin,
        session_id=session_id,
        timezone=ZoneInfo(row.timezone),
        phone_region=row.phone_region,
    )
