import asyncio
from dataclasses import replace
from datetime import timedelta

import pytest
from pydantic import AnyUrl
from sqlalchemy import select

from homerounds.mail.mailer import SmtpMailer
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


async def test_unsendable_email_does_not_block_the_queue(context, clock, start_smtp_server):
    server = await start_smtp_server()
    smtp_url = AnyUrl(f"smtp://127.0.0.1:{server.port}")
    mailer = SmtpMailer(context.settings.model_copy(update={"smtp_url": smtp_url}))
    async with context.database.begin_transaction() as session:
        enqueue_email(
            session,
            recipient="line\nbreak@lakeside.example",
            subject="Hi",
            body="Hello",
            now=clock.get_time() - timedelta(minutes=1),
        )

    await send_queued_emails(replace(context, mailer=mailer))

    assert [message["To"] for message in server.messages] == ["sam@lakeside.example"]


async def test_email_is_dropped_when_it_still_fails_after_a_week(context, factory, mailer, clock):
    mailer.is_available = False
    clock.advance_time(timedelta(days=7))

    await send_queued_emails(context)

    assert await factory.select_rows(select(OutboxEmail)) == []
