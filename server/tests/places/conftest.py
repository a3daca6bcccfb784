import psycopg
import pytest
from typer.testing import CliRunner

from homerounds import cli

POSTCODES = [
    ("02139", "Cambridge", "MA", 42.3647, -71.1042),
    ("02140", "Cambridge", "MA", 42.3932, -71.1338),
    ("12345", "Schenectady", "NY", 42.8142, -73.9396),
    ("33101", "Miami", "FL", 25.7791, -80.1978),
    ("80249", "Denver", "CO", 39.7783, -104.7557),
]


@pytest.fixture
def connection(settings):
    """An autocommit connection to a database that has only POSTCODES."""
    with psycopg.connect(str(settings.database_url), autocommit=True) as connection:
        connection.cursor().executemany(
            "INSERT INTO postcodes (code, city, region, lat, lng, has_street_delivery)"
            " VALUES (%s, %s, %s, %s, %s, true)",
            POSTCODES,
        )
        yield connection


@pytest.fixture
def run_command(database_url, tmp_path, monkeypatch):
    # Keeps a developer's .env file out of the settings.
    monkeypatch.chdir(tmp_path)

    def invoke_command(*arguments, database_url=database_url):
        environment = {"DATABASE_URL": database_url}
        return CliRunner().invoke(cli.app, arguments, env=environment, catch_exceptions=False)

    return invoke_command


@pytest.fixture
def import_file(connection, run_command, tmp_path):
    def write_and_import_file(content, *options, name="addresses.csv"):
        (tmp_path / name).write_bytes(content.encode() if isinstance(content, str) else content)
        return run_command("import-addresses", name, *options)

    return write_and_import_file


@pytest.fixture
def select_addresses(connection):
    return lambda: connection.execute(
        "SELECT street_line, city, region, postcode, neighbourhood, lat, lng"
        " FROM addresses ORDER BY street_key, locality_key"
    ).fetchall()
