"""An admin's invites. Callers of the writing functions hold the organisation's lock."""

from collections.abc import Collection
from datetime import datetime, timedelta
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from homerounds.accounts.emails import enqueue_invite_email
from homerounds.accounts.events import publish_team_change
from homerounds.accounts.link_tokens import generate_link_token, hash_link_token
from homerounds.accounts.models import Invite, InviteToken, Organisation, Role, User
from homerounds.accounts.sessions import Caller
from homerounds.audit.models import AccessAction
from homerounds.audit.service import log_action
from homerounds.errors import ConflictError, InvalidFieldError, NotFoundError
from homerounds.folding import fold_name
from homerounds.pagination import PAGE_SIZE, decode_cursor, split_page
from homerounds.schemas import Email
from homerounds.settings import Settings
from homerounds.team.invite_schemas import (
    InviteInput,
    InviteOutput,
    InvitePage,
    InviteRoleInput,
    InviteStatus,
)
from homerounds.team.search import build_search_criterion
from homerounds.throttling.limits import INVITES_BY_ORGANISATION, INVITES_BY_RECIPIENT
from homerounds.throttling.service import count_attempts

INVITE_LIFETIME = timedelta(days=7)
SORT_KEY_TYPE: TypeAdapter[tuple[str]] = TypeAdapter(tuple[Email])


def build_unused_criterion(org_id: UUID) -> ColumnElement[bool]:
    return (Invite.org_id == org_id) & Invite.used_at.is_(None)


def build_invite_output(invite: Invite, now: datetime) -> InviteOutput:
    return InviteOutput(
        id=invite.id,
        org_id=invite.org_id,
        email=invite.email,
        role=invite.role,
        is_admin=invite.is_admin,
        status=InviteStatus.PENDING if invite.expires_at > now else InviteStatus.EXPIRED,
        created_at=invite.created_at,
        expires_at=invite.expires_at,
    )


async def list_invites(
    session: AsyncSession, *, org_id: UUID, search_text: str, cursor: str | None, now: datetime
) -> InvitePage:
    is_match = build_unused_criterion(org_id) & build_search_criterion(
        fold_name(Invite.email), search_text
    )
    statement = select(Invite).where(is_match).order_by(Invite.email).limit(PAGE_SIZE + 1)
    if cursor:
        (last_email,) = decode_cursor(cursor, SORT_KEY_TYPE)
        statement = statement.where(Invite.email > last_email)
    rows = (await session.scalars(statement)).all()
    invites, next_cursor = split_page(rows, lambda invite: (invite.email,))
    return InvitePage(
        items=[build_invite_output(invite, now) for invite in invites],
        next_cursor=next_cursor,
        total_count=await session.scalar(select(func.count()).where(is_match)),
    )


async def lock_unused_invite(session: AsyncSession, *, org_id: UUID, invite_id: UUID) -> Invite:
    statement = select(Invite).where(build_unused_criterion(org_id), Invite.id == invite_id)
    invite = await session.scalar(statement.with_for_update())
    if invite is None:
        raise NotFoundError("That invite was already accepted or revoked.")
    return invite


async def create_invite(
    session: AsyncSession, *, org_id: UUID, body: InviteInput, now: datetime
) -> Invite:
    member = await session.scalar(
        select(User).where(User.org_id == org_id, User.email == body.email)
    )
    if member:
        message = (
            f"{member.display_name} is already on your team."
            if member.active
            else f"{member.display_name} is deactivated. Reactivate them on Team instead."
        )
        raise ConflictError(message, code="already_member", field_errors={"email": message})
    (invite,) = await replace_invites(
        session, org_id=org_id, emails=[body.email], body=body, now=now
    )
    return invite


async def replace_invites(
    session: AsyncSession,
    *,
    org_id: UUID,
    emails: Collection[str],
    body: InviteRoleInput,
    now: datetime,
) -> list[Invite]:
    """Create an invite for each of `emails`, revoking any earlier one to that address."""
    if body.is_admin and body.role is Role.PROVIDER:
        raise InvalidFieldError("isAdmin", "Only a case manager can be an admin.")
    await session.execute(
        delete(Invite).where(build_unused_criterion(org_id), Invite.email.in_(emails))
    )
    invites = [
        Invite(
            org_id=org_id,
            email=email,
            role=Role.CASE_MANAGER if body.is_admin else body.role,
            is_admin=body.is_admin,
            created_at=now,
            expires_at=now + INVITE_LIFETIME,
        )
        for email in emails
    ]
    session.add_all(invites)
    await session.flush()
    return invites


def issue_token(session: AsyncSession, *, invite: Invite, admin: Caller, now: datetime) -> str:
    """Renew `invite` and return a new token for it. Earlier tokens keep their own expiry."""
    token = generate_link_token()
    invite.expires_at = now + INVITE_LIFETIME
    session.add(
        InviteToken(
            token_hash=hash_link_token(token),
            invite_id=invite.id,
            issued_by=admin.id,
            expires_at=invite.expires_at,
        )
    )
    return token


async def send_invites(
    session: AsyncSession,
    *,
    invites: Collection[Invite],
    admin: Caller,
    settings: Settings,
    now: datetime,
) -> list[str]:
    """E-mail a new token for each of `invites`, and return the tokens in the same order."""
    await count_attempts(
        session,
        limit=INVITES_BY_ORGANISATION,
        subject=str(admin.org_id),
        attempt_count=len(invites),
        now=now,
    )
    names = select(User.display_name, Organisation.name).join(Organisation)
    inviter_name, organisation_name = (
        await session.execute(names.where(User.id == admin.id))
    ).one()
    tokens = [issue_token(session, invite=invite, admin=admin, now=now) for invite in invites]
    for invite, token in zip(invites, tokens, strict=True):
        enqueue_invite_email(
            session,
            invite=invite,
            token=token,
            inviter_name=inviter_name,
            organisation_name=organisation_name,
            settings=settings,
            now=now,
        )
        await log_action(
            session, actor=admin, action=AccessAction.INVITE_SENT, detail=invite.email, now=now
        )
    await publish_team_change(session, org_id=admin.org_id)
    return tokens


async def send_invite(
    session: AsyncSession, *, invite: Invite, admin: Caller, settings: Settings, now: datetime
) -> str:
    await count_attempts(
        session, limit=INVITES_BY_RECIPIENT, subject=f"{invite.org_id} {invite.email}", now=now
    )
    (token,) = await send_invites(
        session, invites=[invite], admin=admin, settings=settings, now=now
    )
    return token


def build_issued_by_criterion(admin: User, now: datetime) -> ColumnElement[bool]:
    """Match the pending invites that `admin` has sent or shared."""
    issued_invite_ids = select(InviteToken.invite_id).where(InviteToken.issued_by == admin.id)
    return (
        build_unused_criterion(admin.org_id)
        & (Invite.expires_at > now)
        & Invite.id.in_(issued_invite_ids)
    )


async def expire_issued_invites(session: AsyncSession, *, admin: User, now: datetime) -> None:
    """A former admin knows the tokens that they issued, and could join with one."""
    await session.execute(
        update(Invite).where(build_issued_by_criterion(admin, now)).values(expires_at=now)
    )
    await session.execute(
        update(InviteToken).where(InviteToken.issued_by == admin.id).values(expires_at=now)
    )
