"""E-mail is queued in the transaction that causes it, and sent by a job with retries."""

import logging
from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from homerounds.context import AppContext
from homerounds.mail.mailer import MailDeliveryError
from homerounds.mail.models import OutboxEmail

logger = logging.getLogger(__name__)

RETRY_DELAY_STEP = timedelta(seconds=10)
MAX_RETRY_DELAY = timedelta(minutes=10)
MAX_EMAIL_AGE = timedelta(days=7)


def enqueue_email(
    session: AsyncSession, *, recipient: str, subject: str, body: str, now: datetime
) -> None:
    session.add(
        OutboxEmail(
            recipient=recipient, subject=subject, body=body, next_attempt_at=now, created_at=now
        )
    )


async def send_queued_emails(context: AppContext) -> None:
    now = context.clock.get_time()
    next_due_email = (
        select(OutboxEmail)
        .where(OutboxEmail.next_attempt_at <= now)
        .order_by(OutboxEmail.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    while True:
        # One transaction an e-mail, so that a crash repeats at most one.
        async with context.database.begin_transaction() as session:
            email = await session.scalar(next_due_email)
            if email is None:
                return
            try:
                await context.mailer.send_email(
                    recipient=email.recipient, subject=email.subject, body=email.body
                )
            except MailDeliveryError as error:
                await record_failed_attempt(session, email=email, cause=str(error), now=now)
            except Exception as error:
                # If it propagated, this e-mail would stay first in the queue and block the rest.
                cause = type(error).__name__
                await record_failed_attempt(session, email=email, cause=cause, now=now)
            else:
                await session.delete(email)


async def record_failed_attempt(
    session: AsyncSession, *, email: OutboxEmail, cause: str, now: datetime
) -> None:
    email.attempt_count += 1
    logger.warning("E-mail %s failed on attempt %d: %s", email.id, email.attempt_count, cause)
    if now - email.created_at >= MAX_EMAIL_AGE:
        await session.delete(email)
    else:
        email.next_attempt_at = now + min(
            RETRY_DELAY_STEP * email.attempt_count**2, MAX_RETRY_DELAY
        )
