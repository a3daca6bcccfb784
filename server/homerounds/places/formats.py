"""Reads records from CSV and from line-delimited GeoJSON."""

import csv
import json
import re
from collections.abc import Iterator, Mapping
from functools import lru_cache
from itertools import islice

from homerounds.places.importer import LocatedRecord
from homerounds.places.records import InvalidRecordError, SourceRecord

CSV_DELIMITERS = ",;\t|"
MAX_HEADER_LINE_NUMBER = 20
# The names that are read without an option, in order of preference, by field of SourceRecord.
DEFAULT_COLUMN_NAMES = {
    "number": ("number", "housenumber"),
    "street": ("street", "streetname"),
    "city": ("city",),
    "region": ("region", "state"),
    "postcode": ("postcode", "zip", "zipcode", "postalcode"),
    "neighbourhood": ("neighbourhood", "neighborhood"),
    "lat": ("lat", "latitude"),
    "lng": ("lon", "lng", "long", "longitude"),
}
REQUIRED_FIELDS = ("street", "lat", "lng")

# The column or property that holds each field of SourceRecord, where it is not a default one.
ColumnMapping = Mapping[str, str]


class InvalidFileError(Exception):
    """The file cannot be imported. The message names the cause for the operator."""


def normalise_column_name(name: str) -> str:
    return re.sub(r"[\W_]", "", name).casefold()


def find_column_indexes(header: list[str], mapping: ColumnMapping) -> dict[str, int]:
    """Return the index in `header` of each field that it has."""
    names = [normalise_column_name(name) for name in header]
    indexes = {}
    for field, default_names in DEFAULT_COLUMN_NAMES.items():
        accepted = [normalise_column_name(mapping[field])] if field in mapping else default_names
        if name := next((name for name in accepted if name in names), None):
            indexes[field] = names.index(name)
    return indexes


def read_header(lines: Iterator[str], mapping: ColumnMapping) -> tuple[list[str], str, int]:
    """Consume `lines` up to the header. Return its names, its delimiter and its line number."""
    required_fields = {*REQUIRED_FIELDS, *mapping}
    closest_header: list[str] = []
    missing_fields = required_fields
    for line_number, line in enumerate(islice(lines, MAX_HEADER_LINE_NUMBER), start=1):
        for delimiter in CSV_DELIMITERS:
            header = next(csv.reader([line], delimiter=delimiter, skipinitialspace=True))
            missing = required_fields - find_column_indexes(header, mapping).keys()
            if not missing:
                return header, delimiter, line_number
            if not closest_header or len(missing) < len(missing_fields):
                closest_header, missing_fields = header, missing
    if not closest_header:
        raise InvalidFileError("it is empty")
    options = ", ".join(f"--{field}-column" for field in sorted(missing_fields))
    columns = ", ".join(closest_header)[:300]
    raise InvalidFileError(f"no column found for {options}; the header has {columns!r}")


def read_csv_records(lines: Iterator[str], mapping: ColumnMapping) -> Iterator[LocatedRecord]:
    header, delimiter, header_line_number = read_header(lines, mapping)
    indexes_by_field = find_column_indexes(header, mapping)
    indexes = [indexes_by_field.get(field) for field in SourceRecord._fields]
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True)
    line_number = header_line_number
    try:
        for cells in reader:
            line_number = header_line_number + reader.line_num
            if not "".join(cells).strip() or cells == header:
                continue
            if "".join(cells[len(header) :]).strip():
                yield f"line {line_number}", InvalidRecordError("more values than columns")
                continue
            cells += [""] * (len(header) - len(cells))
            values = ["" if index is None else cells[index] for index in indexes]
            yield f"line {line_number}", SourceRecord(*values)
    except csv.Error as error:
        raise InvalidFileError(f"line {line_number + 1} is not valid CSV ({error})") from error


def convert_feature(feature: object, mapping: ColumnMapping) -> SourceRecord | InvalidRecordError:
    match feature:
        case {
            "geometry": {"type": "Point", "coordinates": [lng, lat, *_]},
            "properties": dict(properties),
        }:
            values = ["" if value is None else str(value) for value in properties.values()]
            indexes = index_properties(tuple(properties), tuple(mapping.items()))
            fields = {field: values[index] for field, index in indexes.items()}
            return SourceRecord(**fields | {"lat": str(lat), "lng": str(lng)})
        case {"geometry": None}:
            return InvalidRecordError("no coordinates")
        case _:
            return InvalidRecordError("no Point geometry or no properties")


@lru_cache(maxsize=100)
def index_properties(
    names: tuple[str, ...], mapping_items: tuple[tuple[str, str], ...]
) -> dict[str, int]:
    return find_column_indexes(list(names), dict(mapping_items))


def read_geojson_records(lines: Iterator[str], mapping: ColumnMapping) -> Iterator[LocatedRecord]:
    for line_number, line in enumerate(lines, start=1):
        if not line.strip():
            continue
        try:
            feature = json.loads(line)
        except (ValueError, RecursionError) as error:
            raise InvalidFileError(
                f"line {line_number} is not valid JSON; GeoJSON must have one Feature a line"
            ) from error
        if isinstance(feature, dict) and "features" in feature:
            raise InvalidFileError(
                "it is a FeatureCollection; GeoJSON must have one Feature a line"
            )
        yield f"line {line_number}", convert_feature(feature, mapping)
