from sqlalchemy import ColumnElement, SQLColumnExpression, Text, func, literal_column


def fold_name(name: SQLColumnExpression[str]) -> ColumnElement[str]:
    """Return `name` in lower case, without accents, apostrophes, commas and full stops."""
    decomposed = func.normalize(name, literal_column("NFKD"))
    return func.regexp_replace(func.lower(decomposed), r"[\u0300-\u036f'’,.]", "", "g", type_=Text)
