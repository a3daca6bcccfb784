from typing import Annotated

from fastapi import Query
from sqlalchemy import ColumnElement, SQLColumnExpression, Text, and_, func, literal_column, true

from homerounds.schemas import NO_NUL_PATTERN

COMBINING_MARKS_PATTERN = "[\u0300-\u036f]"

SearchText = Annotated[str, Query(alias="q", max_length=120, pattern=NO_NUL_PATTERN)]


def fold_text(text: SQLColumnExpression[str] | str) -> ColumnElement[str]:
    """Remove case and accents, so that "tomas" finds and sorts with "Tomás"."""
    decomposed_text = func.normalize(text, literal_column("NFKD"))
    return func.lower(
        func.regexp_replace(decomposed_text, COMBINING_MARKS_PATTERN, "", "g"), type_=Text
    )


def build_search_criterion(text: SQLColumnExpression[str], search_text: str) -> ColumnElement[bool]:
    """Match when `text` contains each word of `search_text`, in any order."""
    return and_(
        true(), *(func.strpos(fold_text(text), fold_text(word)) > 0 for word in search_text.split())
    )
