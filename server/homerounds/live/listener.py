"""A worker's one LISTEN connection, which feeds its broker."""

import asyncio
import logging

import psycopg
from psycopg.conninfo import make_conninfo
from pydantic import ValidationError

from homerounds.context import AppContext
from homerounds.database import CONNECT_TIMEOUT_SECONDS, KEEPALIVE_PARAMETERS, build_engine_url
from homerounds.live.broker import EventBroker
from homerounds.live.events import CHANNEL, AddressedEvent

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 1


async def listen_for_events(context: AppContext) -> None:
    """Run until cancelled, reconnecting whenever the connection is lost."""
    url = build_engine_url(str(context.settings.database_url)).set(drivername="postgresql")
    while True:
        try:
            await dispatch_notifies(url.render_as_string(hide_password=False), context.broker)
        except psycopg.Error as error:
            if context.broker.listening.is_set():
                logger.warning("LISTEN connection lost, reconnecting: %s", type(error).__name__)
            context.broker.listening.clear()
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


async def dispatch_notifies(database_url: str, broker: EventBroker) -> None:
    async with await psycopg.AsyncConnection.connect(
        make_conninfo(database_url, **KEEPALIVE_PARAMETERS),
        autocommit=True,
        connect_timeout=CONNECT_TIMEOUT_SECONDS,
    ) as connection:
        await connection.execute(f"LISTEN {CHANNEL}")
        broker.broadcast_resync()
        broker.listening.set()
        async for notify in connection.notifies():
            try:
                broker.dispatch_event(AddressedEvent.model_validate_json(notify.payload))
            except ValidationError:
                # During an upgrade, a newer worker may publish a type that this one lacks.
                logger.warning("Skipped a NOTIFY payload that is not a valid AddressedEvent")
