from dev.demo.agency import get_or_create_agency
from dev.demo.current_visits import refresh_current_visits
from dev.demo.history import add_history
from dev.demo.records import refresh_record_requests
from dev.demo.team import refresh_invite, refresh_time_off
from homerounds.context import AppContext


async def seed_demo(context: AppContext) -> None:
    """Create the demo or bring it up to date, keeping everything that a developer made."""
    now = context.clock.get_time()
    async with context.database.begin_transaction() as session:
        organisation = await get_or_create_agency(session, now)
        await add_history(session, organisation, now)
        await refresh_current_visits(session, organisation, now)
        await refresh_record_requests(session, now)
        await refresh_invite(session, now)
        await refresh_time_off(session, now)
