from typing import Annotated

from fastapi import APIRouter, Query

from homerounds.dependencies import ReadSession
from homerounds.places.schemas import Place
from homerounds.places.search import find_places
from homerounds.schemas import limit_text

router = APIRouter(tags=["places"])


@router.get("/places")
async def search_places(
    session: ReadSession, q: Annotated[str, limit_text(200), Query()]
) -> list[Place]:
    """Best first. An unlisted address with a known ZIP code has `postcode` precision."""
    return await find_places(session, typed_text=q)
