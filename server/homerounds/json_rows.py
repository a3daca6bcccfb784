"""Reads the busiest lists as one JSON value, which pydantic validates in one call.

That takes far less of a worker's time than building Python objects for each row and column.
"""

from collections.abc import Mapping
from typing import TypeVar

from pydantic import TypeAdapter
from sqlalchemy import Executable, Select, Text, cast, func, select

from homerounds.database import Database

RowT = TypeVar("RowT")


def aggregate_rows(rows: Select[*tuple[object, ...]]) -> Executable:
    """Select `rows` as a JSON array, in their order."""
    return select(
        cast(func.json_agg(rows.subquery("rows").table_valued()), Text).label("rows_json")
    )


async def fetch_rows(
    database: Database,
    statement: Executable,
    parameters: Mapping[str, object],
    *,
    rows_type: TypeAdapter[list[RowT]],
) -> list[RowT]:
    """Run a `statement` from aggregate_rows, whose column names are field names."""
    result = await database.fetch_row(statement, parameters)
    if result is None or result.rows_json is None:
        return []
    return rows_type.validate_json(result.rows_json, by_alias=False, by_name=True)
