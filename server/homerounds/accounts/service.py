from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from homerounds.accounts.events import publish_member_change
from homerounds.accounts.models import Organisation, Role, User
from homerounds.accounts.passwords import hash_password
from homerounds.accounts.schemas import Account, AccountInput, SignedInAccount, SignUpInput
from homerounds.accounts.sessions import Caller, start_session
from homerounds.audit.models import AccessAction
from homerounds.audit.service import log_action
from homerounds.errors import ConflictError, InvalidFieldError
from homerounds.phones import normalise_phone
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


async def lock_user(session: AsyncSession, *, user_id: UUID) -> User:
    return await session.get_one(
        User, user_id, with_for_update={"key_share": True}, populate_existing=True
    )


async def update_account(session: AsyncSession, *, caller: Caller, body: AccountInput) -> None:
    user = await lock_user(session, user_id=caller.id)
    if body.phone:
        user.phone = normalise_phone(body.phone, region=caller.phone_region, field="phone")
    elif "phone" in body.model_fields_set:
        if user.role is Role.PROVIDER and user.phone:
            raise InvalidFieldError("phone", "Case managers need a number to reach you on.")
        user.phone = None
    for field, value in body.model_dump(exclude={"phone"}, exclude_none=True).items():
        setattr(user, field, value)
    await publish_member_change(session, org_id=caller.org_id, user_id=caller.id)


async def get_account(session: AsyncSession, *, user_id: UUID) -> Account:
    has_profile = exists().where(ProviderProfile.user_id == User.id)
    statement = select(User, Organisation, has_profile).join(Organisation).where(User.id == user_id)
    user, organisation, has_provider_profile = (await session.execute(statement)).one()
    return Account.model_validate(
        {"user": user, "organisation": organisation, "has_provider_profile": has_provider_profile}
    )


async def sign_in_user(
    session: AsyncSession, *, user: User, client_address: str, settings: Settings, now: datetime
) -> SignedInAccount:
    token = await start_session(session, user_id=user.id, settings=settings, now=now)
    await log_action(
        session, actor=user, action=AccessAction.SIGNED_IN, detail=client_address, now=now
    )
    account = await get_account(session, user_id=user.id)
    return SignedInAccount(token=token, **dict(account))
