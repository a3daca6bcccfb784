import json

import pytest
from sqlalchemy import update

from homerounds.accounts.models import User
from tests.live.helpers import (
    connect_socket,
    receive_close_code,
    receive_pending_messages,
)
from tests.responses import read_json
from tests.security.agency import create_agency
from tests.security.calls import build_call
from tests.security.markers import MARKERS, find_markers
from tests.security.matrix import PRIVATE_ROWS, PUBLIC_ROWS, ROWS
from tests.security.openapi import OPERATIONS
from tests.visits.helpers import post_action

# Accepting it is what gives a provider access.
ACCEPT_OPEN_REQUEST = "POST /requests/{requestId}/accept (open)"
PARTY_NAMES = {"owner", "admin", "assignee"}


async def call_routes(client, rows, agency):
    return {row.label: await client.request(**build_call(row, agency)) for row in rows}


def get_statuses(responses):
    return {label: response.status_code for label, response in responses.items()}


@pytest.fixture
async def invalid_tokens(factory, organisation):
    revoked = await factory.create_case_manager(organisation, is_admin=True)
    await revoked.client.post("/auth/logout")
    deactivated = await factory.create_case_manager(organisation, is_admin=True)
    await factory.execute_statement(update(User).filter_by(id=deactivated.id).values(active=False))
    return {"revoked": revoked.token, "deactivated": deactivated.token}


def test_matrix_covers_every_route():
    assert {row.route for row in ROWS} == set(OPERATIONS)


@pytest.mark.parametrize("token_name", [None, "revoked", "deactivated"])
async def test_only_public_routes_answer_without_a_valid_token(
    client, factory, invalid_tokens, agency, token_name
):
    caller_client = factory.create_client(invalid_tokens[token_name]) if token_name else client

    responses = await call_routes(caller_client, ROWS, agency)

    assert get_statuses(responses) == {
        **{row.label: row.statuses["owner"] for row in PUBLIC_ROWS},
        **{row.label: 401 for row in PRIVATE_ROWS},
    }


async def test_each_route_gives_each_caller_the_status_in_the_matrix(agency):
    for caller_name, caller in agency.users.items():
        responses = await call_routes(caller.client, PRIVATE_ROWS, agency)

        expected_statuses = {row.label: row.statuses[caller_name] for row in PRIVATE_ROWS}
        assert get_statuses(responses) == expected_statuses, caller_name


async def list_leaking_routes(agency, caller_name, hidden_values):
    rows = [
        row
        for row in PRIVATE_ROWS
        if row.statuses[caller_name] not in (204, 403) and row.label != ACCEPT_OPEN_REQUEST
    ]
    responses = await call_routes(agency.users[caller_name].client, rows, agency)
    return [
        label for label, response in responses.items() if find_markers(response.text, hidden_values)
    ]


async def test_no_route_shows_a_patient_to_an_uninvolved_member(agency):
    for caller_name in ("colleague", "unassigned", "withdrawn"):
        assert await list_leaking_routes(agency, caller_name, MARKERS) == [], caller_name


async def test_no_route_shows_anything_to_another_organisation(agency):
    hidden_values = [*MARKERS, *agency.ids.values(), str(agency.users["owner"].id)]

    for caller_name in ("other_admin", "other_provider"):
        assert await list_leaking_routes(agency, caller_name, hidden_values) == [], caller_name


@pytest.mark.parametrize(
    ("token_name", "expected_code"), [(None, 1008), ("revoked", 4401), ("deactivated", 4403)]
)
async def test_socket_closes_without_a_valid_token(
    live_url, invalid_tokens, token_name, expected_code
):
    async with connect_socket(live_url) as websocket:
        await websocket.send(json.dumps({"token": invalid_tokens.get(token_name)}))

        assert await receive_close_code(websocket) == expected_code


async def test_only_the_parties_hear_of_a_visit(context, factory, organisation, open_socket):
    agency = await create_agency(factory, organisation)
    sockets = {name: await open_socket(user) for name, user in agency.users.items()}

    await read_json(
        post_action(agency.users["assignee"], {"id": agency.ids["en_route"]}, "mark-missed")
    )

    listener_names = {
        name
        for name, websocket in sockets.items()
        if await receive_pending_messages(context, websocket, agency.users[name])
    }
    assert listener_names == PARTY_NAMES
