from contextlib import AsyncExitStack

import pytest

from tests.live.helpers import authenticate_socket, run_server


@pytest.fixture
async def live_url(settings, clock, mailer):
    """A second worker, on loopback. What it sends has therefore passed through PostgreSQL."""
    async with run_server(settings, clock, mailer) as url:
        yield url


@pytest.fixture
async def open_socket(live_url):
    """Return a function that opens a user's socket and waits until it is ready."""
    async with AsyncExitStack() as stack:
        yield lambda user: stack.enter_async_context(authenticate_socket(live_url, user))
