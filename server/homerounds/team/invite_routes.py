from datetime import datetime
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path, status

from homerounds.accounts.dependencies import CurrentAdmin
from homerounds.accounts.events import publish_team_change
from homerounds.accounts.link_tokens import LinkPath, build_link
from homerounds.accounts.models import Invite, User
from homerounds.accounts.sessions import encode_token
from homerounds.audit.models import AccessAction
from homerounds.audit.service import log_action
from homerounds.dependencies import Context, Now, ReadSession, Transaction
from homerounds.pagination import Cursor
from homerounds.parameters import SearchText
from homerounds.settings import Settings
from homerounds.team import invites
from homerounds.team.bulk_invites import invite_pasted_emails
from homerounds.team.invite_schemas import (
    BulkInviteInput,
    BulkInviteResults,
    CreatedInvite,
    InviteInput,
    InvitePage,
    SharedInvite,
)
from homerounds.team.locks import lock_organisation_as_admin

router = APIRouter()


async def lock_path_invite(
    invite_id: Annotated[UUID, Path(alias="inviteId")], admin: CurrentAdmin, session: Transaction
) -> Invite:
    await lock_organisation_as_admin(session, admin=admin)
    return await invites.lock_unused_invite(session, org_id=admin.org_id, invite_id=invite_id)


LockedInvite = Annotated[Invite, Depends(lock_path_invite)]


def build_shared_invite(
    invite: Invite, token: str, settings: Settings, now: datetime
) -> SharedInvite:
    return SharedInvite(
        invite=invites.build_invite_output(invite, now),
        invite_token=token,
        invite_link=build_link(settings, LinkPath.INVITE, token),
    )


@router.post("/auth/invite", status_code=status.HTTP_201_CREATED)
async def create_invite(
    body: InviteInput, admin: CurrentAdmin, session: Transaction, context: Context, now: Now
) -> CreatedInvite:
    """Replaces an earlier invite to the address. 409 `already_member`; 429 `too_many_attempts`."""
    await lock_organisation_as_admin(session, admin=admin)
    invite = await invites.create_invite(session, org_id=admin.org_id, body=body, now=now)
    token = await invites.send_invite(
        session, invite=invite, admin=admin, settings=context.settings, now=now
    )
    return CreatedInvite(
        token=encode_token(admin.session_id, context.settings),
        user=await session.get_one(User, admin.id),
        **dict(build_shared_invite(invite, token, context.settings, now)),
    )


@router.post("/invites/bulk")
async def create_bulk_invites(
    body: BulkInviteInput, admin: CurrentAdmin, session: Transaction, context: Context, now: Now
) -> BulkInviteResults:
    """422 on `emails` when it holds no address or over 200; 429 `too_many_attempts`."""
    results = await invite_pasted_emails(
        session, admin=admin, body=body, settings=context.settings, now=now
    )
    return BulkInviteResults(items=results)


@router.get("/invites")
async def list_invites(
    admin: CurrentAdmin,
    session: ReadSession,
    now: Now,
    search_text: SearchText = "",
    cursor: Cursor = None,
) -> InvitePage:
    """The invites that nobody has accepted, by address."""
    return await invites.list_invites(
        session, org_id=admin.org_id, search_text=search_text, cursor=cursor, now=now
    )


@router.post("/invites/{inviteId}/resend")
async def resend_invite(
    invite: LockedInvite, admin: CurrentAdmin, session: Transaction, context: Context, now: Now
) -> SharedInvite:
    """E-mails a new link, valid for 7 days. 429 `too_many_attempts`."""
    token = await invites.send_invite(
        session, invite=invite, admin=admin, settings=context.settings, now=now
    )
    return build_shared_invite(invite, token, context.settings, now)


@router.post("/invites/{inviteId}/link")
async def create_invite_link(
    invite: LockedInvite, admin: CurrentAdmin, session: Transaction, context: Context, now: Now
) -> SharedInvite:
    """Returns a new link, valid for 7 days, and sends no e-mail. Earlier links keep working."""
    token = invites.issue_token(session, invite=invite, admin=admin, now=now)
    await log_action(
        session, actor=admin, action=AccessAction.INVITE_SHARED, detail=invite.email, now=now
    )
    await publish_team_change(session, org_id=admin.org_id)
    return build_shared_invite(invite, token, context.settings, now)


@router.delete("/invites/{inviteId}", status_code=status.HTTP_204_NO_CONTENT)
async def revoke_invite(
    invite: LockedInvite, admin: CurrentAdmin, session: Transaction, now: Now
) -> None:
    await session.delete(invite)
    await log_action(
        session, actor=admin, action=AccessAction.INVITE_REVOKED, detail=invite.email, now=now
    )
    await publish_team_change(session, org_id=invite.org_id)
