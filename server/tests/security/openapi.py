"""Reads the server's OpenAPI document."""

from homerounds.main import create_api

DOCUMENT = create_api().openapi()
OPERATIONS = {
    f"{method.upper()} {path}": operation
    for path, operations in DOCUMENT["paths"].items()
    for method, operation in operations.items()
}


def list_variants(schema):
    """Return what `schema` stands for once its references and unions are resolved."""
    if "$ref" in schema:
        return list_variants(DOCUMENT["components"]["schemas"][schema["$ref"].split("/")[-1]])
    if "anyOf" in schema:
        return [variant for member in schema["anyOf"] for variant in list_variants(member)]
    return [schema]


def list_input_fields(route):
    """Return the location, name and schema of each query parameter and top-level JSON field."""
    operation = OPERATIONS[route]
    body = operation.get("requestBody", {}).get("content", {}).get("application/json", {})
    return [
        ("params", parameter["name"], parameter["schema"])
        for parameter in operation.get("parameters", [])
        if parameter["in"] == "query"
    ] + [
        ("json", name, schema)
        for variant in list_variants(body.get("schema", {}))
        for name, schema in variant.get("properties", {}).items()
    ]
