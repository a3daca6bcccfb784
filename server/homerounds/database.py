import asyncio
from collections.abc import AsyncIterator, Mapping
from contextlib import asynccontextmanager
from datetime import datetime
from enum import StrEnum

from sqlalchemy import URL, DateTime, Enum, Executable, MetaData, Row, Text, make_url
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.ext.asyncio import (
    AsyncConnection,
    AsyncEngine,
    async_sessionmaker,
    create_async_engine,
)
from sqlalchemy.orm import DeclarativeBase

WRITE_POOL_SIZE = 8
READ_POOL_SIZE = 5
POOL_TIMEOUT_SECONDS = 30
CONNECT_TIMEOUT_SECONDS = 5
# Without these libpq parameters, a connection to a host that has vanished hangs for minutes.
KEEPALIVE_PARAMETERS = {
    "keepalives_idle": 10,
    "keepalives_interval": 5,
    "keepalives_count": 3,
    "tcp_user_timeout": 25_000,
}


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map = {  # noqa: RUF012 (declared by DeclarativeBase)
        str: Text,
        list[str]: ARRAY(Text),
        datetime: DateTime(timezone=True),
        # Stored as text values, so that a new member needs no migration.
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


def build_engine_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_pooled_engine(
    database_url: str, *, isolation_level: str, pool_size: int, pre_ping: bool = True
) -> AsyncEngine:
    return create_async_engine(
        build_engine_url(database_url),
        isolation_level=isolation_level,
        pool_size=pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        # Otherwise each pool fails its first calls after PostgreSQL restarts.
        pool_pre_ping=pre_ping,
        # Statement parameters hold patient data, which must not reach a log through an exception.
        hide_parameters=True,
        connect_args={
            **KEEPALIVE_PARAMETERS,
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            # JIT compilation takes longer than the matching queries that it would speed up.
            "options": "-c jit=off -c timezone=UTC",
        },
    )


class Database:
    """Three connection pools: transactions, read sessions, and single statements."""

    def __init__(self, database_url: str) -> None:
        self.write_engine = create_pooled_engine(
            database_url, isolation_level="READ COMMITTED", pool_size=WRITE_POOL_SIZE
        )
        self.read_engine = create_pooled_engine(
            database_url, isolation_level="AUTOCOMMIT", pool_size=READ_POOL_SIZE
        )
        self.statement_engine = create_pooled_engine(
            database_url, isolation_level="AUTOCOMMIT", pool_size=READ_POOL_SIZE, pre_ping=False
        )
        self.statement_semaphore = asyncio.Semaphore(READ_POOL_SIZE)
        self.begin_transaction = async_sessionmaker(self.write_engine, expire_on_commit=False).begin
        self.open_read_session = async_sessionmaker(self.read_engine, autoflush=False)

    @asynccontextmanager
    async def open_statement_connection(self) -> AsyncIterator[AsyncConnection]:
        """Serve callers in order of arrival.

        SQLAlchemy's pool lets a new caller overtake the waiting ones, which starves some of them
        under load. Every call queues here first, to authenticate.
        """
        try:
            async with asyncio.timeout(POOL_TIMEOUT_SECONDS):
                await self.statement_semaphore.acquire()
        except TimeoutError as error:
            raise PoolTimeoutError(f"No connection in {POOL_TIMEOUT_SECONDS} s") from error
        try:
            async with self.statement_engine.connect() as connection:
                yield connection
        finally:
            self.statement_semaphore.release()

    async def fetch_row(
        self, statement: Executable, parameters: Mapping[str, object] | None = None
    ) -> Row[*tuple[object, ...]] | None:
        """Return the first row of an idempotent `statement`, for the most frequent calls.

        It is repeated on a new connection if the pooled one has closed, which spares a ping.
        """

        async def execute_once() -> Row[*tuple[object, ...]] | None:
            async with self.open_statement_connection() as connection:
                return (await connection.execute(statement, parameters)).first()

        try:
            return await execute_once()
        except DBAPIError as error:
            if not error.connection_invalidated:
                raise
            return await execute_once()

    async def close(self) -> None:
        for engine in (self.write_engine, self.read_engine, self.statement_engine):
            await engine.dispose()
