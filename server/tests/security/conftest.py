import pytest

from tests.live.conftest import live_url, open_socket  # noqa: F401 (fixtures)
from tests.security.agency import create_agency, roll_back_transactions


@pytest.fixture
async def agency(context, factory, organisation):
    """An Agency that no call can change."""
    created_agency = await create_agency(factory, organisation)
    roll_back_transactions(context)
    return created_agency
