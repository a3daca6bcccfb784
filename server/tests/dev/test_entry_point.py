import os
import socket
import subprocess
import sys
from pathlib import Path


def test_unreachable_database_gives_one_line_that_names_database_url():
    # A bound socket that does not listen refuses every connection.
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        database_url = f"postgresql://127.0.0.1:{closed_socket.getsockname()[1]}/homerounds"

        result = subprocess.run(
            [sys.executable, "-m", "dev"],
            cwd=Path(__file__).parents[2],
            env=os.environ | {"DATABASE_URL": database_url},
            capture_output=True,
            text=True,
        )

    [line] = result.stderr.splitlines()
    assert "DATABASE_URL" in line
    assert result.returncode == 1
