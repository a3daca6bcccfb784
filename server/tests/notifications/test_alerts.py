import asyncio
from datetime import timedelta

import pytest

from homerounds.notifications.alerts import BATCH_SIZE, send_due_alerts
from homerounds.visits.models import Status
from tests.factories import START_TIME
from tests.notifications.helpers import list_notifications

WINDOW_START = START_TIME + timedelta(hours=3)
WINDOW_END = WINDOW_START + timedelta(hours=1)


async def run_alert_job(context, *, minutes_from_start):
    context.clock.set_time(WINDOW_START + timedelta(minutes=minutes_from_start))
    await send_due_alerts(context)


async def list_alert_kinds(user):
    return [notification["kind"] for notification in await list_notifications(user)]


@pytest.mark.parametrize(
    ("status", "minutes_from_start", "expected_kinds"),
    [
        (Status.OPEN, -121, []),
        (Status.OPEN, -119, ["request_unfilled"]),
        (Status.OPEN, 1, []),
        (Status.ACCEPTED, -31, []),
        (Status.ACCEPTED, -25, ["request_at_risk"]),
        (Status.EN_ROUTE, -25, []),
        (Status.EN_ROUTE, 61, ["request_late"]),
        (Status.CANCELLED, 61, []),
    ],
)
async def test_alert_follows_timeliness(
    context, factory, manager, status, minutes_from_start, expected_kinds
):
    await factory.create_visit_request(manager, status=status)

    await run_alert_job(context, minutes_from_start=minutes_from_start)

    assert await list_alert_kinds(manager) == expected_kinds


async def test_each_alert_is_sent_once(context, factory, manager):
    await factory.create_visit_request(manager, status=Status.ACCEPTED)

    for minutes_from_start in (-25, -20, 61, 70):
        await run_alert_job(context, minutes_from_start=minutes_from_start)

    assert await list_alert_kinds(manager) == ["request_late", "request_at_risk"]


@pytest.mark.parametrize(("delay_minutes", "expected_kinds"), [(0, []), (5, ["arrival_delayed"])])
async def test_expected_arrival_past_the_window_alerts_once(
    context, factory, manager, delay_minutes, expected_kinds
):
    expected_arrival_at = WINDOW_END + timedelta(minutes=delay_minutes)
    await factory.create_visit_request(
        manager, status=Status.EN_ROUTE, expected_arrival_at=expected_arrival_at
    )

    await run_alert_job(context, minutes_from_start=30)
    await run_alert_job(context, minutes_from_start=35)

    assert await list_alert_kinds(manager) == expected_kinds


async def test_concurrent_workers_alert_each_request_once(context, factory, manager):
    requests = [await factory.create_visit_request(manager) for _ in range(2 * BATCH_SIZE + 1)]

    await asyncio.gather(*(run_alert_job(context, minutes_from_start=-60) for _ in range(2)))

    alerted_ids = [notification["requestId"] for notification in await list_notifications(manager)]
    assert sorted(alerted_ids) == sorted(str(request.id) for request in requests)
