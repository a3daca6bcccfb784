"""Grades how well a stored address matches the typed words."""

from enum import IntEnum
from typing import NamedTuple

from homerounds.places.candidates import AddressRow
from homerounds.places.geometry import Position, ZipArea, estimate_distance_km
from homerounds.places.words import GENERIC_WORDS, abbreviate_word, build_key, is_word_prefix

# Within this distance, an address that has no postcode may be in the typed ZIP code.
SAME_POSTCODE_DISTANCE_KM = 15
# Farther than this from the typed ZIP code, an address of the same name is another town's.
SIMILAR_ADDRESS_DISTANCE_KM = 50


class Grade(IntEnum):
    EXACT = 0
    # Words are unfinished or omitted, and none contradicts the address.
    PARTIAL = 1
    # A word or the ZIP code contradicts the address.
    SIMILAR = 2


class Match(NamedTuple):
    """Sorts best first."""

    grade: Grade
    unmatched_word_count: int
    skipped_word_count: int
    non_street_word_count: int
    address: AddressRow


def align_street(words: list[str], street_words: list[str]) -> list[int]:
    """Return the indexes of the `street_words` that the leading `words` match, in order."""
    indexes: list[int] = []
    for index, street_word in enumerate(street_words):
        if len(indexes) == len(words):
            break
        word = words[len(indexes)]
        # Only the last word can be an unfinished number: 18 is not 180.
        is_whole_number = street_word.isdigit() and len(indexes) < len(words) - 1
        if word == street_word if is_whole_number else is_word_prefix(word, street_word):
            indexes.append(index)
    return indexes


def is_street_word(word: str) -> bool:
    """Return whether `word` would continue a street line, as "nw" or "2" would."""
    return abbreviate_word(word) in GENERIC_WORDS or len(word) == 1 or not word.isalpha()


def is_in_town(address: AddressRow, *, area: ZipArea, locality_words: list[str]) -> bool:
    """Return whether the ZIP code or the typed `locality_words` name the town of `address`."""
    city_key = build_key(address.city)
    typed_key = " ".join(map(abbreviate_word, locality_words))
    return city_key == build_key(area.city) or f" {city_key} " in f" {typed_key} "


def match_address(
    address: AddressRow, *, words: list[str], postcode: str, area: ZipArea | None
) -> Match | None:
    """Return None if `address` is not worth offering. `area` is that of a known `postcode`."""
    street_words = address.street_key.split()
    indexes = align_street(words, street_words)
    if len(indexes) < min(2, len(words)) and words[0].isdigit():
        return None
    if not indexes:
        return None

    other_words = words[len(indexes) :]
    is_in_postcode = bool(postcode) and postcode == address.postcode
    if area and not is_in_postcode:
        distance_km = estimate_distance_km(area.centre, Position(address.lat, address.lng))
        if distance_km > SIMILAR_ADDRESS_DISTANCE_KM:
            return None
        is_in_postcode = (
            not address.postcode
            and distance_km <= SAME_POSTCODE_DISTANCE_KM
            and is_in_town(address, area=area, locality_words=other_words)
        )

    locality_words = address.locality_key.split()
    unmatched_words = [
        word
        for word in other_words
        if not any(is_word_prefix(word, locality_word) for locality_word in locality_words)
    ]
    if is_in_postcode and len(indexes) == len(street_words):
        # The ZIP code settles the town, whichever name was typed for it or for its state.
        unmatched_words = [
            word for word in other_words[:1] if word in unmatched_words and is_street_word(word)
        ]

    if unmatched_words or (postcode and not is_in_postcode):
        grade = Grade.SIMILAR
    elif [abbreviate_word(word) for word in words[: len(indexes)]] == street_words:
        grade = Grade.EXACT
    else:
        grade = Grade.PARTIAL
    skipped_word_count = indexes[-1] + 1 - len(indexes)
    return Match(grade, len(unmatched_words), skipped_word_count, len(other_words), address)
