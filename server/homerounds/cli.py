import json
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Annotated, NoReturn

import psycopg
import rich.progress
import sqlalchemy.exc
import typer
from pydantic import ValidationError
from rich.console import Console

from homerounds.main import create_api
from homerounds.migrate import open_connection, prepare_database
from homerounds.places.files import read_records
from homerounds.places.formats import InvalidFileError
from homerounds.places.importer import ImportReport, import_records
from homerounds.settings import DatabaseSettings

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)

ColumnName = Annotated[str, typer.Option(metavar="NAME", rich_help_panel="Columns")]


def exit_with_error(message: str) -> NoReturn:
    typer.echo(f"Error: {message}", err=True)
    raise typer.Exit(1)


@contextmanager
def use_database_url() -> Iterator[str]:
    """Yield DATABASE_URL, and turn a failure of that setting or its database into one line."""
    try:
        database_url = str(DatabaseSettings().database_url)
    except ValidationError:
        exit_with_error("set DATABASE_URL to a URL such as postgresql://user@host/homerounds.")
    try:
        yield database_url
    except psycopg.errors.UndefinedTable:
        exit_with_error("the database at DATABASE_URL lacks tables; run `homerounds migrate`.")
    except (psycopg.Error, sqlalchemy.exc.DBAPIError) as error:
        cause = str(error).partition("\n")[0]
        exit_with_error(f"cannot use the database at DATABASE_URL: {cause}")


def print_report(report: ImportReport) -> None:
    skipped_count = sum(rows.row_count for rows in report.skipped_by_reason.values())
    typer.echo(f"Loaded: {report.loaded_count:,}")
    typer.echo(f"Duplicates: {report.duplicate_count:,}")
    typer.echo(f"Skipped: {skipped_count:,}")
    for reason, rows in report.skipped_by_reason.items():
        typer.echo(f"  {rows.row_count:,} with {reason}, first at {rows.first_location}")


@app.command("migrate")
def migrate_database() -> None:
    """Bring the database at DATABASE_URL up to date, and load the bundled addresses if absent."""
    with use_database_url() as database_url:
        prepare_database(database_url)
    typer.echo("The database is up to date.")


@app.command()
def import_addresses(
    path: Annotated[Path, typer.Argument(metavar="FILE")],
    city: Annotated[str, typer.Option(help="For rows that have no city.")] = "",
    region: Annotated[str, typer.Option(help="For rows that have no state or region.")] = "",
    encoding: Annotated[str, typer.Option(help="The file's text encoding.")] = "utf-8-sig",
    number_column: ColumnName = "",
    street_column: ColumnName = "",
    city_column: ColumnName = "",
    region_column: ColumnName = "",
    postcode_column: ColumnName = "",
    neighbourhood_column: ColumnName = "",
    lat_column: ColumnName = "",
    lng_column: ColumnName = "",
) -> None:
    """Load FILE: CSV or line-delimited GeoJSON, plain, gzipped or zipped.

    OpenAddresses files need no column options. With no number column, the street column
    includes the house number.
    """
    column_names = {
        "number": number_column,
        "street": street_column,
        "city": city_column,
        "region": region_column,
        "postcode": postcode_column,
        "neighbourhood": neighbourhood_column,
        "lat": lat_column,
        "lng": lng_column,
    }
    mapping = {field: name for field, name in column_names.items() if name}
    console = Console(stderr=True)
    try:
        with (
            use_database_url() as database_url,
            open_connection(database_url) as connection,
            rich.progress.open(
                path,
                "rb",
                description="Reading, then indexing",
                console=console,
                transient=True,
                disable=not console.is_terminal,
            ) as stream,
        ):
            records = read_records(stream, path.name, mapping, encoding)
            report = import_records(connection, records, default_city=city, default_region=region)
    except InvalidFileError as error:
        exit_with_error(f"cannot import {path}: {error}.")
    except OSError as error:
        exit_with_error(f"cannot read {path}: {error.strerror}.")
    print_report(report)
    if report.loaded_count + report.duplicate_count == 0:
        exit_with_error(f"{path} has no usable address.")


@app.command()
def export_openapi(output_path: Path) -> None:
    """Write the API's OpenAPI document to OUTPUT_PATH."""
    output_path.write_text(json.dumps(create_api().openapi(), indent=2) + "\n")
