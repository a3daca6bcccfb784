import asyncio
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import text

from homerounds.visits.access import lock_requests
from homerounds.visits.models import Status, VisitRequest
from tests.factories import START_TIME

POLL_INTERVAL_SECONDS = 0.01
BLOCKED_BACKENDS = text(
    "SELECT pid FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


async def start_blocked_call(factory, call):
    """Start `call`, and return its task once it waits for a lock."""
    previous_count = len(await factory.select_rows(BLOCKED_BACKENDS))
    task = asyncio.create_task(call)
    while len(await factory.select_rows(BLOCKED_BACKENDS)) == previous_count:
        assert not task.done(), task.result().text
        await asyncio.sleep(POLL_INTERVAL_SECONDS)
    return task


async def test_deactivating_an_owner_and_accepting_their_series_both_succeed(
    context, factory, admin, manager, nurse
):
    series_id = uuid4()
    await factory.create_visit_request(
        manager,
        id=UUID(int=1),
        series_id=series_id,
        status=Status.EXPIRED,
        window_start=START_TIME - timedelta(days=1),
    )
    request = await factory.create_visit_request(manager, id=UUID(int=2), series_id=series_id)

    async with context.database.begin_transaction() as session:
        await lock_requests(session, VisitRequest.id == request.id)
        body = {"successorId": str(admin.id)}
        deactivation = await start_blocked_call(
            factory, admin.client.post(f"/team/{manager.id}/deactivate", json=body)
        )
        acceptance = await start_blocked_call(
            factory, nurse.client.post(f"/requests/{request.id}/accept-series")
        )

    responses = await asyncio.gather(deactivation, acceptance)
    assert [response.status_code for response in responses] == [200, 200]
