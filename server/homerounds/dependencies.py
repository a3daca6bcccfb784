from collections.abc import AsyncIterator
from datetime import datetime
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from homerounds.context import AppContext


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]


# These call get_context directly, because FastAPI resolves a nested dependency anew for each use.
async def get_current_time(connection: HTTPConnection) -> datetime:
    context = await get_context(connection)
    return context.clock.get_time()


async def open_read_session(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    context = await get_context(connection)
    async with context.database.open_read_session() as session:
        yield session


async def begin_transaction(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    context = await get_context(connection)
    async with context.database.begin_transaction() as session:
        yield session


Now = Annotated[datetime, Depends(get_current_time)]
# scope="function" commits and releases the connection before the response is sent.
ReadSession = Annotated[AsyncSession, Depends(open_read_session, scope="function")]
Transaction = Annotated[AsyncSession, Depends(begin_transaction, scope="function")]
