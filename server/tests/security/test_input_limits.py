import json

import pytest

from tests.accounts.helpers import SIGN_UP_BODY
from tests.security.calls import build_call
from tests.security.matrix import ROWS
from tests.security.openapi import OPERATIONS, list_input_fields, list_variants

FIXED_LENGTH_FORMATS = {"uuid", "date", "date-time"}


def is_free_text(schema):
    is_fixed = schema.get("format") in FIXED_LENGTH_FORMATS or schema.keys() & {"enum", "const"}
    return schema.get("type") == "string" and not is_fixed


def is_bounded(schema):
    if is_free_text(schema):
        return "maxLength" in schema
    if schema.get("type") == "array" and "maxItems" not in schema:
        return False
    if schema.get("type") in ("integer", "number"):
        return bool(schema.keys() & {"maximum", "exclusiveMaximum", "enum"})
    children = [*schema.get("properties", {}).values(), schema.get("items")]
    return all(
        is_bounded(variant) for child in children if child for variant in list_variants(child)
    )


def test_every_string_list_and_number_has_a_limit():
    unbounded_fields = [
        f"{route} {name}"
        for route in OPERATIONS
        for _, name, schema in list_input_fields(route)
        if not all(map(is_bounded, list_variants(schema)))
    ]

    assert unbounded_fields == []


async def send_value(row, agency, *, location, name, value):
    """Make the row's valid call, as a caller who may, with `name` replaced by `value`."""
    caller_name = min(row.statuses, key=row.statuses.get)
    call = build_call(row, agency)
    call[location] = (call[location] or {}) | {name: value}
    body = call.pop("json")
    # httpx refuses to encode NaN and lone surrogates, which other clients send.
    return await agency.users[caller_name].client.request(
        **call, content=body and json.dumps(body), headers={"Content-Type": "application/json"}
    )


@pytest.mark.parametrize(
    ("applies_to", "value", "locations"),
    [
        (is_free_text, "a\x00b", {"json", "params"}),
        (is_free_text, "a\ud800b", {"json"}),
        (
            lambda schema: schema.get("type") in ("integer", "number"),
            float("nan"),
            {"json", "params"},
        ),
        (
            lambda schema: schema.get("format") == "date-time",
            "2027-01-12T10:00:00",
            {"json", "params"},
        ),
    ],
    ids=["nul", "lone_surrogate", "nan", "naive_timestamp"],
)
async def test_invalid_value_is_refused_with_its_field(agency, applies_to, value, locations):
    results = {}
    for row in ROWS:
        for location, name, schema in list_input_fields(row.route):
            if location in locations and any(map(applies_to, list_variants(schema))):
                response = await send_value(row, agency, location=location, name=name, value=value)
                is_named = response.status_code == 422 and name in response.json()["fieldErrors"]
                results[f"{row.route} {name}"] = is_named

    assert results
    assert [field for field, is_named in results.items() if not is_named] == []


@pytest.mark.parametrize("timezone", ["Mars/Olympus", "../etc/passwd", "localtime", ""])
async def test_unknown_timezone_is_refused_with_its_field(client, timezone):
    response = await client.post("/auth/signup", json=SIGN_UP_BODY | {"timezone": timezone})

    assert list(response.json()["fieldErrors"]) == ["timezone"]
