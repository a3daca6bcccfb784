import psycopg
from alembic import command
from alembic.config import Config
from sqlalchemy import make_url

from homerounds.database import CONNECT_TIMEOUT_SECONDS
from homerounds.places.bundled import load_bundled_data_if_absent


def open_connection(database_url: str) -> psycopg.Connection:
    """Open a synchronous connection. As a context manager, it commits or rolls back on exit."""
    url = make_url(database_url).set(drivername="postgresql")
    return psycopg.connect(
        url.render_as_string(hide_password=False), connect_timeout=CONNECT_TIMEOUT_SECONDS
    )


def build_alembic_config(database_url: str) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "homerounds:migrations")
    return config


def upgrade_schema(database_url: str) -> None:
    command.upgrade(build_alembic_config(database_url), "head")


def prepare_database(database_url: str) -> None:
    """Make the database at `database_url` ready to serve. Running it again changes nothing."""
    with open_connection(database_url) as connection:
        # Servers that start together take turns.
        connection.execute("SELECT pg_advisory_xact_lock(hashtext('prepare_database'))")
        upgrade_schema(database_url)
        load_bundled_data_if_absent(connection)
