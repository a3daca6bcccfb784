"""Creates and drops databases on the PostgreSQL server that DATABASE_URL names."""

import os
import secrets
from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
from psycopg import sql
from sqlalchemy import make_url

# The Unix socket, because a stock PostgreSQL asks for a password over TCP.
DEFAULT_DATABASE_URL = "postgresql:///homerounds_dev"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL)


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


def connect_to_server(database_url: str) -> psycopg.Connection:
    return psycopg.connect(
        replace_database_name(database_url, "postgres"), autocommit=True, connect_timeout=5
    )


def create_database_if_absent(database_url: str) -> None:
    name = str(make_url(database_url).database)
    with connect_to_server(database_url) as connection:
        if connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount == 0:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def copy_database(database_url: str, *, template_name: str) -> None:
    name = str(make_url(database_url).database)
    command = sql.SQL("CREATE DATABASE {} TEMPLATE {} STRATEGY FILE_COPY")
    with connect_to_server(database_url) as connection:
        connection.execute(command.format(sql.Identifier(name), sql.Identifier(template_name)))


def drop_database(database_url: str) -> None:
    name = str(make_url(database_url).database)
    with connect_to_server(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE {} WITH (FORCE)").format(sql.Identifier(name)))


@contextmanager
def create_temporary_database(prefix: str, *, template_name: str | None = None) -> Iterator[str]:
    """Yield the URL of a new database, empty or a copy of `template_name`, and drop it on exit."""
    database_url = replace_database_name(get_database_url(), f"{prefix}_{secrets.token_hex(4)}")
    if template_name is None:
        create_database_if_absent(database_url)
    else:
        copy_database(database_url, template_name=template_name)
    try:
        yield database_url
    finally:
        drop_database(database_url)
