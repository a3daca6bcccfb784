"""Opens an address file, plain, gzipped or zipped, as a stream of records."""

import gzip
import io
import zipfile
import zlib
from collections.abc import Iterator
from pathlib import PurePosixPath
from typing import IO

from homerounds.places.formats import (
    ColumnMapping,
    InvalidFileError,
    read_csv_records,
    read_geojson_records,
)
from homerounds.places.importer import LocatedRecord

MAX_LINE_LENGTH = 100_000
CSV_SUFFIXES = {".csv", ".tsv"}
GEOJSON_SUFFIXES = {".geojson", ".geojsonl", ".json", ".jsonl", ".ndjson"}
# macOS adds the first to archives, and OpenAddresses keeps statistics in the second.
IGNORED_DIRECTORIES = {"__macosx", "summary"}


def read_lines(stream: IO[bytes], encoding: str) -> Iterator[str]:
    try:
        text = io.TextIOWrapper(stream, encoding=encoding, newline="")
    except LookupError as error:
        raise InvalidFileError(f"--encoding {encoding!r} is not a known encoding") from error
    with text:
        while line := text.readline(MAX_LINE_LENGTH):
            if len(line) == MAX_LINE_LENGTH:
                raise InvalidFileError(
                    f"a line has {MAX_LINE_LENGTH:,} characters or more; put one record a line"
                )
            yield line


def get_suffix(name: str) -> str:
    return PurePosixPath(name.lower()).suffix


def is_address_member(name: str) -> bool:
    is_ignored = IGNORED_DIRECTORIES.intersection(PurePosixPath(name.lower()).parts)
    return not is_ignored and get_suffix(name) in CSV_SUFFIXES | GEOJSON_SUFFIXES


def read_archive(
    stream: IO[bytes], mapping: ColumnMapping, encoding: str
) -> Iterator[LocatedRecord]:
    with zipfile.ZipFile(stream) as archive:
        members = [member for member in archive.infolist() if is_address_member(member.filename)]
        if not members:
            raise InvalidFileError("the archive has no .csv or .geojson file")
        for member in members:
            name = member.filename
            try:
                for location, record in read_records(archive.open(member), name, mapping, encoding):
                    yield f"{name} {location}", record
            # zipfile raises RuntimeError for encryption and for unsupported compression.
            except (InvalidFileError, RuntimeError) as error:
                raise InvalidFileError(f"{name}: {error}") from error


def read_records(
    stream: IO[bytes], name: str, mapping: ColumnMapping, encoding: str
) -> Iterator[LocatedRecord]:
    """Read `stream` in the format that the suffix of `name` gives."""
    suffix = get_suffix(name)
    try:
        if suffix == ".zip":
            yield from read_archive(stream, mapping, encoding)
        elif suffix == ".gz":
            content = io.BufferedReader(gzip.GzipFile(fileobj=stream, mode="rb"))
            yield from read_records(content, name[: -len(suffix)], mapping, encoding)
        elif suffix in GEOJSON_SUFFIXES:
            yield from read_geojson_records(read_lines(stream, encoding), mapping)
        elif suffix in CSV_SUFFIXES | {".txt"}:
            yield from read_csv_records(read_lines(stream, encoding), mapping)
        else:
            raise InvalidFileError("its name must end in .csv or .geojson, plain, .gz or .zip")
    except UnicodeError as error:
        raise InvalidFileError(
            f"it is not {encoding.removesuffix('-sig')} text; save it as UTF-8, "
            "or give --encoding (such as cp1252 or utf-16)"
        ) from error
    except (zipfile.BadZipFile, gzip.BadGzipFile, zlib.error, EOFError) as error:
        raise InvalidFileError(f"it is damaged or incomplete ({error})") from error
