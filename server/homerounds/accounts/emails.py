"""The text of account e-mails."""

from datetime import datetime, timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from homerounds.accounts.link_tokens import LinkPath, build_link
from homerounds.accounts.models import Invite
from homerounds.mail.outbox import enqueue_email
from homerounds.settings import Settings

INVITE_BODY = """\
{inviter_name} has invited you to join {organisation_name} on HomeRounds.

Open this link on your phone:
{link}

Or open HomeRounds, tap "I have an invite" and paste this code:
{token}

The invite works once, for {day_count} days. If you weren't expecting it, ignore this e-mail.
"""

PASSWORD_RESET_BODY = """\
Open this link on your phone to choose a new HomeRounds password:
{link}

Or paste this code into the app:
{token}

It works once, for {minute_count} minutes. If you didn't ask for it, ignore this e-mail and your
password stays the same.
"""

PASSWORD_CHANGED_BODY = """\
Your HomeRounds password was changed, and your other devices were signed out.

If this wasn't you, open HomeRounds, tap "Forgot password?" and tell your admin.
"""


def enqueue_invite_email(
    session: AsyncSession,
    *,
    invite: Invite,
    token: str,
    inviter_name: str,
    organisation_name: str,
    settings: Settings,
    now: datetime,
) -> None:
    body = INVITE_BODY.format(
        inviter_name=inviter_name,
        organisation_name=organisation_name,
        link=build_link(settings, LinkPath.INVITE, token),
        token=token,
        day_count=(invite.expires_at - now).days,
    )
    subject = f"Join {organisation_name} on HomeRounds"
    enqueue_email(session, recipient=invite.email, subject=subject, body=body, now=now)


def enqueue_password_reset_email(
    session: AsyncSession,
    *,
    email: str,
    token: str,
    lifetime: timedelta,
    settings: Settings,
    now: datetime,
) -> None:
    body = PASSWORD_RESET_BODY.format(
        link=build_link(settings, LinkPath.RESET_PASSWORD, token),
        token=token,
        minute_count=lifetime // timedelta(minutes=1),
    )
    subject = "Reset your HomeRounds password"
    enqueue_email(session, recipient=email, subject=subject, body=body, now=now)


def enqueue_password_changed_email(session: AsyncSession, *, email: str, now: datetime) -> None:
    subject = "Your HomeRounds password was changed"
    enqueue_email(session, recipient=email, subject=subject, body=PASSWORD_CHANGED_BODY, now=now)
