"""Creates and edits requests."""

from datetime import UTC, datetime
from hashlib import sha256
from itertools import chain
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from homerounds.accounts.models import Organisation, User
from homerounds.accounts.sessions import AccountDisabledError, Caller
from homerounds.errors import ConflictError, InvalidFieldError
from homerounds.phones import normalise_phone
from homerounds.places.service import find_neighbourhood
from homerounds.providers.service import resolve_skills
from homerounds.visits.access import check_owner, lock_organisation, lock_request
from homerounds.visits.broadcasts import find_matches, offer_requests, publish_changes
from homerounds.visits.inputs import RequestEditInput, RequestInput, SeriesInput
from homerounds.visits.models import Status, VisitRequest
from homerounds.visits.schemas import VisitWindow
from homerounds.visits.transitions import record_change
from homerounds.visits.windows import build_series_windows, check_lead_time, check_window_length

# What the requests of a series have in common.
SHARED_FIELDS = set(RequestInput.model_fields) - {"draft_id", *VisitWindow.model_fields}


class StaleVersionError(ConflictError):
    def __init__(self) -> None:
        super().__init__(
            "This request has just changed. Check it and try again.", code="stale_version"
        )


def normalise_input(body: RequestInput | RequestEditInput, organisation: Organisation) -> None:
    """Rewrite `body` in its stored form, so that equal values compare equal."""
    if body.patient_phone is not None:
        body.patient_phone = normalise_phone(
            body.patient_phone, region=organisation.phone_region, field="patientPhone"
        )
    if body.required_skills is not None:
        body.required_skills = resolve_skills(
            body.required_skills, organisation_skills=organisation.skills, field="requiredSkills"
        )
    if body.window_start is not None:
        body.window_start = body.window_start.astimezone(UTC)
    if body.window_end is not None:
        body.window_end = body.window_end.astimezone(UTC)


def calculate_digest(body: RequestInput) -> str:
    return sha256(body.model_dump_json().encode()).hexdigest()


async def find_submitted_draft(
    session: AsyncSession, *, body: RequestInput, caller: Caller
) -> VisitRequest | None:
    if body.draft_id is None:
        return None
    request = await session.scalar(
        select(VisitRequest).where(
            VisitRequest.created_by == caller.id, VisitRequest.draft_id == body.draft_id
        )
    )
    if request is not None and request.draft_digest != calculate_digest(body):
        raise ConflictError(
            f"This was already saved as request #{request.number}, before your latest changes.",
            code="draft_already_submitted",
            request_id=request.id,
        )
    return request


def build_windows(body: RequestInput, *, caller: Caller, now: datetime) -> list[VisitWindow]:
    check_window_length(body.window_start, body.window_end)
    windows = [VisitWindow.model_validate(body)]
    if isinstance(body, SeriesInput):
        windows = build_series_windows(
            windows[0], weekdays=body.weekdays, week_count=body.week_count, timezone=caller.timezone
        )
    check_lead_time(windows[0].window_start, now)
    return windows


async def create_requests(
    session: AsyncSession, *, body: RequestInput, caller: Caller, now: datetime
) -> VisitRequest:
    """Create and offer one request, or a series for a SeriesInput, and return the first."""
    # Before the lock, which all of the organisation's creates queue for.
    neighbourhood = await find_neighbourhood(session, lat=body.lat, lng=body.lng)
    organisation = await lock_organisation(session, caller=caller)
    # A deactivation that held the lock has already handed over the caller's requests.
    if not await session.scalar(select(User.active).where(User.id == caller.id)):
        raise AccountDisabledError
    normalise_input(body, organisation)
    if submitted_request := await find_submitted_draft(session, body=body, caller=caller):
        return submitted_request

    windows = build_windows(body, caller=caller, now=now)
    series_id = uuid4() if len(windows) > 1 else None
    requests = [
        VisitRequest(
            **body.model_dump(include=SHARED_FIELDS),
            **window.model_dump(),
            org_id=caller.org_id,
            number=number,
            created_by=caller.id,
            owner_id=caller.id,
            series_id=series_id,
            neighbourhood=neighbourhood,
            created_at=now,
            updated_at=now,
        )
        for number, window in enumerate(windows, start=organisation.last_request_number + 1)
    ]
    requests[0].draft_id = body.draft_id
    requests[0].draft_digest = calculate_digest(body)
    organisation.last_request_number = requests[-1].number
    session.add_all(requests)

    matches = await find_matches(session, requests)
    await offer_requests(session, matches=matches, now=now)
    await publish_changes(session, requests=requests, other_ids=chain(*matches.values()))
    return requests[0]


def get_changes(request: VisitRequest, body: RequestEditInput) -> dict[str, object]:
    values = body.model_dump(exclude={"version"}, exclude_none=True)
    changes = {name: value for name, value in values.items() if value != getattr(request, name)}
    if "address" in changes and (body.lat is None or body.lng is None):
        raise InvalidFieldError("address", "Choose the address from the suggestions.")
    return changes


async def edit_request(
    session: AsyncSession,
    *,
    request_id: UUID,
    body: RequestEditInput,
    caller: Caller,
    now: datetime,
) -> None:
    organisation = await lock_organisation(session, caller=caller)
    request = await lock_request(session, caller=caller, request_id=request_id)
    check_owner(request, caller)
    if request.status is not Status.OPEN:
        raise ConflictError("Only an open request can be edited.", code="wrong_status")
    normalise_input(body, organisation)
    changes = get_changes(request, body)
    if not changes:
        return
    if body.version != request.version:
        raise StaleVersionError

    previous_ids = (await find_matches(session, [request]))[request]
    for name, value in changes.items():
        setattr(request, name, value)
    check_window_length(request.window_start, request.window_end)
    if "window_start" in changes:
        check_lead_time(request.window_start, now)
        # The new window can become unfilled in its turn.
        request.sent_alerts = []
    record_change(request, now)
    if changes.keys() & {"lat", "lng"}:
        request.neighbourhood = await find_neighbourhood(session, lat=request.lat, lng=request.lng)

    matches = await find_matches(session, [request])
    if request.window_start > now:
        notified_ids = previous_ids if request.offered_count else set()
        await offer_requests(session, matches=matches, now=now, notified_ids=notified_ids)
    await publish_changes(session, requests=[request], other_ids=previous_ids | matches[request])
