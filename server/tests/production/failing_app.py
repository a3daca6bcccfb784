"""The production app, plus routes that fail with their `q` parameter in the exception."""

import asyncio
import gc

from fastapi import APIRouter
from sqlalchemy import text

from homerounds import main
from homerounds.dependencies import Transaction
from homerounds.errors import ErrorResponse
from homerounds.health import Health

router = APIRouter(prefix="/failures")


@router.get("/constraint")
async def violate_constraint(q: str, session: Transaction):
    await session.execute(text("INSERT INTO outbox_emails (subject) VALUES (:q)"), {"q": q})


@router.get("/validation")
async def validate_invalid_model(q: str):
    Health(status=q)


@router.get("/serialisation")
async def serialise_invalid_model(q: str):
    ErrorResponse.model_construct(message=[q]).model_dump()


@router.get("/group")
async def raise_exception_group(q: str):
    raise ExceptionGroup(q, [KeyError(q)])


@router.get("/task")
async def abandon_failed_task(q: str):
    await asyncio.wait([asyncio.create_task(raise_exception_group(q))])
    gc.collect()


def create_app():
    app = main.create_app()
    app.include_router(router)
    return app
