"""Fixed-window counters in PostgreSQL, which all workers share."""

from collections.abc import AsyncIterator, Mapping
from contextlib import asynccontextmanager
from datetime import datetime, timedelta
from hashlib import sha256
from math import ceil

from sqlalchemy import case, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from homerounds.context import AppContext
from homerounds.errors import ApiError
from homerounds.throttling.limits import RateLimit
from homerounds.throttling.models import ThrottleCounter


class TooManyAttemptsError(ApiError):
    status_code = 429
    default_code = "too_many_attempts"

    def __init__(self, retry_after: timedelta) -> None:
        seconds = ceil(retry_after.total_seconds())
        minutes = ceil(seconds / 60)
        delay_text = "a minute" if minutes == 1 else f"{minutes} minutes"
        super().__init__(
            f"Too many attempts. Try again in {delay_text}.", headers={"Retry-After": str(seconds)}
        )


def build_counter_key(limit: RateLimit, subject: str) -> str:
    return sha256(f"{limit.name}:{subject}".encode()).hexdigest()


async def count_attempts(
    session: AsyncSession, *, limit: RateLimit, subject: str, now: datetime, attempt_count: int = 1
) -> None:
    """Add `attempt_count` in the transaction of `session`, and raise when it exceeds `limit`."""
    new_counter = insert(ThrottleCounter).values(
        key=build_counter_key(limit, subject),
        attempt_count=attempt_count,
        expires_at=now + limit.window,
    )
    is_current = ThrottleCounter.expires_at > now
    statement = new_counter.on_conflict_do_update(
        index_elements=[ThrottleCounter.key],
        set_={
            "attempt_count": case((is_current, ThrottleCounter.attempt_count), else_=0)
            + attempt_count,
            "expires_at": case(
                (is_current, ThrottleCounter.expires_at), else_=new_counter.excluded.expires_at
            ),
        },
    ).returning(ThrottleCounter.attempt_count, ThrottleCounter.expires_at)
    total_count, expires_at = (await session.execute(statement)).one()
    if total_count > limit.max_attempts:
        raise TooManyAttemptsError(expires_at - now)


async def throttle_attempt(context: AppContext, subjects: Mapping[RateLimit, str]) -> None:
    """Count one attempt in its own transaction, so that it survives the caller's rollback.

    Call it before the route's transaction takes a connection. A throttled attempt is not counted.
    """
    now = context.clock.get_time()
    async with context.database.begin_transaction() as session:
        for limit, subject in subjects.items():
            await count_attempts(session, limit=limit, subject=subject, now=now)


@asynccontextmanager
async def throttle_failures(
    context: AppContext, subjects: Mapping[RateLimit, str]
) -> AsyncIterator[None]:
    """Count the block as an attempt only if it raises.

    The attempt is counted first and subtracted on success, so that concurrent attempts cannot all
    pass the check before any of them has failed.
    """
    await throttle_attempt(context, subjects)
    yield
    async with context.database.begin_transaction() as session:
        for limit, subject in subjects.items():
            await session.execute(
                update(ThrottleCounter)
                .where(
                    ThrottleCounter.key == build_counter_key(limit, subject),
                    ThrottleCounter.attempt_count > 0,
                )
                .values(attempt_count=ThrottleCounter.attempt_count - 1)
            )
