"""A month of finished visits. Each start adds those that have finished since the last one."""

from collections.abc import Iterator
from datetime import date, datetime, time, timedelta
from random import Random
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.agency import TIMEZONE
from dev.demo.ids import build_demo_id
from dev.demo.patients import PATIENTS
from dev.demo.people import DANA, OWEN, PROVIDERS, Provider
from dev.demo.visits import DemoVisit, add_status_events, allocate_number, build_request
from homerounds.accounts.models import Organisation
from homerounds.clock import get_local_date
from homerounds.providers.models import ProviderType
from homerounds.visits.models import MissedReasonCode, Status, VisitRequest

HISTORY_DAY_COUNT = 31
START_HOURS = (9, 12, 15)
# No generated visit has a transition later than this after its window starts.
MAX_VISIT_SPAN = timedelta(minutes=150)
LATE_PROBABILITY = 0.07
MISSED_PROBABILITY = 0.03
OUTCOME_WEIGHTS = {Status.COMPLETED: 93, Status.CANCELLED: 4, Status.EXPIRED: 3}

VISIT_NOTES = {
    ProviderType.NURSE: "Dressing changed, healing well. Vitals within the usual range.",
    ProviderType.PHYSICAL_THERAPIST: "Walked 20 m with the frame. Exercises left with the family.",
    ProviderType.DOCTOR: "Medication reviewed, no changes. Follow up in two weeks.",
    ProviderType.OTHER: "Managing soft foods without coughing. Continue the daily exercises.",
}


def build_transitions(
    random: Random, *, created_at: datetime, window_start: datetime, duration_min: int
) -> dict[Status, datetime]:
    [outcome] = random.choices(list(OUTCOME_WEIGHTS), list(OUTCOME_WEIGHTS.values()))
    if outcome == Status.EXPIRED:
        return {Status.EXPIRED: window_start}
    if outcome == Status.CANCELLED:
        return {Status.CANCELLED: window_start - timedelta(hours=5)}
    is_late = random.random() < LATE_PROBABILITY
    arrival_delay_min = random.randint(62, 85) if is_late else random.randint(0, 35)
    checked_in_at = window_start + timedelta(minutes=arrival_delay_min)
    transitions = {
        Status.ACCEPTED: created_at + timedelta(minutes=random.randint(1, 14)),
        Status.EN_ROUTE: checked_in_at - timedelta(minutes=random.randint(12, 35)),
    }
    if random.random() < MISSED_PROBABILITY:
        return transitions | {Status.CANCELLED: checked_in_at}
    return transitions | {
        Status.CHECKED_IN: checked_in_at,
        Status.COMPLETED: checked_in_at + timedelta(minutes=duration_min + random.randint(-5, 5)),
    }


def build_past_visit(random: Random, provider: Provider, window_start: datetime) -> DemoVisit:
    created_at = window_start - timedelta(days=2, minutes=random.randint(0, 60))
    duration_min = random.choice((30, 45, 60))
    transitions = build_transitions(
        random, created_at=created_at, window_start=window_start, duration_min=duration_min
    )
    is_missed = Status.EN_ROUTE in transitions and Status.CANCELLED in transitions
    return DemoVisit(
        patient=random.choice(PATIENTS),
        provider=provider,
        skills=(random.choice(provider.verified_skills),),
        window_start=window_start,
        created_at=created_at,
        transitions=transitions,
        owner=random.choice((DANA, DANA, DANA, OWEN)),
        duration_min=duration_min,
        visit_note=VISIT_NOTES[provider.provider_type] if Status.COMPLETED in transitions else None,
        missed_reason_code=MissedReasonCode.NOT_HOME if is_missed else None,
    )


def generate_day_visits(day: date) -> Iterator[tuple[UUID, DemoVisit]]:
    """Yield the same ids and visits for `day` on every call."""
    random = Random(day.toordinal())
    weekday = day.isoweekday() % 7
    for hour in START_HOURS:
        window_start = datetime.combine(day, time(hour), TIMEZONE)
        for provider in PROVIDERS:
            if provider.active and weekday in provider.weekdays and random.random() < 0.8:
                request_id = build_demo_id(f"history/{day}/{hour}/{provider.email}")
                yield request_id, build_past_visit(random, provider, window_start)


async def add_history(session: AsyncSession, organisation: Organisation, now: datetime) -> None:
    today = get_local_date(now, TIMEZONE)
    existing_ids = set(
        await session.scalars(select(VisitRequest.id).where(VisitRequest.org_id == organisation.id))
    )
    new_visits = {
        request_id: visit
        for days_ago in reversed(range(HISTORY_DAY_COUNT))
        for request_id, visit in generate_day_visits(today - timedelta(days=days_ago))
        if request_id not in existing_ids and visit.window_start + MAX_VISIT_SPAN <= now
    }
    session.add_all(
        build_request(visit, request_id=request_id, number=allocate_number(organisation))
        for request_id, visit in new_visits.items()
    )
    await session.flush()
    for request_id, visit in new_visits.items():
        add_status_events(session, visit, request_id)
