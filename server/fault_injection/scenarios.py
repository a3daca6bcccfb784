"""Each scenario injects one fault into the running system, and checks the recovery."""

import asyncio
from collections import Counter
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass

from psycopg import sql

from fault_injection.agency import Account, Agency
from fault_injection.checks import check_equal, wait_until
from fault_injection.cluster import Cluster
from fault_injection.live_client import LiveClient
from fault_injection.servers import ApiServer, SmtpServer

DATABASE_NAME = "homerounds"
PROBE_COUNT = 40
VISIT_PAUSE_SECONDS = 0.1
# Completed before a fault, and again after it.
MIN_VISIT_COUNT = 6
EVENT_COUNT_PER_VISIT = 4


@dataclass(frozen=True)
class System:
    cluster: Cluster
    api: ApiServer
    smtp: SmtpServer
    agency: Agency
    providers: list[Account]
    live_clients: list[LiveClient]


@asynccontextmanager
async def run_write_load(system: System) -> AsyncIterator[None]:
    """Dispatch visits with every provider before, during and after the block."""
    agency = system.agency
    is_running = True

    async def dispatch_visits(provider: Account) -> None:
        while is_running:
            await agency.dispatch_visit(provider)
            await asyncio.sleep(VISIT_PAUSE_SECONDS)

    async def wait_for_visits(description: str) -> None:
        expected_count = len(agency.completed_request_ids) + MIN_VISIT_COUNT
        await wait_until(description, lambda: len(agency.completed_request_ids) >= expected_count)

    agency.retry_counts.clear()
    async with asyncio.TaskGroup() as tasks:
        for provider in system.providers:
            tasks.create_task(dispatch_visits(provider))
        await wait_for_visits("writes succeed before the fault")
        yield
        await wait_for_visits("writes succeed after the fault")
        is_running = False
    print(f"      retried calls: {dict(agency.retry_counts)}")
    check_stored_writes(system)


def check_stored_writes(system: System) -> None:
    statement = sql.SQL(
        "SELECT id::text, status,"
        " (SELECT count(*) FROM status_events WHERE request_id = visit_requests.id)"
        " FROM visit_requests"
    )
    stored_rows = set(system.cluster.execute_statement(statement, DATABASE_NAME))
    expected_rows = {
        (request_id, "completed", EVENT_COUNT_PER_VISIT)
        if request_id in system.agency.completed_request_ids
        else (request_id, "open", 0)
        for request_id in system.agency.created_request_ids
    }
    description = f"lost or doubled writes among {len(expected_rows)} requests"
    check_equal(description, sorted(stored_rows ^ expected_rows), [])


@asynccontextmanager
async def expect_catch_up(system: System) -> AsyncIterator[None]:
    """Check that after the block every client is told to refetch, and receives events again."""
    previous_counts = {client: client.refetch_count for client in system.live_clients}
    yield
    await wait_until(
        "every WebSocket client was told to refetch",
        lambda: all(client.refetch_count > count for client, count in previous_counts.items()),
    )
    request_id, _version = await system.agency.create_request()
    await wait_until(
        "every WebSocket client received the next event",
        lambda: all(request_id in client.subject_ids for client in system.live_clients),
    )


async def count_probe_statuses(system: System) -> dict[int, int]:
    """Send reads and writes at once and without retries, so that every pool is used."""
    client, headers = system.agency.client, system.agency.manager.headers
    responses = await asyncio.gather(
        *(client.get("/health") for _ in range(PROBE_COUNT // 2)),
        *(client.patch("/me", json={}, headers=headers) for _ in range(PROBE_COUNT // 2)),
    )
    return dict(Counter(response.status_code for response in responses))


async def kill_workers(system: System) -> None:
    """Kill each worker in turn under write load"""
    async with expect_catch_up(system), run_write_load(system):
        for process_id in system.api.get_worker_ids():
            await system.api.kill_worker(process_id)


async def crash_database(system: System) -> None:
    """Crash PostgreSQL under write load"""
    async with expect_catch_up(system), run_write_load(system):
        await system.cluster.crash()
        check_equal(
            "statuses in the outage", await count_probe_statuses(system), {503: PROBE_COUNT}
        )
        await system.cluster.start()


async def restart_idle_database(system: System) -> None:
    """Restart PostgreSQL while the pooled connections are idle"""
    check_equal("statuses before", await count_probe_statuses(system), {200: PROBE_COUNT})
    async with expect_catch_up(system):
        await system.cluster.crash()
        await system.cluster.start()
        check_equal("statuses after", await count_probe_statuses(system), {200: PROBE_COUNT})


async def stop_smtp(system: System) -> None:
    """Take SMTP down while an invite is queued"""
    recipient = "invitee@lakeside.example"
    system.smtp.stop()
    await system.agency.invite_provider(recipient)
    await wait_until("delivery failed", lambda: system.api.count_log_lines("failed on attempt"))
    await system.smtp.start()
    outbox_rows = sql.SQL("SELECT 1 FROM outbox_emails")
    await wait_until(
        "the outbox emptied",
        lambda: not system.cluster.execute_statement(outbox_rows, DATABASE_NAME),
    )
    check_equal("copies of the invite delivered", system.smtp.count_emails(recipient), 1)


async def cut_websockets(system: System) -> None:
    """Cut every WebSocket under write load"""
    async with expect_catch_up(system), run_write_load(system):
        for client in system.live_clients:
            client.cut_connection()


async def cut_listen_connections(system: System) -> None:
    """Cut the workers' LISTEN connections while the WebSockets stay open"""
    async with expect_catch_up(system):
        system.cluster.execute_statement(
            sql.SQL(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE query LIKE 'LISTEN %'"
            )
        )


SCENARIOS = [
    kill_workers,
    crash_database,
    restart_idle_database,
    stop_smtp,
    cut_websockets,
    cut_listen_connections,
]
