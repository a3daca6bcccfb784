"""The API under its production command, and the SMTP server that it sends to."""

import asyncio
import os
import re
import secrets
import signal
import subprocess
import sys
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from pathlib import Path

from aiosmtpd.smtp import SMTP

from dev.mail_sink import Mail, MailHandler
from fault_injection.checks import wait_until

WORKER_COUNT = 2


@dataclass(frozen=True)
class ApiServer:
    port: int
    smtp_port: int
    log_path: Path
    jwt_secret: str = field(default_factory=secrets.token_hex)

    @property
    def url(self) -> str:
        return f"http://127.0.0.1:{self.port}"

    def count_log_lines(self, text: str) -> int:
        return self.log_path.read_text().count(text)

    def count_worker_starts(self) -> int:
        return self.count_log_lines("Application startup complete")

    def get_worker_ids(self) -> list[int]:
        """Return the process ids of the workers that started last."""
        matches = re.findall(r"Started server process \[(\d+)]", self.log_path.read_text())
        return [int(match) for match in matches[-WORKER_COUNT:]]

    async def kill_worker(self, process_id: int) -> None:
        start_count = self.count_worker_starts()
        os.kill(process_id, signal.SIGKILL)
        await wait_until(
            "Uvicorn replaced the killed worker", lambda: self.count_worker_starts() > start_count
        )

    @asynccontextmanager
    async def serve_database(self, database_url: str) -> AsyncIterator[None]:
        expected_start_count = self.count_worker_starts() + WORKER_COUNT
        with self.log_path.open("a") as log_file:
            process = await asyncio.create_subprocess_exec(
                *[sys.executable, "-m", "uvicorn", "--factory", "homerounds.main:create_app"],
                *["--host=127.0.0.1", f"--port={self.port}", f"--workers={WORKER_COUNT}"],
                "--timeout-worker-healthcheck=30",
                env={
                    "DATABASE_URL": database_url,
                    "JWT_SECRET": self.jwt_secret,
                    "SMTP_URL": f"smtp://127.0.0.1:{self.smtp_port}",
                    "EMAIL_FROM": "no-reply@homerounds.example",
                    "PUBLIC_URL": self.url,
                },
                # A directory with no .env file.
                cwd=self.log_path.parent,
                stdout=log_file,
                stderr=subprocess.STDOUT,
            )
        try:
            await wait_until(
                f"{WORKER_COUNT} workers started",
                lambda: self.count_worker_starts() >= expected_start_count,
            )
            yield
        finally:
            if process.returncode is None:
                process.terminate()
            await process.wait()


class SmtpServer:
    def __init__(self, port: int) -> None:
        self.port = port
        self.mailbox: list[Mail] = []

    async def start(self) -> None:
        self.server = await asyncio.get_running_loop().create_server(
            lambda: SMTP(MailHandler(self.mailbox.append), hostname="localhost"),
            "127.0.0.1",
            self.port,
        )

    def stop(self) -> None:
        self.server.close()

    def count_emails(self, recipient: str) -> int:
        return sum(mail.recipient == recipient for mail in self.mailbox)
