import pytest

from tests.production.helpers import (
    EXIT_TIMEOUT_SECONDS,
    SMTP_PASSWORD,
    build_environment,
    run_uvicorn,
)

SHORT_SECRET = "a-secret-of-only-31-characters!"


@pytest.fixture
def environment(database_url):
    return build_environment(database_url)


def run_until_exit(environment, directory, *options):
    log_path = directory / "server.log"
    arguments = ["homerounds.main:create_app", *options]
    with run_uvicorn(arguments, environment, log_path) as (process, _port):
        return process.wait(EXIT_TIMEOUT_SECONDS), log_path.read_text()


def test_missing_jwt_secret_exits_with_one_line(environment, tmp_path):
    del environment["JWT_SECRET"]

    assert run_until_exit(environment, tmp_path) == (
        3,
        "ERROR: homerounds.main: Invalid setting JWT_SECRET: Field required\n",
    )


def test_short_jwt_secret_stops_every_worker(environment, tmp_path):
    environment["JWT_SECRET"] = SHORT_SECRET

    _exit_status, log = run_until_exit(environment, tmp_path, "--workers", "2")

    assert "Invalid setting JWT_SECRET: Value error, use at least 32 characters" in log


def test_invalid_settings_are_not_printed(environment, tmp_path):
    environment |= {"JWT_SECRET": SHORT_SECRET, "SMTP_URL": f"imap://user:{SMTP_PASSWORD}@host"}

    _exit_status, log = run_until_exit(environment, tmp_path)

    assert log.count("Invalid setting") == 2
    assert [secret for secret in (SHORT_SECRET, SMTP_PASSWORD) if secret in log] == []
