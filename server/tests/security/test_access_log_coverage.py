import pytest
from sqlalchemy import event

from tests.security.calls import build_call
from tests.security.markers import TEXT_MARKER
from tests.security.matrix import PRIVATE_ROWS


@pytest.fixture
def log_inserts(context):
    """The statements that write the access log, which `agency` may then roll back."""
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        if statement.startswith("INSERT INTO access_log_entries"):
            statements.append(statement)

    for engine in (context.database.read_engine, context.database.write_engine):
        event.listen(engine.sync_engine, "after_cursor_execute", record_statement)
    return statements


@pytest.mark.parametrize("caller_name", ["owner", "admin", "assignee"])
async def test_every_response_with_patient_details_is_logged(agency, log_inserts, caller_name):
    is_logged_by_route = {}
    for row in PRIVATE_ROWS:
        log_inserts.clear()
        response = await agency.users[caller_name].client.request(**build_call(row, agency))
        if TEXT_MARKER in response.text:
            is_logged_by_route[row.label] = bool(log_inserts)

    assert is_logged_by_route
    assert [route for route, is_logged in is_logged_by_route.items() if not is_logged] == []
