from typing import Annotated

from fastapi import Query
from sqlalchemy import ColumnElement, SQLColumnExpression, and_, func, literal, true

from homerounds.schemas import NO_NUL_PATTERN
from homerounds.visits.models import fold_name

SearchText = Annotated[str, Query(alias="q", max_length=120, pattern=NO_NUL_PATTERN)]


def build_search_criterion(text: SQLColumnExpression[str], search_text: str) -> ColumnElement[bool]:
    """Match when `text` contains each word of `search_text`, in any order."""
    return and_(
        true(),
        *(
            func.strpos(fold_name(text), fold_name(literal(word))) > 0
            for word in search_text.split()
        ),
    )
