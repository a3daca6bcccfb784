"""Finds e-mail addresses in text pasted from a mail client, a document or a spreadsheet."""

import re
import unicodedata
from collections.abc import Iterator

from pydantic import TypeAdapter, ValidationError

from homerounds.schemas import Email

CELL_SEPARATOR = re.compile(r"[\r\n\t,;|、]")
WORD_SEPARATOR = re.compile(r'[\s<>()\[\]:/"“”]')
# Quotes, bullets and sentence punctuation around an address.
SURROUNDING_PUNCTUATION = "'\u2018’.!?*•-"
# An address whose @ was mistyped, such as sam.lakeside.example.
DOMAIN_SUFFIX = re.compile(r"\w\.[a-z]{2,}$")

EMAIL_ADAPTER: TypeAdapter[str] = TypeAdapter(Email)


def split_cells(pasted_text: str) -> list[str]:
    # Category Cf holds invisible characters, such as byte order marks and zero-width spaces.
    visible_text = "".join(
        character for character in pasted_text if unicodedata.category(character) != "Cf"
    )
    return CELL_SEPARATOR.split(unicodedata.normalize("NFKC", visible_text).replace("’", "'"))


def iterate_candidates(pasted_text: str) -> Iterator[str]:
    for cell in split_cells(pasted_text):
        words = [word.strip(SURROUNDING_PUNCTUATION) for word in WORD_SEPARATOR.split(cell)]
        if "@" in cell:
            yield from (word for word in words if "@" in word)
        else:
            yield from (word for word in words if DOMAIN_SUFFIX.search(word))


def find_email_candidates(pasted_text: str) -> list[str]:
    """Return the distinct words meant as addresses, valid or not. Names and titles are skipped."""
    return list(dict.fromkeys(word.lower() for word in iterate_candidates(pasted_text)))


def parse_email(candidate: str) -> str | None:
    try:
        return EMAIL_ADAPTER.validate_python(candidate)
    except ValidationError:
        return None
