"""CSV text that opens correctly in a spreadsheet."""

import csv
import io
import re
from collections.abc import Iterable
from datetime import datetime
from zoneinfo import ZoneInfo

# Without it, Excel reads UTF-8 as the system's legacy encoding.
BYTE_ORDER_MARK = "\ufeff"
# Where a formula could start: at the start of a cell, and after each character at which some
# spreadsheets start a new one. The escapes are the full-width forms of the same four signs.
FORMULA_START_PATTERN = re.compile(
    r"(?:^|(?<=[;\t\r\n]))(?=[\s\"]*[=+\-@\uff1d\uff0b\uff0d\uff20])"
)


def format_cell(value: object, timezone: ZoneInfo) -> object:
    if isinstance(value, str):
        return FORMULA_START_PATTERN.sub("'", value)
    if isinstance(value, datetime):
        return value.astimezone(timezone).replace(tzinfo=None).isoformat(" ", "seconds")
    return value


def format_rows(rows: Iterable[Iterable[object]], timezone: ZoneInfo) -> str:
    """Return `rows` as CSV lines, with each time as the wall clock of `timezone` shows it."""
    buffer = io.StringIO()
    csv.writer(buffer).writerows([format_cell(value, timezone) for value in row] for row in rows)
    return buffer.getvalue()
