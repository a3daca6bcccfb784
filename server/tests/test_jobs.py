import asyncio
from dataclasses import replace

from sqlalchemy import select

from dev.databases import replace_database_name
from homerounds import jobs
from homerounds.database import Database
from homerounds.jobs import INTERVAL_SECONDS_BY_JOB, JobRunner, run_scheduler
from homerounds.notifications.models import Notification
from homerounds.visits.models import StatusEvent


async def run_all_jobs(runner):
    for job in INTERVAL_SECONDS_BY_JOB:
        await runner.run_job(job)


async def test_two_workers_expire_a_request_with_one_event_and_one_notification(
    context, clock, factory, manager
):
    request = await factory.create_visit_request(manager)
    clock.set_time(request.window_start)

    await asyncio.gather(run_all_jobs(JobRunner(context)), run_all_jobs(JobRunner(context)))

    assert await factory.select_rows(select(StatusEvent.to_status)) == ["expired"]
    assert await factory.select_rows(select(Notification.kind)) == ["request_expired"]


async def test_database_outage_logs_one_line(caplog, context, database_url):
    database = Database(replace_database_name(database_url, "homerounds_absent"))

    await run_all_jobs(JobRunner(replace(context, database=database)))

    assert [(record.message, record.exc_info) for record in caplog.records] == [
        ("Database unavailable, jobs will retry: OperationalError", None)
    ]


async def test_shutdown_lets_a_running_job_finish(monkeypatch, caplog, context):
    started, released = asyncio.Event(), asyncio.Event()
    finished_runs = []

    async def run_blocked_job(_context):
        started.set()
        await released.wait()
        await asyncio.sleep(0.01)
        finished_runs.append(True)

    monkeypatch.setattr(jobs, "INTERVAL_SECONDS_BY_JOB", {run_blocked_job: 0.05})

    async with run_scheduler(context):
        await started.wait()
        released.set()

    assert (finished_runs, caplog.records) == ([True], [])


async def test_shutdown_cancels_a_job_that_exceeds_the_timeout(monkeypatch, context):
    async def run_endless_job(_context):
        await asyncio.Event().wait()

    monkeypatch.setattr(jobs, "SHUTDOWN_TIMEOUT_SECONDS", 0)
    runner = JobRunner(context)
    await runner.start_job(run_endless_job)

    await runner.stop_jobs()

    assert runner.task_by_job[run_endless_job].cancelled()
