import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import update

from homerounds.accounts.models import User
from homerounds.mail.outbox import send_queued_emails
from homerounds.notifications.emails import email_unread_notifications
from homerounds.notifications.models import NotificationKind as Kind
from homerounds.visits.models import Status, Urgency, VisitRequest
from tests.notifications.helpers import list_notifications, send_notification


async def run_email_jobs(context, **elapsed_time):
    context.clock.advance_time(timedelta(**elapsed_time))
    await email_unread_notifications(context)
    await send_queued_emails(context)


@pytest.mark.parametrize(
    ("kind", "urgency", "delay_minutes"),
    [
        (Kind.REQUEST_OFFERED, Urgency.ROUTINE, 15),
        (Kind.REQUEST_OFFERED, Urgency.URGENT, 2),
        (Kind.RECORD_REQUESTED, Urgency.URGENT, 15),
        (Kind.REQUEST_CANCELLED, Urgency.ROUTINE, 2),
        (Kind.PROVIDER_WITHDREW, Urgency.ROUTINE, 2),
        (Kind.REQUEST_LATE, Urgency.ROUTINE, 2),
    ],
)
async def test_email_is_sent_when_its_delay_ends(
    context, factory, mailer, manager, nurse, kind, urgency, delay_minutes
):
    request = await factory.create_visit_request(manager, urgency=urgency)
    await send_notification(context, [nurse], request, kind)
    await run_email_jobs(context, minutes=delay_minutes, seconds=-1)
    early_count = len(mailer.sent_emails)

    await run_email_jobs(context, seconds=1)

    assert (early_count, len(mailer.sent_emails)) == (0, 1)


async def test_one_email_covers_a_users_unread_notifications(context, mailer, nurse, visit):
    await send_notification(context, [nurse], visit)
    await send_notification(context, [nurse], visit, Kind.REQUEST_CANCELLED)

    await run_email_jobs(context, minutes=2)

    [email] = mailer.sent_emails
    assert email.subject == "HomeRounds: Visit cancelled, and 1 more"
    assert all(item["body"] in email.body for item in await list_notifications(nurse))


async def test_concurrent_workers_email_each_user_once(context, mailer, manager, nurse, visit):
    await send_notification(context, [manager, nurse], visit)

    await asyncio.gather(run_email_jobs(context, minutes=15), run_email_jobs(context))

    recipients = [email.recipient for email in mailer.sent_emails]
    assert sorted(recipients) == sorted([manager.email, nurse.email])


async def test_read_notification_is_not_emailed(context, mailer, nurse, visit):
    await send_notification(context, [nurse], visit)
    await nurse.client.post("/notifications/read-all")

    await run_email_jobs(context, minutes=15)

    assert mailer.sent_emails == []


@pytest.mark.parametrize("values", [{"email_enabled": False}, {"active": False}])
async def test_opted_out_or_deactivated_user_is_not_emailed(
    context, factory, mailer, nurse, visit, values
):
    await send_notification(context, [nurse], visit)
    await factory.execute_statement(update(User).filter_by(id=nurse.id).values(values))

    await run_email_jobs(context, minutes=15)

    assert mailer.sent_emails == []


async def test_offer_that_is_no_longer_open_is_not_emailed(context, factory, mailer, nurse, visit):
    await send_notification(context, [nurse], visit)
    await factory.execute_statement(update(VisitRequest).values(status=Status.CANCELLED))

    await run_email_jobs(context, minutes=15)

    assert mailer.sent_emails == []
