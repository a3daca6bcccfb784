"""Runs `alembic check` on a temporary database: fails if the models need a new migration."""

from alembic import command

from dev.databases import create_temporary_database
from homerounds.migrate import build_alembic_config, upgrade_schema

if __name__ == "__main__":
    with create_temporary_database("homerounds_check") as database_url:
        upgrade_schema(database_url)
        command.check(build_alembic_config(database_url))
