import os
import socket
import subprocess
import sys
from contextlib import contextmanager
from pathlib import Path

EXIT_TIMEOUT_SECONDS = 60
JWT_SECRET = "a-secret-for-tests-of-at-least-32-characters"
SMTP_PASSWORD = "smtp-password-marker"


def build_environment(database_url):
    return os.environ | {
        "PYTHONPATH": str(Path(__file__).parents[2]),
        "DATABASE_URL": database_url,
        "JWT_SECRET": JWT_SECRET,
        "SMTP_URL": f"smtp://user:{SMTP_PASSWORD}@127.0.0.1:1025",
        "EMAIL_FROM": "no-reply@homerounds.example",
        "PUBLIC_URL": "https://homerounds.example",
    }


@contextmanager
def run_uvicorn(arguments, environment, log_path):
    """Run Uvicorn's command line on loopback, and yield its process and port."""
    with socket.create_server(("127.0.0.1", 0)) as listener, log_path.open("w") as log_file:
        descriptor = listener.fileno()
        process = subprocess.Popen(
            [sys.executable, "-m", "uvicorn", "--fd", str(descriptor), "--factory", *arguments],
            env=environment,
            # A directory with no .env file.
            cwd=log_path.parent,
            pass_fds=[descriptor],
            stdout=log_file,
            stderr=log_file,
        )
        try:
            yield process, listener.getsockname()[1]
        finally:
            process.terminate()
            process.wait(EXIT_TIMEOUT_SECONDS)
