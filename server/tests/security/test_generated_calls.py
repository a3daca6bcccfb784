"""Schemathesis calls every route, with valid and invalid input, in each role."""

import asyncio
from copy import deepcopy
from functools import cache

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, seed, settings
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.live.helpers import serve_app
from tests.security.calls import build_bodies, get_path_ids
from tests.security.matrix import ROWS
from tests.security.openapi import DOCUMENT, list_input_fields

EXAMPLES_PER_MODE = 3
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
# No generator would guess these, and a wrong one ends the call before it does any work.
STATEFUL_FIELDS = {
    *("password", "currentPassword", "inviteToken", "timezone", "phoneRegion", "version"),
    *("phone", "patientPhone", "requiredSkills", "windowStart", "windowEnd"),
    *("ownerId", "fromUserId", "providerId", "successorId", "visitRequestId"),
}
SCHEMA = schemathesis.openapi.from_dict(deepcopy(DOCUMENT))


@cache
def generate_cases(route, mode):
    method, path = route.split()
    cases = []

    @seed(2027)
    @settings(
        max_examples=EXAMPLES_PER_MODE,
        phases=[Phase.generate],
        deadline=None,
        database=None,
        suppress_health_check=list(HealthCheck),
    )
    @given(SCHEMA[path][method].as_strategy(generation_mode=mode))
    def collect_case(case):
        cases.append(case)

    collect_case()
    return cases


def list_cases(row, agency):
    """Return the route's cases, with the valid ones aimed at the rows of `agency`."""
    valid_cases = generate_cases(row.route, GenerationMode.POSITIVE)
    path_ids = get_path_ids(row, agency)
    valid_body = build_bodies(agency).get(row.route, {})
    for case in valid_cases:
        case.path_parameters = {name: path_ids[name] for name in case.path_parameters}
        if isinstance(case.body, dict):
            case.body |= {name: valid_body[name] for name in STATEFUL_FIELDS & valid_body.keys()}
    if not list_input_fields(row.route):
        return valid_cases
    return valid_cases + generate_cases(row.route, GenerationMode.NEGATIVE)


def call_routes(base_url, agency, caller_name):
    headers = {"Authorization": f"Bearer {agency.users[caller_name].token}"}
    for row in ROWS:
        cases = list_cases(row, agency)
        # A refusal by role precedes the input, so one case covers it.
        for case in cases[:1] if row.statuses[caller_name] == 403 else cases:
            case.call_and_validate(base_url, headers=headers, checks=CHECKS)


@pytest.mark.parametrize("caller_name", ["owner", "admin", "assignee"])
async def test_responses_conform_to_the_openapi_document(app, agency, caller_name):
    async with serve_app(app, lifespan="off") as address:
        await asyncio.to_thread(call_routes, f"http://{address}", agency, caller_name)
