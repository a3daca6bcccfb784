import httpx
import pytest
from sqlalchemy import exc as database_errors

from homerounds.body_limit import DEFAULT_MAX_BODY_BYTES


def get_status_and_cache_control(response):
    return response.status_code, response.headers.get_list("Cache-Control")


@pytest.mark.parametrize(
    ("path", "expected_status"),
    [("/requests", 200), ("/requests/assigned", 403), ("/unknown", 404), ("/requests/1", 422)],
)
async def test_response_is_not_stored(manager, path, expected_status):
    response = await manager.client.get(path)

    assert get_status_and_cache_control(response) == (expected_status, ["no-store"])


async def test_413_is_not_stored(client):
    response = await client.post("/auth/login", content=bytes(DEFAULT_MAX_BODY_BYTES + 1))

    assert get_status_and_cache_control(response) == (413, ["no-store"])


@pytest.mark.parametrize(
    ("error_type", "expected_status"), [(RuntimeError, 500), (database_errors.TimeoutError, 503)]
)
async def test_server_error_is_not_stored(app, error_type, expected_status):
    @app.get("/failure")
    async def raise_error():
        raise error_type

    transport = httpx.ASGITransport(app, raise_app_exceptions=False)

    response = await httpx.AsyncClient(transport=transport).get("http://test/failure")

    assert get_status_and_cache_control(response) == (expected_status, ["no-store"])
