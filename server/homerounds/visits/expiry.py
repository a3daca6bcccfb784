from itertools import groupby

from sqlalchemy import select

from homerounds.context import AppContext
from homerounds.visits.models import Action, Status, VisitRequest, has_status
from homerounds.visits.transitions import apply_transition

EXPIRY_BATCH_SIZE = 100


async def expire_open_requests(context: AppContext) -> None:
    """Expire every open request whose window has started. Workers skip each other's rows."""
    while await expire_batch(context) == EXPIRY_BATCH_SIZE:
        continue


async def expire_batch(context: AppContext) -> int:
    now = context.clock.get_time()
    async with context.database.begin_transaction() as session:
        result = await session.scalars(
            select(VisitRequest)
            .where(has_status(Status.OPEN), VisitRequest.window_start <= now)
            .order_by(VisitRequest.org_id, VisitRequest.window_start)
            .limit(EXPIRY_BATCH_SIZE)
            .with_for_update(key_share=True, skip_locked=True)
        )
        requests = result.all()
        for _, batch in groupby(requests, key=lambda request: request.org_id):
            await apply_transition(
                session, requests=list(batch), action=Action.EXPIRE, actor=None, now=now
            )
    return len(requests)
