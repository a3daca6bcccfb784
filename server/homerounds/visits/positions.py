"""The positions that a provider's phone reports: one for each step, in a call that follows it.

A step therefore never waits for a location fix.
"""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from homerounds.accounts.models import Organisation
from homerounds.accounts.sessions import Caller
from homerounds.clock import get_day_start, get_local_date
from homerounds.errors import ConflictError
from homerounds.matching.travel import Coordinates, calculate_distance_km, estimate_travel_minutes
from homerounds.places.models import GeocodePrecision
from homerounds.providers.models import ProviderProfile
from homerounds.visits.access import check_visible, lock_request
from homerounds.visits.broadcasts import publish_changes
from homerounds.visits.inputs import PositionInput, PositionReportInput
from homerounds.visits.models import Action, LocationVerdict, StatusEvent, VisitRequest
from homerounds.visits.transitions import find_last_event
from homerounds.visits.windows import MAX_WINDOW_LENGTH

# A later position would not show where the step was taken.
POSITION_REPORT_TIMEOUT = timedelta(minutes=2)
METRES_PER_KM = 1000


async def find_default_origin(
    session: AsyncSession, *, caller: Caller, now: datetime
) -> Coordinates:
    """Return where the provider last checked in today, else their base."""
    day_start = get_day_start(get_local_date(now, caller.timezone), caller.timezone)
    previous_visit = await session.scalar(
        select(VisitRequest)
        .where(
            VisitRequest.assigned_provider_id == caller.id,
            # Bounds the index scan.
            VisitRequest.window_start >= day_start - MAX_WINDOW_LENGTH,
            VisitRequest.checked_in_at >= day_start,
        )
        .order_by(VisitRequest.checked_in_at.desc())
        .limit(1)
    )
    if previous_visit is not None:
        return previous_visit.lat, previous_visit.lng
    profile = await session.get_one(ProviderProfile, caller.id)
    return profile.base_lat, profile.base_lng


def record_expected_arrival(request: VisitRequest, event: StatusEvent, origin: Coordinates) -> None:
    distance_km = calculate_distance_km(origin, (request.lat, request.lng))
    expected_arrival_at = event.at + timedelta(minutes=estimate_travel_minutes(distance_km))
    request.expected_arrival_at = event.expected_arrival_at = expected_arrival_at


def classify_location(
    *, distance_m: int, accuracy_m: int, radius_m: int, precision: GeocodePrecision
) -> LocationVerdict:
    """A position is away only when its whole circle of uncertainty lies outside the radius."""
    if precision is not GeocodePrecision.ADDRESS:
        return LocationVerdict.INCONCLUSIVE
    if distance_m - accuracy_m > radius_m:
        return LocationVerdict.AWAY
    if distance_m <= radius_m and accuracy_m <= radius_m:
        return LocationVerdict.AT_ADDRESS
    return LocationVerdict.INCONCLUSIVE


def record_location(
    request: VisitRequest, event: StatusEvent, *, position: PositionInput, radius_m: int
) -> None:
    distance_km = calculate_distance_km((position.lat, position.lng), (request.lat, request.lng))
    event.lat, event.lng = position.lat, position.lng
    event.distance_m = round(distance_km * METRES_PER_KM)
    event.accuracy_m = round(position.accuracy_m)
    event.location_verdict = classify_location(
        distance_m=event.distance_m,
        accuracy_m=event.accuracy_m,
        radius_m=radius_m,
        precision=request.geocode_precision,
    )


async def report_position(
    session: AsyncSession,
    *,
    request_id: UUID,
    body: PositionReportInput,
    caller: Caller,
    now: datetime,
) -> None:
    """Attach a position to the caller's latest `body.action`. Only the first report counts."""
    request = await lock_request(session, caller=caller, request_id=request_id)
    check_visible(request, caller)
    event = await find_last_event(
        session, request, StatusEvent.actor_id == caller.id, StatusEvent.action == body.action
    )
    if event is not None and event.position_reported_at is not None:
        return
    # With no `en_route_at`, the event precedes a release and a second acceptance.
    if event is None or request.en_route_at is None or now - event.at > POSITION_REPORT_TIMEOUT:
        raise ConflictError(
            "A location can only be shared right after the step it belongs to.",
            code="position_not_expected",
        )
    event.position_reported_at = now
    if body.action is Action.START_TRAVEL:
        record_expected_arrival(request, event, (body.lat, body.lng))
    else:
        organisation = await session.get_one(Organisation, caller.org_id)
        record_location(request, event, position=body, radius_m=organisation.check_in_radius_m)
    await publish_changes(session, requests=[request])
