"""Keyset paging: a cursor is the sort key of a page's last row, as URL-safe text."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable, Sequence
from typing import Annotated, TypeVar

from fastapi import Query
from pydantic import TypeAdapter
from pydantic_core import to_json

from homerounds.errors import InvalidFieldError
from homerounds.schemas import NO_NUL_PATTERN

PAGE_SIZE = 50

Cursor = Annotated[str | None, Query(max_length=1000, pattern=NO_NUL_PATTERN)]
KeyT = TypeVar("KeyT")
RowT = TypeVar("RowT")


def encode_cursor(sort_key: tuple[object, ...]) -> str:
    return urlsafe_b64encode(to_json(sort_key)).decode()


def decode_cursor(cursor: str, sort_key_type: TypeAdapter[KeyT]) -> KeyT:
    try:
        return sort_key_type.validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidFieldError("cursor", "Refresh the list and try again.") from error


def split_page(
    rows: Sequence[RowT], get_sort_key: Callable[[RowT], tuple[object, ...]]
) -> tuple[Sequence[RowT], str | None]:
    """Split `rows`, selected with a limit of PAGE_SIZE + 1, into a page and the next cursor."""
    if len(rows) <= PAGE_SIZE:
        return rows, None
    return rows[:PAGE_SIZE], encode_cursor(get_sort_key(rows[PAGE_SIZE - 1]))
