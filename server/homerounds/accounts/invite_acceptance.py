from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from homerounds.accounts.events import publish_team_change
from homerounds.accounts.link_tokens import hash_link_token
from homerounds.accounts.models import Invite, InviteToken, Organisation, User
from homerounds.accounts.schemas import AcceptInviteInput, InvitePreview
from homerounds.accounts.service import add_user
from homerounds.errors import ConflictError, InvalidFieldError, NotFoundError


async def get_usable_invite(
    session: AsyncSession, *, token: str, now: datetime, for_update: bool = False
) -> Invite:
    statement = (
        select(Invite, InviteToken.expires_at)
        .join(InviteToken)
        .where(InviteToken.token_hash == hash_link_token(token))
    )
    if for_update:
        statement = statement.with_for_update(of=Invite)
    row = (await session.execute(statement)).first()
    if row is None:
        raise NotFoundError(
            "This invite isn't valid. Use the newest e-mail, or ask your admin for a new invite.",
            code="invite_invalid",
        )
    invite, token_expires_at = row
    if invite.used_at:
        raise ConflictError("This invite was already used. Sign in instead.", code="invite_used")
    if min(invite.expires_at, token_expires_at) <= now:
        raise ConflictError(
            "This invite has expired. Ask your admin to send it again.", code="invite_expired"
        )
    return invite


async def preview_invite(session: AsyncSession, *, token: str, now: datetime) -> InvitePreview:
    invite = await get_usable_invite(session, token=token, now=now)
    organisation = await session.get_one(Organisation, invite.org_id)
    if await session.scalar(select(User.id).where(User.email == invite.email)):
        raise ConflictError(
            f"{invite.email} already has a HomeRounds account. Close that account in Settings, "
            "or ask for an invite to another address.",
            code="email_taken",
        )
    return InvitePreview(
        organisation_name=organisation.name,
        email=invite.email,
        role=invite.role,
        is_admin=invite.is_admin,
        expires_at=invite.expires_at,
    )


async def accept_invite(
    session: AsyncSession, *, body: AcceptInviteInput, password_hash: str, now: datetime
) -> User:
    invite = await get_usable_invite(session, token=body.invite_token, now=now, for_update=True)
    role = invite.role or body.role
    if role is None:
        raise InvalidFieldError("role", "Choose your role.")
    invite.used_at = now
    user = User(
        org_id=invite.org_id,
        email=invite.email,
        password_hash=password_hash,
        role=role,
        is_admin=invite.is_admin,
        display_name=body.display_name,
        created_at=now,
    )
    await add_user(session, user)
    await publish_team_change(session, org_id=invite.org_id)
    return user
