import pytest

from tests.records.helpers import create_completed_visit, post_record


@pytest.fixture
async def visit(factory, manager, nurse):
    return await create_completed_visit(factory, manager, nurse)


@pytest.fixture
async def record_url(manager, visit):
    """The path of a pending record request from `manager` to `nurse`."""
    response = await post_record(manager, visit)
    return f"/records/{response.json()['id']}"
