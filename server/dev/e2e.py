"""The server for end-to-end tests: `python -m dev.e2e [DATABASE_URL]`.

Without DATABASE_URL it creates a database and drops it on exit. It listens on a free port, prints
both URLs as one line of JSON, and exits when its standard input closes.
"""

import asyncio
import json
import signal
import socket
import sys
from contextlib import suppress
from datetime import UTC, datetime

from dev.clock import SettableClock
from dev.control_routes import create_control_router
from dev.databases import create_temporary_database
from dev.mail_sink import Mail, run_mail_sink
from dev.serving import build_settings, create_server
from homerounds.accounts.passwords import password_context
from homerounds.main import create_app
from homerounds.migrate import prepare_database

MIN_BCRYPT_ROUNDS = 4


async def serve_api(database_url: str) -> None:
    listener = socket.create_server(("127.0.0.1", 0))
    url = f"http://127.0.0.1:{listener.getsockname()[1]}"
    clock = SettableClock(datetime.now(UTC))
    mailbox: list[Mail] = []
    async with run_mail_sink(mailbox.append) as smtp_url:
        settings = build_settings(database_url=database_url, smtp_url=smtp_url, public_url=url)
        app = create_app(settings, clock)
        app.include_router(
            create_control_router(context=app.state.context, clock=clock, mailbox=mailbox)
        )
        server = create_server(app)

        def stop_server() -> None:
            asyncio.get_running_loop().remove_reader(sys.stdin)
            server.should_exit = True

        # Standard input also closes when the test runner is killed, so no server is orphaned.
        asyncio.get_running_loop().add_reader(sys.stdin, stop_server)
        print(json.dumps({"url": url, "databaseUrl": database_url}), flush=True)
        await server.serve([listener])


def run_e2e_server(shared_database_url: str | None = None) -> None:
    password_context.update(bcrypt_sha256__rounds=MIN_BCRYPT_ROUNDS)
    if shared_database_url:
        asyncio.run(serve_api(shared_database_url))
        return
    with create_temporary_database("homerounds_e2e") as database_url:
        prepare_database(database_url)
        asyncio.run(serve_api(database_url))


if __name__ == "__main__":
    # The default action for SIGTERM would exit without dropping the database.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    with suppress(KeyboardInterrupt):
        run_e2e_server(*sys.argv[1:])
