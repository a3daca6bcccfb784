from fastapi import APIRouter

from homerounds.visits import booking_routes, read_routes, transition_routes

router = APIRouter(tags=["visits"])
# Precedes read_routes, so that /requests/series-preview is not read as /requests/{requestId}.
router.include_router(booking_routes.router)
router.include_router(read_routes.router)
router.include_router(transition_routes.router)
