"""Selects the few stored addresses that a query could mean. Every statement uses an index."""

from typing import NamedTuple

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from homerounds.places.models import STREET_WORDS_SQL
from homerounds.places.words import (
    DIRECTION_WORDS,
    GENERIC_WORDS,
    abbreviate_word,
    list_abbreviations,
)

# A shorter prefix matches too much of the word index.
MIN_WORD_PREFIX_LENGTH = 3


class AddressRow(NamedTuple):
    """A row of the `addresses` table."""

    street_key: str
    locality_key: str
    street_line: str
    city: str
    region: str
    postcode: str
    neighbourhood: str
    lat: float
    lng: float


ADDRESS_COLUMNS = ", ".join(AddressRow._fields)

# The street lines that the query starts with, then those that start with the query.
SELECT_BY_PREFIX = text(f"""
    (SELECT {ADDRESS_COLUMNS} FROM addresses
     WHERE street_key = ANY(CAST(:street_keys AS text[]))
     ORDER BY postcode = :postcode AND postcode <> '' DESC,
              starts_with(street_key || ' ' || locality_key, :query_key) DESC,
              length(street_key) DESC
     LIMIT 50)
    UNION ALL
    SELECT completions.* FROM unnest(CAST(:prefixes AS text[])) AS prefix, LATERAL (
        SELECT {ADDRESS_COLUMNS} FROM addresses
        WHERE street_key >= prefix AND street_key < prefix || chr(1114111)
        ORDER BY street_key LIMIT 15
    ) AS completions
""")

# MATERIALIZED hides the limits from the planner, which would otherwise scan the table.
SELECT_BY_WORDS = text(f"""
    WITH matches AS MATERIALIZED (
        SELECT {ADDRESS_COLUMNS} FROM addresses
        WHERE {STREET_WORDS_SQL} @@ CAST(:word_query AS tsquery)
    )
    SELECT * FROM (SELECT * FROM matches LIMIT 1000) AS first_matches
    ORDER BY postcode = :postcode AND postcode <> '' DESC, street_key
    LIMIT 60
""")


async def select_by_prefix(
    session: AsyncSession, *, word_orders: list[list[str]], postcode: str
) -> list[AddressRow]:
    street_keys: set[str] = set()
    prefixes: set[str] = set()
    for words in word_orders:
        key_words = [abbreviate_word(word) for word in words]
        street_keys |= {" ".join(key_words[:end]) for end in range(2, len(words) + 1)}
        # The last word may be unfinished: "west" starts both "w main st" and "westland ave".
        endings = {words[-1]} | {f"{short} " for short in list_abbreviations(words[-1])}
        for ending in endings:
            prefixes.add(" ".join([*key_words[:-1], ending]))
            street_keys.add(" ".join([*key_words[:-1], ending.strip()]))
    parameters = {
        "street_keys": list(street_keys),
        "prefixes": list(prefixes),
        "postcode": postcode,
        "query_key": " ".join(map(abbreviate_word, word_orders[-1])),
    }
    return [AddressRow(*row) for row in await session.execute(SELECT_BY_PREFIX, parameters)]


def build_word_term(word: str) -> str:
    # split_words leaves no quote or backslash in a word.
    key_word = abbreviate_word(word)
    is_prefix = len(key_word) >= MIN_WORD_PREFIX_LENGTH and key_word not in GENERIC_WORDS
    return f"'{key_word}':*" if is_prefix else f"'{key_word}'"


def build_word_query(words: list[str]) -> str | None:
    """Return a tsquery for the house number and the start of the street's name, if typed."""
    numbers = [word for word in words if word.isdigit()]
    names = [
        word
        for word in words
        if len(word) > 1 and word[-1].isalpha() and word not in DIRECTION_WORDS
    ]
    if not names:
        return None
    # A generic word alone, as in "St Paul St" or "Park Ave", matches too many streets.
    name_word_count = 2 if abbreviate_word(names[0]) in GENERIC_WORDS else 1
    directions = [word for word in words[: words.index(names[0])] if word in DIRECTION_WORDS]
    terms = [f"'{number}'" for number in numbers[:1]]
    terms += map(build_word_term, directions + names[:name_word_count])
    return " & ".join(terms) if len(terms) >= name_word_count else None


async def select_by_words(
    session: AsyncSession, *, words: list[str], postcode: str
) -> list[AddressRow]:
    """Select addresses for a query that omits or shortens words, such as "77 mass ave"."""
    word_query = build_word_query(words)
    if word_query is None:
        return []
    rows = await session.execute(SELECT_BY_WORDS, {"word_query": word_query, "postcode": postcode})
    return [AddressRow(*row) for row in rows]
