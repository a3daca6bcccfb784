from sqlalchemy import ColumnElement, SQLColumnExpression, and_, func, literal, true

from homerounds.visits.models import fold_name


def build_search_criterion(text: SQLColumnExpression[str], search_text: str) -> ColumnElement[bool]:
    """Match when `text` contains each word of `search_text`, in any order."""
    return and_(
        true(),
        *(
            func.strpos(fold_name(text), fold_name(literal(word))) > 0
            for word in search_text.split()
        ),
    )
