"""Turns a source's record into an address row, or names the reason for skipping it."""

import re
from collections.abc import Mapping
from dataclasses import dataclass
from functools import lru_cache
from typing import NamedTuple

from homerounds.places.candidates import AddressRow
from homerounds.places.geometry import Position, ZipArea, estimate_distance_km
from homerounds.places.words import DIRECTIONS, build_key

MAX_FIELD_LENGTH = 100
MAX_REGION_CODE_LENGTH = 3
# Files repeat their streets, house numbers and towns, so each is normalised once.
CACHE_SIZE = 20_000
# Beyond this distance from a ZIP code's centre, the same digits are another country's postcode.
MAX_ZIP_DISTANCE_KM = 300
# A spreadsheet saves 02139 as 2139, 2139.0 or '02139, and may drop the hyphen of ZIP+4.
ZIP_CODE_PATTERN = re.compile(r"'?([0-9]{3,5})(?:[- ]?[0-9]{4})?(?:[.,]0+)?")
# A spreadsheet saves the house number 1800 as 1,800 or 1800.0.
NUMBER_FORMATTING_PATTERN = re.compile(r"(?<=[0-9])[., ](?=[0-9]{3}\b)|[.,]0{1,2}$")
CONTROL_CHARACTER_PATTERN = re.compile(r"[\x00-\x1f\ud800-\udfff]")
# A spreadsheet saves the house number 1-2 as 2-Jan or 1/2/2027.
DATE_PATTERN = re.compile(
    r"JAN|FEB|MAR|APR|MAY|JUN|JUL|AUG|SEP|OCT|NOV|DEC|/[0-9]+/|[0-9]{4}-[0-9]{2}-[0-9]{2}"
)
POSSESSIVE_PATTERN = re.compile(r"(?<=['’])S\b")
MISSING_VALUES = {"n/a", "#n/a", "na", "null", "<null>", "none", "nan", "-"}


class SourceRecord(NamedTuple):
    """The text of one record. With no `number`, `street` includes the house number."""

    number: str = ""
    street: str = ""
    city: str = ""
    region: str = ""
    postcode: str = ""
    neighbourhood: str = ""
    lat: str = ""
    lng: str = ""


class InvalidRecordError(Exception):
    """The message is the reason in the import report, where it follows "12 with"."""


def clean_text(text: str) -> str:
    cleaned_text = " ".join(text.split())
    if len(cleaned_text) > MAX_FIELD_LENGTH:
        raise InvalidRecordError(f"a value longer than {MAX_FIELD_LENGTH} characters")
    if CONTROL_CHARACTER_PATTERN.search(cleaned_text):
        raise InvalidRecordError("a control character")
    return "" if cleaned_text.lower() in MISSING_VALUES else cleaned_text


def capitalise_word(word: str) -> str:
    """Capitalise a lower-case `word`: "NW", "5th", "O'Brien" or "Mary's"."""
    if word in DIRECTIONS.values():
        return word.upper()
    if word[0].isdigit():
        return word
    return POSSESSIVE_PATTERN.sub("s", word.title())


@lru_cache(CACHE_SIZE)
def normalise_name(text: str) -> tuple[str, str]:
    """Return `text` for display, capitalised if it has one letter case, and its search key."""
    name = clean_text(text)
    if name.isupper() or name.islower():
        name = " ".join(map(capitalise_word, name.lower().split()))
    return name, build_key(name)


@lru_cache(CACHE_SIZE)
def normalise_house_number(text: str) -> tuple[str, str]:
    """Return `text` for display, and its search key."""
    number = NUMBER_FORMATTING_PATTERN.sub("", clean_text(text)).upper()
    if DATE_PATTERN.search(number):
        raise InvalidRecordError("a date in place of the house number")
    return number, build_key(number)


@lru_cache(CACHE_SIZE)
def normalise_locality(
    *, cities: tuple[str, ...], regions: tuple[str, ...], postcode: str
) -> tuple[str, str, str]:
    """Return the first of `cities` and of `regions` that is not blank, and the locality's key."""
    city, region = (
        next(filter(None, (normalise_name(text)[0] for text in texts)), "")
        for texts in (cities, regions)
    )
    if not city and not postcode:
        raise InvalidRecordError("no city or postcode (supply one with --city)")
    region = region.upper() if len(region) <= MAX_REGION_CODE_LENGTH else region
    return city, region, build_key(f"{city} {region} {postcode}")


def parse_position(record: SourceRecord) -> Position:
    if not record.lat.strip() or not record.lng.strip():
        raise InvalidRecordError("no coordinates")
    try:
        lat, lng = (
            float(text.replace(",", ".").replace("\N{MINUS SIGN}", "-"))
            for text in (record.lat, record.lng)
        )
    except ValueError as error:
        raise InvalidRecordError("coordinates that are not decimal numbers") from error
    if not (-90 <= lat <= 90 and -180 <= lng <= 180):
        raise InvalidRecordError("coordinates that are not in degrees")
    if lat == 0 or lng == 0:
        raise InvalidRecordError("no coordinates")
    return Position(lat, lng)


@dataclass(frozen=True)
class AddressBuilder:
    zip_areas: Mapping[str, ZipArea]
    default_city: str = ""
    default_region: str = ""

    def resolve_postcode(self, text: str, position: Position) -> tuple[str, ZipArea | None]:
        """Return the postcode, and its area if it is a known ZIP code near `position`."""
        postcode = clean_text(text).upper()
        match = ZIP_CODE_PATTERN.fullmatch(postcode)
        if match and (area := self.zip_areas.get(zip_code := match[1].zfill(5))):
            if estimate_distance_km(area.centre, position) <= MAX_ZIP_DISTANCE_KM:
                return zip_code, area
            for mistake in (
                Position(position.lng, position.lat),
                Position(position.lat, -position.lng),
            ):
                if estimate_distance_km(area.centre, mistake) <= MAX_ZIP_DISTANCE_KM:
                    raise InvalidRecordError(
                        "coordinates that are swapped or lack their minus sign"
                    )
        return postcode, None

    def build_address(self, record: SourceRecord) -> AddressRow:
        position = parse_position(record)
        street, street_key = normalise_name(record.street)
        if not street_key:
            raise InvalidRecordError("no street")
        number, number_key = normalise_house_number(record.number)
        street, street_key = f"{number} {street}".strip(), f"{number_key} {street_key}".strip()
        if not any(word.isdigit() for word in street_key.split()[:2]):
            raise InvalidRecordError("no house number")

        postcode, area = self.resolve_postcode(record.postcode, position)
        city, region, locality_key = normalise_locality(
            cities=(record.city, self.default_city, area.city if area else ""),
            regions=(record.region, self.default_region, area.region if area else ""),
            postcode=postcode,
        )
        neighbourhood = normalise_name(record.neighbourhood)[0]
        return AddressRow(
            street_key, locality_key, street, city, region, postcode, neighbourhood, *position
        )
