"""The development server: `python -m dev`. Reads DATABASE_URL, API_HOST and API_PORT."""

import asyncio
import os
import socket
import sys
from contextlib import suppress

import psycopg

from dev.databases import create_database_if_absent, get_database_url
from dev.demo.people import DEMO_PASSWORD, LOGINS
from dev.demo.seed import seed_demo
from dev.mail_sink import Mail, run_mail_sink
from dev.serving import build_settings, create_server
from homerounds.main import create_app
from homerounds.migrate import prepare_database


def print_mail(mail: Mail) -> None:
    print(f"\nE-mail to {mail.recipient}: {mail.subject}\n\n{mail.text}", flush=True)


def print_urls_and_logins(api_url: str) -> None:
    print("\nPreview   http://localhost:5173")
    print(f"API       {api_url}")
    print(f"Password  {DEMO_PASSWORD}")
    for person, description in LOGINS:
        print(f"Login     {person.email:<24} {description}")
    print("\nE-mail is printed here and not delivered.", flush=True)


async def serve_api(database_url: str, listener: socket.socket) -> None:
    api_url = f"http://localhost:{listener.getsockname()[1]}"
    async with run_mail_sink(print_mail) as smtp_url:
        app = create_app(
            build_settings(database_url=database_url, smtp_url=smtp_url, public_url=api_url)
        )
        await seed_demo(app.state.context)
        print_urls_and_logins(api_url)
        await create_server(app).serve([listener])


def open_listener() -> socket.socket:
    host = os.environ.get("API_HOST", "127.0.0.1")
    port = int(os.environ.get("API_PORT", "8000"))
    try:
        return socket.create_server((host, port))
    except OSError as error:
        sys.exit(f"Cannot listen on API_HOST={host} API_PORT={port}: {error.strerror}")


def run_development_server() -> None:
    database_url = get_database_url()
    try:
        create_database_if_absent(database_url)
    except psycopg.Error as error:
        cause = str(error).splitlines()[0]
        sys.exit(f"Cannot use PostgreSQL. Start it, or set DATABASE_URL to another one ({cause})")
    with open_listener() as listener:
        prepare_database(database_url)
        asyncio.run(serve_api(database_url, listener))


if __name__ == "__main__":
    with suppress(KeyboardInterrupt):
        run_development_server()
