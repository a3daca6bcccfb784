"""Who may see a request, and the row locks that writes take."""

from enum import Enum, auto
from typing import Protocol
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from homerounds.accounts.models import Organisation, Role
from homerounds.accounts.sessions import Caller
from homerounds.errors import ForbiddenError, NotFoundError
from homerounds.visits.models import Status, VisitRequest


class Party(Enum):
    """How an actor relates to a request."""

    OWNER = auto()
    ADMIN = auto()
    ASSIGNEE = auto()
    PROVIDER = auto()
    SYSTEM = auto()


class RequestState(Protocol):
    @property
    def status(self) -> Status: ...
    @property
    def owner_id(self) -> UUID: ...
    @property
    def assigned_provider_id(self) -> UUID | None: ...


class RequestNotFoundError(NotFoundError):
    def __init__(self) -> None:
        super().__init__("This request isn't available.")


class NotOwnerError(ForbiddenError):
    def __init__(self) -> None:
        super().__init__("Take this request over before you change it.", code="not_owner")


def get_parties(request: RequestState, actor: Caller | None) -> set[Party]:
    if actor is None:
        return {Party.SYSTEM}
    is_party = {
        Party.OWNER: request.owner_id == actor.id,
        Party.ADMIN: actor.is_admin,
        # A cancelled request keeps its provider for reports, but the provider loses access.
        Party.ASSIGNEE: request.assigned_provider_id == actor.id
        and request.status is not Status.CANCELLED,
        Party.PROVIDER: actor.role is Role.PROVIDER,
    }
    return {party for party, applies in is_party.items() if applies}


def check_visible(request: RequestState, caller: Caller | None) -> None:
    if get_parties(request, caller) <= {Party.PROVIDER}:
        raise RequestNotFoundError


def check_owner(request: RequestState, caller: Caller) -> None:
    check_visible(request, caller)
    if request.owner_id != caller.id:
        raise NotOwnerError


async def lock_organisation(session: AsyncSession, *, caller: Caller) -> Organisation:
    """Serialise with numbering, skill changes and deactivation. Take it before any other lock."""
    return await session.get_one(Organisation, caller.org_id, with_for_update={"key_share": True})


async def lock_requests(
    session: AsyncSession, *conditions: ColumnElement[bool]
) -> list[VisitRequest]:
    """Lock the requests in id order, which avoids deadlocks, and return them by window."""
    requests = await session.scalars(
        select(VisitRequest)
        .where(*conditions)
        .order_by(VisitRequest.id)
        .with_for_update(key_share=True)
    )
    return sorted(requests, key=lambda request: request.window_start)


async def lock_request(session: AsyncSession, *, caller: Caller, request_id: UUID) -> VisitRequest:
    """Lock a request of the caller's organisation. It does not check that they may see it."""
    requests = await lock_requests(
        session, VisitRequest.org_id == caller.org_id, VisitRequest.id == request_id
    )
    if not requests:
        raise RequestNotFoundError
    return requests[0]


async def lock_series(
    session: AsyncSession, *, caller: Caller, request_id: UUID
) -> list[VisitRequest]:
    """Lock every request of the series that `request_id` belongs to."""
    series_id = await session.scalar(
        select(VisitRequest.series_id).where(
            VisitRequest.org_id == caller.org_id, VisitRequest.id == request_id
        )
    )
    if series_id is None:
        raise RequestNotFoundError
    return await lock_requests(session, VisitRequest.series_id == series_id)
