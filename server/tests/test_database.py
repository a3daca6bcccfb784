import asyncio

import psycopg
import pytest
from sqlalchemy import select

from homerounds.database import READ_POOL_SIZE


def terminate_other_connections(database_url):
    with psycopg.connect(database_url) as connection:
        connection.execute(
            "SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity"
            " WHERE datname = current_database() AND pid <> pg_backend_pid()"
            " AND backend_type = 'client backend'"
        )


@pytest.mark.parametrize(
    ("method", "path"), [("GET", "/health"), ("GET", "/requests"), ("PATCH", "/me")]
)
async def test_first_call_succeeds_after_pooled_connections_close(
    database_url, manager, method, path
):
    await manager.client.request(method, path, json={})
    terminate_other_connections(database_url)

    response = await manager.client.request(method, path, json={})

    assert response.status_code == 200


async def test_caller_that_returns_queues_behind_the_waiting_ones(context):
    caller_count = 3 * READ_POOL_SIZE
    round_indexes = []

    async def connect_twice():
        for round_index in range(2):
            async with context.database.open_statement_connection() as connection:
                round_indexes.append(round_index)
                await connection.execute(select(1))

    # Opens every pooled connection first, so that no caller is delayed by connecting.
    await asyncio.gather(*(connect_twice() for _ in range(READ_POOL_SIZE)))
    round_indexes.clear()

    await asyncio.gather(*(connect_twice() for _ in range(caller_count)))

    assert round_indexes == [0] * caller_count + [1] * caller_count
