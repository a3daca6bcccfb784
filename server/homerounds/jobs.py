"""Timer jobs. Every worker runs them, so each claims its rows with SKIP LOCKED."""

import asyncio
import logging
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager, suppress

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy import exc as database_errors

from homerounds.accounts.cleanup import delete_expired_credentials
from homerounds.context import AppContext
from homerounds.mail.outbox import send_queued_emails
from homerounds.notifications.alerts import send_due_alerts
from homerounds.notifications.emails import email_unread_notifications
from homerounds.visits.expiry import expire_open_requests

logger = logging.getLogger(__name__)

Job = Callable[[AppContext], Awaitable[None]]

# In dependency order: each job may create work for the later ones.
INTERVAL_SECONDS_BY_JOB: dict[Job, int] = {
    expire_open_requests: 5,
    send_due_alerts: 10,
    email_unread_notifications: 10,
    send_queued_emails: 2,
    delete_expired_credentials: 600,
}
SHUTDOWN_TIMEOUT_SECONDS = 5


class JobRunner:
    """Owns the jobs' tasks, because APScheduler's own executor cancels them at shutdown."""

    def __init__(self, context: AppContext) -> None:
        self.context = context
        self.task_by_job: dict[Job, asyncio.Task[None]] = {}
        self.is_outage_logged = False

    async def start_job(self, job: Job) -> None:
        """Start `job`, unless its previous run is unfinished."""
        if job not in self.task_by_job or self.task_by_job[job].done():
            self.task_by_job[job] = asyncio.create_task(self.run_job(job))

    async def run_job(self, job: Job) -> None:
        try:
            await job(self.context)
        except (database_errors.OperationalError, database_errors.TimeoutError) as error:
            if not self.is_outage_logged:
                logger.error("Database unavailable, jobs will retry: %s", type(error).__name__)
            self.is_outage_logged = True
        except Exception:
            logger.exception("Job %s failed", job.__name__)
        else:
            self.is_outage_logged = False

    async def stop_jobs(self) -> None:
        """Wait for running jobs, and cancel those that exceed SHUTDOWN_TIMEOUT_SECONDS."""
        with suppress(TimeoutError):
            async with asyncio.timeout(SHUTDOWN_TIMEOUT_SECONDS):
                await asyncio.gather(*self.task_by_job.values(), return_exceptions=True)


@asynccontextmanager
async def run_scheduler(context: AppContext) -> AsyncIterator[None]:
    runner = JobRunner(context)
    scheduler = AsyncIOScheduler(job_defaults={"misfire_grace_time": None})
    for job, interval_seconds in INTERVAL_SECONDS_BY_JOB.items():
        scheduler.add_job(runner.start_job, "interval", seconds=interval_seconds, args=[job])
    scheduler.start()
    try:
        yield
    finally:
        scheduler.pause()
        # Lets a `start_job` call that is already scheduled run, so that `stop_jobs` sees its task.
        await asyncio.sleep(0)
        scheduler.shutdown()
        await runner.stop_jobs()
