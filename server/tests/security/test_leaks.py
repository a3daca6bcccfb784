import json
from dataclasses import replace
from datetime import UTC, datetime, timedelta

import httpx
import pytest
from sqlalchemy import text

from dev.control_routes import run_jobs
from dev.mail_sink import run_mail_sink
from tests.accounts.helpers import accept_invite, create_invite, sign_in
from tests.factories import PASSWORD
from tests.live.helpers import authenticate_socket, receive_pending_messages
from tests.production.helpers import build_environment, run_uvicorn
from tests.security.journey import Journey
from tests.security.markers import MARKERS, TEXT_MARKER, build_marked_request, find_markers
from tests.visits.helpers import build_window, get_request

START_TIMEOUT_SECONDS = 120


@pytest.fixture
async def users(factory, organisation, admin, nurse):
    return {
        "owner": admin,
        "provider": nurse,
        "bystander": await factory.create_provider(organisation),
    }


async def test_markers_are_found_where_they_belong(clock, users):
    request = await Journey(**users, now=clock.get_time()).create_accepted_visit()

    detail = await get_request(users["provider"], request)

    assert find_markers(json.dumps(detail, ensure_ascii=False)) == MARKERS


async def test_no_marker_leaves_through_another_channel(context, clock, mailer, users, open_socket):
    sockets = [(await open_socket(user), user) for user in users.values()]
    journey = Journey(**users, now=clock.get_time())

    await journey.run_all_steps()
    for _ in range(4):
        clock.advance_time(timedelta(hours=2))
        await run_jobs(context)

    messages = [
        message
        for websocket, user in sockets
        for message in await receive_pending_messages(context, websocket, user)
    ]
    outputs = {
        "responses": journey.restricted_responses,
        "pushes": [message for message in messages if message["type"] == "push"],
        "events": [message for message in messages if message["type"] != "push"],
        "emails": mailer.sent_emails,
        "access_log": (await users["owner"].client.get("/access-log")).json()["items"],
    }
    assert all(outputs.values())
    assert [channel for channel, items in outputs.items() if find_markers(str(items))] == []


@pytest.fixture
async def production_url(database_url, tmp_path):
    """Uvicorn's command line at its most verbose, which writes to server.log in `tmp_path`."""
    arguments = ["homerounds.main:create_app", "--log-level", "trace"]
    async with run_mail_sink(lambda mail: None) as smtp_url:
        environment = build_environment(database_url) | {"SMTP_URL": smtp_url}
        with run_uvicorn(arguments, environment, tmp_path / "server.log") as (_, port):
            yield f"http://127.0.0.1:{port}"


def create_client(base_url, **options):
    # Uvicorn closes a connection after a 500, which would fail the next call on it.
    limits = httpx.Limits(max_keepalive_connections=0)
    return httpx.AsyncClient(
        base_url=base_url, limits=limits, timeout=START_TIMEOUT_SECONDS, **options
    )


async def sign_in_at(base_url, user):
    token = (await sign_in(create_client(base_url), user.email)).json()["token"]
    client = create_client(base_url, headers={"Authorization": f"Bearer {token}"})
    return replace(user, token=token, client=client)


async def cause_sql_error(factory, owner, body):
    """PostgreSQL quotes the whole failing row when a check constraint refuses it."""
    alter_table = "ALTER TABLE visit_requests"
    await factory.execute_statement(
        text(f"{alter_table} ADD CONSTRAINT fail CHECK (false) NOT VALID")
    )
    try:
        await owner.client.post("/requests", json=body)
    finally:
        await factory.execute_statement(text(f"{alter_table} DROP CONSTRAINT fail"))


async def test_no_marker_or_credential_reaches_the_log(factory, users, production_url, tmp_path):
    users = {name: await sign_in_at(production_url, user) for name, user in users.items()}
    owner, now = users["owner"], datetime.now(UTC)
    socket_url = f"{production_url.replace('http', 'ws')}/live?token={owner.token}"

    async with authenticate_socket(socket_url, owner):
        await Journey(**users, now=now).run_all_steps()
    body = build_marked_request(**build_window(now + timedelta(days=1)))
    await cause_sql_error(factory, owner, body)
    await owner.client.post("/requests", json=body | {"durationMin": TEXT_MARKER})
    invite_token = (await create_invite(owner))["inviteToken"]
    await accept_invite(create_client(production_url), invite_token)

    log_text = (tmp_path / "server.log").read_text()
    credentials = [PASSWORD, invite_token, *(user.token for user in users.values())]
    assert "GET /requests/patients" in log_text
    assert "IntegrityError" in log_text
    assert find_markers(log_text, [*MARKERS, *credentials]) == []
