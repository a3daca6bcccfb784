from sqlalchemy import ColumnElement, SQLColumnExpression, and_, func, literal, true

from homerounds.folding import fold_name


def build_search_criterion(
    folded_text: SQLColumnExpression[str], search_text: str
) -> ColumnElement[bool]:
    """Match when `folded_text` contains each word of `search_text`, in any order."""
    return and_(
        true(),
        *(func.strpos(folded_text, fold_name(literal(word))) > 0 for word in search_text.split()),
    )
