"""Streams addresses into the database through COPY, in the caller's transaction."""

from collections.abc import Iterable
from dataclasses import dataclass, field

from psycopg import Connection

from homerounds.places.candidates import ADDRESS_COLUMNS
from homerounds.places.geometry import Position, ZipArea
from homerounds.places.records import AddressBuilder, InvalidRecordError, SourceRecord

# Where a record is in its file, and the record or the reason that it could not be read.
LocatedRecord = tuple[str, SourceRecord | InvalidRecordError]

CREATE_STAGING_TABLE = """
    CREATE TEMPORARY TABLE staged_addresses (LIKE addresses, row_index bigint) ON COMMIT DROP
"""
# Of a file's repeated addresses, the first with a neighbourhood is kept. A stored address takes
# the file's position, and keeps its neighbourhood if the file has none.
MERGE_STAGED_ADDRESSES = f"""
    INSERT INTO addresses ({ADDRESS_COLUMNS})
    SELECT DISTINCT ON (street_key, locality_key) {ADDRESS_COLUMNS}
    FROM staged_addresses
    ORDER BY street_key, locality_key, neighbourhood = '', row_index
    ON CONFLICT (street_key, locality_key) DO UPDATE
    SET lat = excluded.lat,
        lng = excluded.lng,
        neighbourhood = coalesce(nullif(excluded.neighbourhood, ''), addresses.neighbourhood)
    WHERE (addresses.lat, addresses.lng) <> (excluded.lat, excluded.lng)
       OR excluded.neighbourhood NOT IN ('', addresses.neighbourhood)
"""


@dataclass
class SkippedRows:
    first_location: str
    row_count: int = 0


@dataclass
class ImportReport:
    # New addresses, and stored ones whose position or neighbourhood changed.
    loaded_count: int = 0
    # Repeated in the file, or already stored.
    duplicate_count: int = 0
    skipped_by_reason: dict[str, SkippedRows] = field(default_factory=dict)

    def add_skipped_row(self, location: str, error: InvalidRecordError) -> None:
        self.skipped_by_reason.setdefault(str(error), SkippedRows(location)).row_count += 1


def select_zip_areas(connection: Connection) -> dict[str, ZipArea]:
    rows = connection.execute("SELECT code, city, region, lat, lng FROM postcodes")
    return {
        code: ZipArea(city, region, Position(lat, lng)) for code, city, region, lat, lng in rows
    }


def import_records(
    connection: Connection,
    records: Iterable[LocatedRecord],
    *,
    default_city: str = "",
    default_region: str = "",
) -> ImportReport:
    builder = AddressBuilder(select_zip_areas(connection), default_city, default_region)
    report = ImportReport()
    staged_count = 0
    connection.execute(CREATE_STAGING_TABLE)
    copy_statement = f"COPY staged_addresses ({ADDRESS_COLUMNS}, row_index) FROM STDIN"
    with connection.cursor().copy(copy_statement) as copy:
        for location, record in records:
            if isinstance(record, InvalidRecordError):
                report.add_skipped_row(location, record)
                continue
            try:
                copy.write_row((*builder.build_address(record), staged_count))
                staged_count += 1
            except InvalidRecordError as error:
                report.add_skipped_row(location, error)

    report.loaded_count = connection.execute(MERGE_STAGED_ADDRESSES).rowcount
    report.duplicate_count = staged_count - report.loaded_count
    # Until the next vacuum, every word search would scan the index's list of pending entries.
    connection.execute("SELECT gin_clean_pending_list('ix_addresses_street_words')")
    connection.execute("ANALYZE addresses")
    return report
