from datetime import timedelta

import pytest
from sqlalchemy import func, select

from dev.control_routes import run_jobs
from dev.demo.people import DANA, DEMO_PASSWORD, GRACE, LOGINS, MARCUS, PRIYA
from dev.demo.seed import seed_demo
from homerounds.accounts.models import Invite
from homerounds.matching.models import DirectOffer
from homerounds.providers.models import TimeOff
from homerounds.records.models import RecordAttachment
from homerounds.visits.models import ACTIVE_STATUSES, Status, StatusEvent, VisitRequest
from tests.factories import SignedInUser

BADGES = {"on_time", "at_risk", "late", "unfilled"}


@pytest.fixture
def sign_in(client, factory):
    async def sign_in_as(person):
        response = await client.post(
            "/auth/login", json={"email": person.email, "password": DEMO_PASSWORD}
        )
        account = response.raise_for_status().json()
        token = account["token"]
        org_id = account["user"]["orgId"]
        return SignedInUser(person.id, org_id, person.email, token, factory.create_client(token))

    return sign_in_as


async def list_items(user, path):
    return (await user.client.get(path)).raise_for_status().json()["items"]


async def count_rows(factory, model):
    [row_count] = await factory.select_rows(select(func.count()).select_from(model))
    return row_count


async def test_every_printed_login_signs_in(context, client):
    await seed_demo(context)

    responses = [
        await client.post("/auth/login", json={"email": person.email, "password": DEMO_PASSWORD})
        for person, _ in LOGINS
    ]

    assert [response.status_code for response in responses] == [200] * len(LOGINS)


async def test_history_covers_a_month(context, factory, clock):
    await seed_demo(context)

    [oldest] = await factory.select_rows(select(func.min(VisitRequest.completed_at)))

    assert clock.get_time() - oldest > timedelta(days=28)


async def test_each_completed_visit_has_four_events(context, factory):
    await seed_demo(context)

    event_counts = await factory.select_rows(
        select(func.count(StatusEvent.id))
        .select_from(VisitRequest)
        .outerjoin(StatusEvent)
        .where(VisitRequest.status == Status.COMPLETED)
        .group_by(VisitRequest.id)
    )

    assert set(event_counts) == {4}


async def test_no_event_is_in_the_future(context, factory, clock):
    clock.advance_time(timedelta(hours=5))
    await seed_demo(context)

    [latest] = await factory.select_rows(select(func.max(StatusEvent.at)))

    assert latest <= clock.get_time()


@pytest.mark.parametrize(
    "model", [VisitRequest, StatusEvent, DirectOffer, Invite, RecordAttachment, TimeOff]
)
async def test_immediate_restart_adds_no_rows(context, factory, model):
    await seed_demo(context)
    expected_count = await count_rows(factory, model)

    await seed_demo(context)

    assert await count_rows(factory, model) == expected_count


async def test_restart_keeps_a_request_that_a_developer_created(context, factory, clock, sign_in):
    await seed_demo(context)
    created = await factory.create_visit_request(await sign_in(DANA))
    clock.advance_time(timedelta(days=1))

    await seed_demo(context)

    assert await factory.select_rows(
        select(VisitRequest.window_start).where(VisitRequest.id == created.id)
    ) == [created.window_start]


@pytest.mark.parametrize("provider", [PRIYA, MARCUS, GRACE], ids=lambda provider: provider.email)
async def test_restart_does_not_double_book_a_provider(context, factory, clock, sign_in, provider):
    await seed_demo(context)
    clock.advance_time(timedelta(days=5))
    booked = await factory.create_visit_request(
        await sign_in(DANA),
        status=Status.ACCEPTED,
        assigned_provider_id=provider.id,
        window_start=clock.get_time() - timedelta(hours=2),
        duration_min=480,
    )

    await seed_demo(context)

    assert await factory.select_rows(
        select(VisitRequest.id).where(
            VisitRequest.assigned_provider_id == provider.id,
            VisitRequest.status.in_(ACTIVE_STATUSES),
            VisitRequest.window_start.between(booked.window_start, booked.visit_end),
        )
    ) == [booked.id]


@pytest.mark.parametrize("hour_offset", [0, 6.2, 16.9, 19.5, 5 * 24 + 16.5])
async def test_nurse_has_open_requests_at_any_hour(context, clock, sign_in, hour_offset):
    clock.advance_time(timedelta(hours=hour_offset))
    await seed_demo(context)

    items = await list_items(await sign_in(PRIYA), "/requests/open")

    assert len(items) == 6


async def test_nurse_has_a_series(context, sign_in):
    await seed_demo(context)

    items = await list_items(await sign_in(PRIYA), "/requests/open")

    assert max(item["seriesSize"] for item in items) == 4


async def test_nurse_has_one_direct_offer(context, sign_in):
    await seed_demo(context)

    items = await list_items(await sign_in(PRIYA), "/requests/open")

    assert sum(item["isDirectOffer"] for item in items) == 1


async def test_invite_is_pending_after_a_restart(context, factory, clock):
    await seed_demo(context)
    clock.advance_time(timedelta(days=40))

    await seed_demo(context)

    [expires_at] = await factory.select_rows(select(Invite.expires_at))
    assert expires_at > clock.get_time()


async def test_monitor_shows_every_badge(context, sign_in):
    await seed_demo(context)

    items = await list_items(await sign_in(DANA), "/requests?scope=today")

    assert {item["timeliness"] for item in items} >= BADGES


@pytest.mark.parametrize("downtime", [timedelta(minutes=90), timedelta(days=40)], ids=str)
async def test_monitor_shows_every_badge_after_a_restart(context, clock, sign_in, downtime):
    await seed_demo(context)
    clock.advance_time(downtime)
    await run_jobs(context)

    await seed_demo(context)

    items = await list_items(await sign_in(DANA), "/requests?scope=today")
    assert {item["timeliness"] for item in items} >= BADGES


async def test_restart_keeps_a_demo_request_that_a_developer_accepted(context, clock, sign_in):
    await seed_demo(context)
    nurse = await sign_in(PRIYA)
    [request, *_] = await list_items(nurse, "/requests/open")
    await nurse.client.post(
        f"/requests/{request['id']}/accept", json={"version": request["version"]}
    )
    clock.advance_time(timedelta(hours=1))

    await seed_demo(context)

    assert request["id"] in [visit["id"] for visit in await list_items(nurse, "/requests/assigned")]
