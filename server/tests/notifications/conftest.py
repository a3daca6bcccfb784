import pytest


@pytest.fixture
async def visit(factory, manager):
    """An open request for Monday from 10:00 to 11:00."""
    return await factory.create_visit_request(manager, number=1042)
