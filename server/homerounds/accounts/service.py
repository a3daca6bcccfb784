from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from homerounds.accounts.models import Organisation, Role, User
from homerounds.accounts.passwords import hash_password, verify_password
from homerounds.accounts.schemas import Account, SignedInAccount, SignInInput, SignUpInput
from homerounds.accounts.sessions import AccountDisabledError, start_session
from homerounds.database import Database
from homerounds.errors import ConflictError, UnauthenticatedError
from homerounds.providers.models import ProviderProfile
from homerounds.settings import Settings

EMAIL_TAKEN_MESSAGE = "An account with this e-mail address already exists."


async def create_organisation(session: AsyncSession, *, body: SignUpInput, now: datetime) -> User:
    """Create an empty organisation and return its first admin."""
    password_hash = await hash_password(body.password)
    organisation = Organisation(
        name=body.organisation_name,
        timezone=body.timezone,
        phone_region=body.phone_region,
        created_at=now,
    )
    session.add(organisation)
    await session.flush()
    admin = User(
        org_id=organisation.id,
        email=body.email,
        password_hash=password_hash,
        role=Role.CASE_MANAGER,
        is_admin=True,
        display_name=body.display_name,
        created_at=now,
    )
    await add_user(session, admin)
    return admin


async def add_user(session: AsyncSession, user: User) -> None:
    session.add(user)
    try:
        await session.flush()
    except IntegrityError as error:
        raise ConflictError(
            EMAIL_TAKEN_MESSAGE, code="email_taken", field_errors={"email": EMAIL_TAKEN_MESSAGE}
        ) from error


async def verify_credentials(database: Database, *, body: SignInInput) -> User:
    # The connection returns to the pool before the slow hash.
    async with database.open_read_session() as session:
        user = await session.scalar(select(User).where(User.email == body.email))
    is_correct = await verify_password(body.password, user.password_hash if user else None)
    if user is None or not is_correct:
        raise UnauthenticatedError(
            "That e-mail address or password isn't right.", code="invalid_credentials"
        )
    if not user.active:
        raise AccountDisabledError
    return user


async def get_account(session: AsyncSession, *, user_id: UUID) -> Account:
    has_profile = exists().where(ProviderProfile.user_id == User.id)
    statement = select(User, Organisation, has_profile).join(Organisation).where(User.id == user_id)
    user, organisation, has_provider_profile = (await session.execute(statement)).one()
    return Account.model_validate(
        {"user": user, "organisation": organisation, "has_provider_profile": has_provider_profile}
    )


async def sign_in_user(
    session: AsyncSession, *, user_id: UUID, settings: Settings, now: datetime
) -> SignedInAccount:
    token = await start_session(session, user_id=user_id, settings=settings, now=now)
    account = await get_account(session, user_id=user_id)
    return SignedInAccount(token=token, **dict(account))
