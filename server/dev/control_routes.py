"""Routes that only the end-to-end server has."""

from datetime import UTC

from fastapi import APIRouter
from pydantic import AwareDatetime, BaseModel
from sqlalchemy import select

from dev.clock import SettableClock
from dev.demo.seed import seed_demo
from dev.mail_sink import Mail
from homerounds.context import AppContext
from homerounds.jobs import INTERVAL_SECONDS_BY_JOB
from homerounds.mail.models import OutboxEmail
from homerounds.mail.outbox import send_queued_emails


class TimeInput(BaseModel):
    time: AwareDatetime


async def run_jobs(context: AppContext) -> None:
    for job in INTERVAL_SECONDS_BY_JOB:
        await job(context)


def create_control_router(
    *, context: AppContext, clock: SettableClock, mailbox: list[Mail]
) -> APIRouter:
    router = APIRouter(prefix="/test-control")

    @router.put("/time")
    async def set_time(body: TimeInput) -> None:
        clock.set_time(body.time.astimezone(UTC))

    @router.post("/jobs")
    async def run_jobs_now() -> None:
        await run_jobs(context)

    @router.post("/demo")
    async def create_demo() -> None:
        await seed_demo(context)

    @router.get("/mail")
    async def list_mail() -> list[Mail]:
        await send_queued_emails(context)
        async with context.database.begin_transaction() as session:
            # Waits for any e-mail that the timer job has claimed and is still sending.
            await session.execute(select(OutboxEmail.id).with_for_update())
        return mailbox

    return router
