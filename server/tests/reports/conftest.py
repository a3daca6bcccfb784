from datetime import datetime, timedelta

import pytest

from homerounds.visits.models import Status
from tests.factories import NEW_YORK


@pytest.fixture
def create_past_request(factory, manager):
    """Create a request with a 60-minute window and a 45-minute visit, a day before it starts."""

    async def create_request(local_start, *, owner=manager, accept_min=None, **overrides):
        window_start = datetime.fromisoformat(local_start).replace(tzinfo=NEW_YORK)
        created_at = window_start - timedelta(days=1)
        if accept_min is not None:
            overrides["accepted_at"] = created_at + timedelta(minutes=accept_min)
        return await factory.create_visit_request(
            owner, window_start=window_start, created_at=created_at, **overrides
        )

    return create_request


@pytest.fixture
def create_completed_visit(create_past_request, nurse):
    """`arrival_min` counts from the start of the window, and `stay_min` from the check-in."""

    async def create_visit(local_start, *, provider=nurse, arrival_min=5, stay_min=45, **overrides):
        window_start = datetime.fromisoformat(local_start).replace(tzinfo=NEW_YORK)
        checked_in_at = window_start + timedelta(minutes=arrival_min)
        return await create_past_request(
            local_start,
            status=Status.COMPLETED,
            assigned_provider_id=provider.id,
            checked_in_at=checked_in_at,
            completed_at=checked_in_at + timedelta(minutes=stay_min),
            **overrides,
        )

    return create_visit
