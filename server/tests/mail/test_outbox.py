import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select

from homerounds.mail.models import OutboxEmail
from homerounds.mail.outbox import enqueue_email, send_queued_emails


@pytest.fixture(autouse=True)
async def queued_email(context, clock):
    async with context.database.begin_transaction() as session:
        enqueue_email(
            session,
            recipient="sam@lakeside.example",
            subject="Hi",
            body="Hello",
            now=clock.get_time(),
        )


async def test_concurrent_workers_send_an_email_once(context, mailer):
    await asyncio.gather(send_queued_emails(context), send_queued_emails(context))

    assert [email.recipient for email in mailer.sent_emails] == ["sam@lakeside.example"]


async def test_sent_email_leaves_the_outbox(context, factory):
    await send_queued_emails(context)

    assert await factory.select_rows(select(OutboxEmail)) == []


async def test_failed_email_is_sent_after_the_retry_delay(context, mailer, clock):
    mailer.is_available = False
    await send_queued_emails(context)
    mailer.is_available = True
    clock.advance_time(timedelta(seconds=10))

    await send_queued_emails(context)

    assert len(mailer.sent_emails) == 1
