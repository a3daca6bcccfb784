"""Checks that pg_dump and pg_restore bring back everything."""

from psycopg import sql

from fault_injection.checks import check_equal
from fault_injection.cluster import Cluster
from fault_injection.scenarios import DATABASE_NAME, System

RESTORED_DATABASE_NAME = "restored"
TABLE_NAMES = sql.SQL("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
TABLE_DIGEST = sql.SQL(
    "SELECT md5(string_agg(md5(stored_row::text), '' ORDER BY md5(stored_row::text)))"
    " FROM {} AS stored_row"
)


def calculate_table_digests(cluster: Cluster, database_name: str) -> dict[str, object]:
    return {
        name: cluster.execute_statement(TABLE_DIGEST.format(sql.Identifier(name)), database_name)
        for (name,) in cluster.execute_statement(TABLE_NAMES, database_name)
    }


async def restore_backup(system: System, *, photo_path: str, expected_photo: bytes) -> None:
    """The API must be stopped, so that no job changes a table between the dump and its check."""
    cluster, agency = system.cluster, system.agency
    source_url = cluster.build_url(DATABASE_NAME)
    restored_url = cluster.create_database(RESTORED_DATABASE_NAME)
    await cluster.run_program("pg_dump", "--format=custom", "--file=backup.dump", source_url)
    await cluster.run_program(
        "pg_restore",
        "--no-owner",
        "--single-transaction",
        f"--dbname={restored_url}",
        "backup.dump",
    )
    expected_digests = calculate_table_digests(cluster, DATABASE_NAME)
    digests = calculate_table_digests(cluster, RESTORED_DATABASE_NAME)
    changed_tables = [name for name in expected_digests if digests[name] != expected_digests[name]]
    check_equal(f"tables that differ among {len(expected_digests)}", changed_tables, [])
    async with system.api.serve_database(restored_url):
        photo = await agency.call_api(agency.manager, "GET", photo_path)
        check_equal("the restored photo is identical", photo.content == expected_photo, True)
        await agency.dispatch_visit(system.providers[0])
        print("  ok  a new visit was completed on the restored database")
