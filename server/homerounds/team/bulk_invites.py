from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from homerounds.accounts.models import Invite, User
from homerounds.accounts.sessions import Caller
from homerounds.errors import InvalidFieldError
from homerounds.settings import Settings
from homerounds.team.invite_schemas import BulkInviteInput, BulkInviteResult, BulkInviteStatus
from homerounds.team.invites import build_unused_criterion, replace_invites, send_invites
from homerounds.team.locks import lock_organisation_as_admin
from homerounds.team.pasted_emails import find_email_candidates, parse_email

MAX_EMAIL_COUNT = 200


def parse_pasted_emails(pasted_text: str) -> dict[str, bool]:
    """Map each address in `pasted_text` to whether it is valid."""
    candidates = find_email_candidates(pasted_text)
    if not candidates:
        raise InvalidFieldError("emails", "There is no e-mail address in this text.")
    if len(candidates) > MAX_EMAIL_COUNT:
        raise InvalidFieldError(
            "emails", f"Paste up to {MAX_EMAIL_COUNT} addresses at a time, not {len(candidates):,}."
        )
    parsed_emails = [(candidate, parse_email(candidate)) for candidate in candidates]
    return {email or candidate: email is not None for candidate, email in parsed_emails}


async def invite_pasted_emails(
    session: AsyncSession,
    *,
    admin: Caller,
    body: BulkInviteInput,
    settings: Settings,
    now: datetime,
) -> list[BulkInviteResult]:
    is_valid_by_email = parse_pasted_emails(body.emails)
    emails = [email for email, is_valid in is_valid_by_email.items() if is_valid]
    await lock_organisation_as_admin(session, admin=admin)

    status_by_email: dict[str | None, BulkInviteStatus] = {}
    pending_invites = (
        await session.scalars(
            select(Invite).where(
                build_unused_criterion(admin.org_id),
                Invite.email.in_(emails),
                Invite.expires_at > now,
            )
        )
    ).all()
    for invite in pending_invites:
        status_by_email[invite.email] = BulkInviteStatus.ALREADY_INVITED
    members = select(User).where(User.org_id == admin.org_id, User.email.in_(emails))
    for member in await session.scalars(members):
        status_by_email[member.email] = (
            BulkInviteStatus.ALREADY_MEMBER
            if member.active
            else BulkInviteStatus.DEACTIVATED_MEMBER
        )

    new_emails = [email for email in emails if email not in status_by_email]
    new_invites = await replace_invites(
        session, org_id=admin.org_id, emails=new_emails, body=body, now=now
    )
    await send_invites(session, invites=new_invites, admin=admin, settings=settings, now=now)
    for email in new_emails:
        status_by_email[email] = BulkInviteStatus.INVITED

    invite_id_by_email = {invite.email: invite.id for invite in [*pending_invites, *new_invites]}
    return [
        BulkInviteResult(
            email=email,
            status=status_by_email.get(email, BulkInviteStatus.INVALID),
            invite_id=invite_id_by_email.get(email),
        )
        for email in is_valid_by_email
    ]
