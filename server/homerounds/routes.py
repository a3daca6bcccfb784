"""The API's routers. A route requires a session unless its router is listed as public."""

from fastapi import APIRouter, Depends

from homerounds import health
from homerounds.accounts import routes as accounts
from homerounds.accounts.dependencies import bearer_scheme, get_current_user
from homerounds.audit import routes as audit
from homerounds.errors import ErrorResponse
from homerounds.live import routes as live
from homerounds.matching import routes as matching
from homerounds.notifications import routes as notifications
from homerounds.places import routes as places
from homerounds.providers import routes as providers
from homerounds.records import routes as records
from homerounds.reports import routes as reports
from homerounds.team import routes as team
from homerounds.visits import routes as visits

# The WebSocket authenticates with its first message.
PUBLIC_ROUTERS = [health.router, accounts.public_router, live.router]
AUTHENTICATED_ROUTERS = [
    accounts.router,
    team.router,
    providers.router,
    # Precedes visits, so that /requests/open is not read as /requests/{requestId}.
    matching.router,
    visits.router,
    places.router,
    records.router,
    notifications.router,
    reports.router,
    audit.router,
]

router = APIRouter(
    responses={
        "4XX": {"model": ErrorResponse, "description": "Refused"},
        503: {"model": ErrorResponse, "description": "The database is unreachable"},
    }
)
for public_router in PUBLIC_ROUTERS:
    router.include_router(public_router)
for authenticated_router in AUTHENTICATED_ROUTERS:
    # bearer_scheme only marks the routes in the OpenAPI file.
    router.include_router(
        authenticated_router, dependencies=[Depends(bearer_scheme), Depends(get_current_user)]
    )
