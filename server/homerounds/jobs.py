"""Timer jobs. Every worker runs them, so each claims its rows with SKIP LOCKED."""

from collections.abc import Awaitable, Callable

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from homerounds.context import AppContext
from homerounds.mail.outbox import send_queued_emails

INTERVAL_SECONDS_BY_JOB: dict[Callable[[AppContext], Awaitable[None]], int] = {
    send_queued_emails: 2,
}


def create_scheduler(context: AppContext) -> AsyncIOScheduler:
    scheduler = AsyncIOScheduler(job_defaults={"misfire_grace_time": None})
    for job, interval_seconds in INTERVAL_SECONDS_BY_JOB.items():
        scheduler.add_job(job, "interval", seconds=interval_seconds, args=[context])
    return scheduler
