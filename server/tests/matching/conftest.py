import pytest

from homerounds.matching.service import find_failed_criteria


@pytest.fixture
def get_failed_criteria(context):
    async def get_criteria(request, provider):
        async with context.database.open_read_session() as session:
            return await find_failed_criteria(
                session, request_id=request.id, provider_id=provider.id
            )

    return get_criteria
