import psycopg
import pytest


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
