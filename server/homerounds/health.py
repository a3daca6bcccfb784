from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from homerounds.dependencies import ReadSession
from homerounds.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health")
async def get_health(session: ReadSession) -> Health:
    """Answers 200 while the database is reachable, else 503."""
    await session.execute(select(1))
    return Health(status="ok")
