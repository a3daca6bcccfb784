"""Throttled password checks. Each returns its connection to the pool before it hashes."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from homerounds.accounts.models import User
from homerounds.accounts.passwords import verify_password
from homerounds.accounts.schemas import SignInInput
from homerounds.accounts.service import lock_user
from homerounds.accounts.sessions import AccountDisabledError, Caller
from homerounds.audit.models import AccessAction
from homerounds.audit.service import log_action
from homerounds.context import AppContext
from homerounds.errors import InvalidFieldError, UnauthenticatedError
from homerounds.throttling import limits
from homerounds.throttling.service import throttle_failures


class InvalidCredentialsError(UnauthenticatedError):
    def __init__(self) -> None:
        super().__init__("That e-mail address or password isn't right.", code="invalid_credentials")


async def log_failed_sign_in(context: AppContext, *, user: User, client_address: str) -> None:
    """Commit the entry by itself, because the refusal rolls the route's transaction back."""
    async with context.database.begin_transaction() as session:
        await log_action(
            session,
            actor=user,
            action=AccessAction.SIGN_IN_FAILED,
            detail=client_address,
            now=context.clock.get_time(),
        )


async def verify_credentials(
    context: AppContext, *, body: SignInInput, client_address: str
) -> User:
    subjects = {
        limits.SIGN_IN_FAILURES_BY_ADDRESS: client_address,
        limits.SIGN_IN_FAILURES_BY_EMAIL_AND_ADDRESS: f"{body.email} {client_address}",
        limits.SIGN_IN_FAILURES_BY_EMAIL: body.email,
    }
    async with throttle_failures(context, subjects):
        async with context.database.open_read_session() as session:
            user = await session.scalar(select(User).where(User.email == body.email))
        is_correct = await verify_password(body.password, user.password_hash if user else None)
        if user is None:
            raise InvalidCredentialsError
        if not is_correct:
            await log_failed_sign_in(context, user=user, client_address=client_address)
            raise InvalidCredentialsError
    return user


async def verify_own_password(
    context: AppContext, *, caller: Caller, password: str, field: str
) -> User:
    """A wrong `password` is an error of `field`, because a 401 would sign the caller out."""
    async with throttle_failures(context, {limits.PASSWORD_CHECK_FAILURES_BY_USER: str(caller.id)}):
        async with context.database.open_read_session() as session:
            user = await session.get_one(User, caller.id)
        if not await verify_password(password, user.password_hash):
            raise InvalidFieldError(field, "That isn't your current password.")
    return user


async def lock_verified_user(session: AsyncSession, *, verified_user: User) -> User:
    """Lock the user's row, and refuse if it is disabled or its password changed since the check."""
    user = await lock_user(session, user_id=verified_user.id)
    if user.password_hash != verified_user.password_hash:
        raise InvalidCredentialsError
    if not user.active:
        raise AccountDisabledError
    return user
