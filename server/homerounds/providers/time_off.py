from collections import defaultdict
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from homerounds.accounts.models import Organisation
from homerounds.errors import ConflictError, InvalidFieldError, NotFoundError
from homerounds.live.events import EventType, publish_event
from homerounds.matching.criteria import STORED_VISIT, build_time_off_collision
from homerounds.providers.models import TimeOff
from homerounds.providers.schemas import CollidingVisit, TimeOffInput, TimeOffOutput
from homerounds.providers.service import ProfileMissingError, lock_profile
from homerounds.visits.models import ACTIVE_STATUSES, VisitRequest, has_status

MAX_UPCOMING_PERIOD_COUNT = 50
MAX_YEARS_AHEAD = 2


async def list_time_off(
    session: AsyncSession, *, user_id: UUID, today: date
) -> list[TimeOffOutput]:
    """Return the periods that have not ended, earliest first."""
    is_upcoming = (TimeOff.user_id == user_id) & (TimeOff.end_date >= today)
    periods = await session.scalars(
        select(TimeOff).where(is_upcoming).order_by(TimeOff.start_date, TimeOff.end_date)
    )
    collisions = await session.execute(
        select(TimeOff.id, VisitRequest)
        .join(VisitRequest, VisitRequest.assigned_provider_id == TimeOff.user_id)
        .join(Organisation, Organisation.id == VisitRequest.org_id)
        .where(is_upcoming, has_status(*ACTIVE_STATUSES), build_time_off_collision(STORED_VISIT))
        .order_by(VisitRequest.window_start)
    )
    visits_by_period_id = defaultdict(list)
    for period_id, visit in collisions:
        visits_by_period_id[period_id].append(CollidingVisit.model_validate(visit))
    return [
        TimeOffOutput(
            id=period.id,
            start_date=period.start_date,
            end_date=period.end_date,
            colliding_visits=visits_by_period_id[period.id],
        )
        for period in periods
    ]


def check_dates(body: TimeOffInput, *, today: date) -> None:
    if body.end_date < body.start_date:
        raise InvalidFieldError("endDate", "The last day can't be before the first day.")
    if body.end_date < today:
        raise InvalidFieldError("endDate", "The last day has already passed.")
    max_distance = timedelta(days=366 * MAX_YEARS_AHEAD)
    for field, day in (("startDate", body.start_date), ("endDate", body.end_date)):
        if abs(day - today) > max_distance:
            raise InvalidFieldError(field, f"Choose a day within {MAX_YEARS_AHEAD} years of today.")


async def add_time_off(
    session: AsyncSession, *, user_id: UUID, body: TimeOffInput, today: date
) -> TimeOffOutput:
    """Add a period, or return the one that has the same dates. Accepted visits stay assigned."""
    check_dates(body, today=today)
    if await lock_profile(session, user_id=user_id) is None:
        raise ProfileMissingError
    periods = await list_time_off(session, user_id=user_id, today=today)
    if not any(has_same_dates(period, body) for period in periods):
        if len(periods) >= MAX_UPCOMING_PERIOD_COUNT:
            raise ConflictError(
                f"You can plan up to {MAX_UPCOMING_PERIOD_COUNT} periods off. Remove one first.",
                code="time_off_limit",
            )
        session.add(TimeOff(user_id=user_id, start_date=body.start_date, end_date=body.end_date))
        await session.flush()
        await publish_event(session, user_ids=[user_id], event_type=EventType.ACCOUNT_CHANGED)
        periods = await list_time_off(session, user_id=user_id, today=today)
    return next(period for period in periods if has_same_dates(period, body))


def has_same_dates(period: TimeOffOutput, body: TimeOffInput) -> bool:
    return (period.start_date, period.end_date) == (body.start_date, body.end_date)


async def delete_time_off(session: AsyncSession, *, user_id: UUID, time_off_id: UUID) -> None:
    deleted_id = await session.scalar(
        delete(TimeOff)
        .where(TimeOff.id == time_off_id, TimeOff.user_id == user_id)
        .returning(TimeOff.id)
    )
    if deleted_id is None:
        raise NotFoundError("This time off has already been removed.")
    await publish_event(session, user_ids=[user_id], event_type=EventType.ACCOUNT_CHANGED)
