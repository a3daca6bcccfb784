from concurrent.futures import ThreadPoolExecutor

import psycopg
import pytest

from dev.databases import create_temporary_database, replace_database_name
from homerounds.migrate import prepare_database


@pytest.fixture
def empty_database_url():
    with create_temporary_database("homerounds_test") as url:
        yield url


def test_concurrent_preparation_loads_the_bundled_data_once(empty_database_url):
    with ThreadPoolExecutor() as executor:
        list(executor.map(prepare_database, [empty_database_url] * 2))

    with psycopg.connect(empty_database_url) as connection:
        postcode_count, unplaced_count, address_count = connection.execute(
            "SELECT count(*), count(*) FILTER (WHERE lat = 0), (SELECT count(*) FROM addresses)"
            " FROM postcodes"
        ).fetchone()
    assert postcode_count > 40_000
    assert unplaced_count == 0
    assert address_count > 3_800


@pytest.mark.parametrize("url", [None, "mysql://user:secret@localhost/homerounds"])
def test_missing_or_invalid_database_url_is_one_line(run_command, url):
    result = run_command("migrate", database_url=url)

    assert (result.exit_code, result.stderr) == (
        1,
        "Error: set DATABASE_URL to a URL such as postgresql://user@host/homerounds.\n",
    )


def test_failed_connection_is_one_line(run_command, database_url):
    result = run_command("migrate", database_url=replace_database_name(database_url, "absent"))

    [message] = result.stderr.splitlines()
    assert message.startswith("Error: cannot use the database at DATABASE_URL")


def test_import_before_migration_names_the_command_to_run(
    run_command, empty_database_url, tmp_path
):
    (tmp_path / "a.csv").touch()

    result = run_command("import-addresses", "a.csv", database_url=empty_database_url)

    assert "run `homerounds migrate`" in result.stderr


def test_missing_file_is_one_line(run_command):
    result = run_command("import-addresses", "a.csv")

    assert result.stderr == "Error: cannot read a.csv: No such file or directory.\n"
