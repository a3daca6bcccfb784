"""Writes the access log. An entry commits before the response that it describes is sent."""

from collections.abc import Iterable
from datetime import datetime
from hashlib import sha256
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import ColumnElement, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from homerounds.accounts.models import User
from homerounds.accounts.sessions import Caller
from homerounds.audit.models import AccessAction, AccessLogEntry
from homerounds.visits.models import VisitRequest

DEDUPLICATION_INTERVAL_SECONDS = 3600

INSERT_STATEMENT = (
    insert(AccessLogEntry)
    .on_conflict_do_nothing(index_elements=[AccessLogEntry.deduplication_key])
    .execution_options(dml_strategy="raw")
)


async def log_action(
    session: AsyncSession,
    *,
    actor: Caller | User,
    action: AccessAction,
    now: datetime,
    request_numbers: Iterable[int] = (),
    subject_id: UUID | None = None,
    detail: str | None = None,
    deduplication_key: bytes | None = None,
) -> None:
    """`detail` is shown to admins as it is, and must hold no patient data."""
    await session.execute(
        INSERT_STATEMENT,
        {
            "org_id": actor.org_id,
            "actor_id": actor.id,
            "action": action,
            "at": now,
            "request_numbers": sorted(request_numbers),
            "subject_id": subject_id,
            "detail": detail,
            "deduplication_key": deduplication_key,
        },
    )


async def log_bulk_action(
    session: AsyncSession,
    *,
    actor: Caller,
    action: AccessAction,
    requests_filter: ColumnElement[bool],
    now: datetime,
) -> None:
    """Log every request that `requests_filter` matches, without loading their numbers."""
    numbers = select(VisitRequest.number).where(requests_filter).order_by(VisitRequest.number)
    await session.execute(
        INSERT_STATEMENT.values(
            org_id=actor.org_id,
            actor_id=actor.id,
            action=action,
            at=now,
            request_numbers=func.array(numbers.scalar_subquery()),
        )
    )


async def log_view(
    session: AsyncSession,
    *,
    actor: Caller,
    action: AccessAction,
    request_numbers: Iterable[int],
    now: datetime,
) -> None:
    """Log that patient data was served. Repeats within one UTC hour add no entry."""
    distinct_numbers = sorted(set(request_numbers))
    if not distinct_numbers:
        return
    interval_index = int(now.timestamp()) // DEDUPLICATION_INTERVAL_SECONDS
    key = sha256(to_json((actor.id, action, distinct_numbers, interval_index))).digest()
    await log_action(
        session,
        actor=actor,
        action=action,
        now=now,
        request_numbers=distinct_numbers,
        deduplication_key=key,
    )
