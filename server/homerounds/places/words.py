"""Normalises address text, in the same way for stored addresses and for queries."""

import re
import unicodedata
from functools import lru_cache

DIRECTIONS = {
    "north": "n", "south": "s", "east": "e", "west": "w",
    "northeast": "ne", "northwest": "nw", "southeast": "se", "southwest": "sw",
}  # fmt: skip
STREET_TERMS = {
    "alley": "aly", "avenue": "ave", "av": "ave", "boulevard": "blvd", "bypass": "byp",
    "center": "ctr", "centre": "ctr", "circle": "cir", "court": "ct", "cove": "cv",
    "creek": "crk", "crescent": "cres", "crossing": "xing", "drive": "dr", "expressway": "expy",
    "extension": "ext", "fort": "ft", "freeway": "fwy", "gardens": "gdns", "grove": "grv",
    "heights": "hts", "highway": "hwy", "hill": "hl", "junction": "jct", "landing": "lndg",
    "lane": "ln", "mount": "mt", "mountain": "mtn", "park": "pk", "parkway": "pkwy",
    "pky": "pkwy", "place": "pl", "plaza": "plz", "point": "pt", "ridge": "rdg", "road": "rd",
    "route": "rte", "saint": "st", "square": "sq", "street": "st", "str": "st",
    "terrace": "ter", "terr": "ter", "trail": "trl", "turnpike": "tpke", "way": "wy",
}  # fmt: skip
ORDINALS = {
    "first": "1st", "second": "2nd", "third": "3rd", "fourth": "4th", "fifth": "5th",
    "sixth": "6th", "seventh": "7th", "eighth": "8th", "ninth": "9th", "tenth": "10th",
    "eleventh": "11th", "twelfth": "12th",
}  # fmt: skip
# Stored keys are built with these, so a change needs a migration that rebuilds the keys.
ABBREVIATIONS = DIRECTIONS | STREET_TERMS | ORDINALS
DIRECTION_WORDS = {*DIRECTIONS, *DIRECTIONS.values()}
GENERIC_WORDS = {*DIRECTIONS.values(), *STREET_TERMS.values()}

# A fraction, a number with its ordinal suffix, or letters. "11A" and "11-A" are both two words.
WORD_PATTERN = re.compile(r"[0-9]+/[0-9]+|[0-9]+(?:(?:st|nd|rd|th)\b)?|[^\W0-9_]+")
IGNORED_PATTERN = re.compile(r"['’\u0300-\u036f]")
SPLIT_DIRECTION_PATTERN = re.compile(
    r"\b(?:(n)(?:orth)?|(s)(?:outh)?)\W+(?:(e)(?:ast)?|(w)(?:est)?)\b"
)


def split_words(text: str) -> list[str]:
    """Return the words of `text` in lower case, without accents or punctuation."""
    plain_text = IGNORED_PATTERN.sub(
        "", unicodedata.normalize("NFKD", text.replace("½", " 1/2")).casefold()
    )
    return WORD_PATTERN.findall(SPLIT_DIRECTION_PATTERN.sub(r"\1\2\3\4", plain_text))


def abbreviate_word(word: str) -> str:
    return ABBREVIATIONS.get(word, word)


def build_key(text: str) -> str:
    """Return the search key of `text`: "18 Clary Street" gives "18 clary st"."""
    return " ".join(map(abbreviate_word, split_words(text)))


@lru_cache(maxsize=1024)
def list_abbreviations(prefix: str) -> set[str]:
    """Return the abbreviation of each word that starts with `prefix`: "stre" gives {"st"}."""
    return {short for word, short in ABBREVIATIONS.items() if word.startswith(prefix)}


def is_word_prefix(typed_word: str, key_word: str) -> bool:
    """Return whether `typed_word` starts `key_word` or the word that it abbreviates."""
    return key_word.startswith(typed_word) or key_word in list_abbreviations(typed_word)
