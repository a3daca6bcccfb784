import json

import httpx
import pytest
from websockets import ConnectionClosed
from websockets.sync.client import connect

from tests.production.helpers import build_environment, run_uvicorn

PATIENT_MARKER = "Zebediah"
TOKEN_MARKER = "tokenmarker"
FAILURE_NAMES = ["constraint", "validation", "serialisation", "group", "task"]


def send_marked_requests(port):
    with httpx.Client(
        base_url=f"http://127.0.0.1:{port}",
        params={"q": PATIENT_MARKER},
        # Uvicorn closes the connection after an unhandled exception.
        headers={"Authorization": f"Bearer {TOKEN_MARKER}", "Connection": "close"},
        timeout=60,
        trust_env=False,
    ) as client:
        client.get("/places")
        for name in FAILURE_NAMES:
            client.get(f"/failures/{name}")
    with connect(f"ws://127.0.0.1:{port}/live?token={TOKEN_MARKER}", proxy=None) as websocket:
        websocket.send(json.dumps({"token": TOKEN_MARKER}))
        with pytest.raises(ConnectionClosed):
            websocket.recv()


@pytest.fixture(scope="module", params=["info", "debug"])
def server_log(request, database_url, tmp_path_factory):
    """Everything that the server wrote while it handled the marked requests."""
    log_path = tmp_path_factory.mktemp("logs") / "server.log"
    arguments = ["tests.production.failing_app:create_app", "--log-level", request.param]
    with run_uvicorn(arguments, build_environment(database_url), log_path) as (_process, port):
        send_marked_requests(port)
    return log_path.read_text()


@pytest.mark.parametrize("private_text", [PATIENT_MARKER, TOKEN_MARKER, "Failing row"])
def test_log_omits_request_data(server_log, private_text):
    assert private_text not in server_log


@pytest.mark.parametrize(
    "expected_text",
    [
        '"GET /places HTTP/1.1" 401',
        '"GET /failures/constraint HTTP/1.1" 500',
        '"WebSocket /live" [accepted]',
        "in violate_constraint",
        "psycopg.errors.NotNullViolation\n",
        "ValidationError\n",
        "KeyError\n",
        "Pydantic serializer warnings",
        "Task exception was never retrieved",
    ],
)
def test_log_keeps_what_an_operator_needs(server_log, expected_text):
    assert expected_text in server_log
