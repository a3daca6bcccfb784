"""Splits a typed address into its unit, its ZIP code and the remaining words."""

import re
from dataclasses import dataclass, replace

from homerounds.places.words import build_key, split_words

UNIT_PATTERN = re.compile(
    r"""
    \b(?:apartment|apt|unit|suite|ste|room|rm|floor|building|bldg|lot|trailer|trlr|space|spc)
        (?![a-z]) [.:\s]* (?:\#\s*|no\b\.?\s*)?
        (?![0-9]{5}(?:-[0-9]{4})?(?:\W+u\.?s|\W+united|$))  # "Open Space 02139" has no unit.
        (?:[a-z]{0,2}-?[0-9]+[a-z]{0,2}(?:-[a-z0-9]+)?|[a-z]|ph|rear|front|upper|lower)\b
        (?:\s+rear\b)?
    | \b(?:basement|rear|front|upper|lower)\s+(?:apartment|apt|unit)\b(?![.:\s]*\#?[0-9]{1,4}\b)\.?
    | \b(?:[0-9]+(?:st|nd|rd|th)|ground|first|second|third|top)\s+(?:floor|fl)\b\.?
    | \bfl\.?\s*(?!3[2-4]?$)[0-9]{1,2}\b  # "FL 33" and "FL 33101" are Florida and its ZIP code.
    | (?<!^)\#\s*[a-z0-9][a-z0-9-]*  # At the start it marks the house number,
    | ^\#\s*[a-z0-9-]+(?=[,\s]+[0-9]+\s)  # unless one follows.
    """,
    re.IGNORECASE | re.VERBOSE,
)
# A number after the street, as in "18 Clary St 2B". In "5 County Rd 12" it is the road's own.
BARE_UNIT_PATTERN = re.compile(
    r"""
    (?P<street>[0-9].*[a-z]\.?) (?:,|\s-)?\s
    (?P<unit>(?:[a-z]-?)?[1-9][0-9]{0,3}(?:-?[a-z])?)
    (?P<locality>[,\s].*|)
    """,
    re.IGNORECASE | re.VERBOSE,
)
COUNTRY_PATTERN = re.compile(r"[,\s]+(?:u\.?s\.?a?|united states(?: of america)?)\W*$", re.I)
ZIP_CODE_PATTERN = re.compile(r"(?<![0-9])([0-9]{5})(?:[-–\s]?[0-9]{4}|-[0-9]{0,3})?(?![0-9])")
REPEATED_SEPARATOR_PATTERN = re.compile(r"\s*,[\s,]*")
MAX_WORD_COUNT = 20


@dataclass(frozen=True)
class AddressQuery:
    # As typed, without the unit.
    text: str
    unit: str
    # Five digits, or empty.
    postcode: str
    words: list[str]


def split_postcode(text: str) -> tuple[str, str]:
    """Return `text` without its ZIP code, and that code. A leading number is a house number."""
    for match in reversed(list(ZIP_CODE_PATTERN.finditer(text))):
        before, after = text[: match.start()], text[match.end() :]
        has_street = any(character.isalpha() for character in before)
        if has_street and (text[0].isdigit() or not split_words(after)):
            return f"{before} {after}", match[1]
    return text, ""


def parse_query(typed_text: str) -> AddressQuery:
    text = " ".join(typed_text.split())
    unit = ", ".join(UNIT_PATTERN.findall(text))
    text = " ".join(UNIT_PATTERN.sub(" ", text).split())
    text = REPEATED_SEPARATOR_PATTERN.sub(", ", text).strip(", ")
    remainder, postcode = split_postcode(COUNTRY_PATTERN.sub("", text))
    return AddressQuery(text, unit, postcode, split_words(remainder)[:MAX_WORD_COUNT])


def split_bare_unit(query: AddressQuery) -> tuple[AddressQuery, str] | None:
    """Read an unlabelled number in `query` as its unit. Also return the preceding street's key."""
    match = None if query.unit else BARE_UNIT_PATTERN.fullmatch(query.text)
    if match is None:
        return None
    unit_query = replace(parse_query(match["street"] + match["locality"]), unit=match["unit"])
    return unit_query, build_key(match["street"])


def list_word_orders(words: list[str]) -> list[list[str]]:
    """Return `words` and, if a house number follows the street, the orders that put it first."""
    orders = [words]
    if words[0].isdigit():
        return orders
    for start in [index for index, word in enumerate(words) if word.isdigit()][:2]:
        # A house number has up to three words, as in "157 1/2 a".
        for end in range(start + 1, min(start + 3, len(words)) + 1):
            if words[end - 1].isalpha() and len(words[end - 1]) > 1:
                break
            orders.append(words[start:end] + words[:start] + words[end:])
    return orders
