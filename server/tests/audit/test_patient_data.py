import asyncio
from datetime import timedelta

import pytest

from homerounds.visits.models import Status
from tests.audit.helpers import list_entries
from tests.factories import START_TIME
from tests.records.helpers import create_completed_visit, create_photo, post_record, upload_photos


@pytest.fixture
async def visit(factory, manager, nurse):
    return await factory.create_visit_request(
        manager, status=Status.ACCEPTED, assigned_provider_id=nurse.id
    )


@pytest.fixture
async def record(factory, manager, nurse):
    """A fulfilled record request with one photo."""
    response = await post_record(manager, await create_completed_visit(factory, manager, nurse))
    record_url = f"/records/{response.json()['id']}"
    await upload_photos(nurse, record_url, create_photo())
    return (await nurse.client.post(f"{record_url}/reply", json={})).json()


async def list_views(admin):
    return await list_entries(admin, "actorId", "action", "requestNumbers")


@pytest.mark.parametrize(
    ("viewer_name", "path", "action"),
    [
        ("manager", "/requests/{id}", "request_viewed"),
        ("nurse", "/requests/{id}", "request_viewed"),
        ("admin", "/requests/{id}", "request_viewed"),
        ("nurse", "/requests/assigned", "visits_listed"),
        ("manager", "/requests/patients?q=june", "patients_suggested"),
        ("manager", "/reports/export?days=7", "visits_exported"),
    ],
)
async def test_reading_a_request_is_logged(admin, manager, nurse, visit, viewer_name, path, action):
    viewer = {"admin": admin, "manager": manager, "nurse": nurse}[viewer_name]

    await viewer.client.get(path.format(id=visit.id))

    assert await list_views(admin) == [(str(viewer.id), action, [visit.number])]


@pytest.mark.parametrize(
    ("path", "action"),
    [
        ("/records", "records_listed"),
        ("/records/{id}", "record_viewed"),
        ("{attachmentUrls[0]}", "photos_viewed"),
    ],
)
async def test_reading_a_record_is_logged(clock, admin, manager, record, path, action):
    earlier_views = await list_views(admin)
    clock.advance_time(timedelta(hours=1))

    await manager.client.get(path.format(**record))

    expected_view = (str(manager.id), action, [record["requestNumber"]])
    assert await list_views(admin) == [*earlier_views, expected_view]


async def test_accept_logs_the_details_that_it_returns(factory, admin, manager, nurse):
    request = await factory.create_visit_request(manager)

    await nurse.client.post(f"/requests/{request.id}/accept", json={"version": 1})

    assert await list_views(admin) == [(str(nurse.id), "request_viewed", [request.number])]


async def test_polling_adds_one_entry_an_hour(clock, admin, nurse, visit):
    for _ in range(5):
        await nurse.client.get("/requests/assigned")
        clock.advance_time(timedelta(minutes=20))

    assert await list_entries(admin, "at") == [("2027-01-11T12:00:00Z",), ("2027-01-11T13:00:00Z",)]


async def test_simultaneous_views_add_one_entry(admin, nurse, visit):
    await asyncio.gather(*(nurse.client.get(f"/requests/{visit.id}") for _ in range(8)))

    assert len(await list_views(admin)) == 1


async def test_list_is_logged_again_when_it_gains_a_patient(factory, admin, manager, nurse, visit):
    await nurse.client.get("/requests/assigned")
    later_visit = await factory.create_visit_request(
        manager,
        status=Status.ACCEPTED,
        assigned_provider_id=nurse.id,
        window_start=START_TIME + timedelta(days=1),
    )

    await nurse.client.get("/requests/assigned")

    assert await list_entries(admin, "requestNumbers") == [
        ([visit.number],),
        ([visit.number, later_visit.number],),
    ]


async def test_every_export_is_logged(admin, visit):
    for _ in range(2):
        await admin.client.get("/reports/export?days=7")

    assert await list_entries(admin, "action") == [("visits_exported",)] * 2


async def test_lists_without_patient_details_write_nothing(factory, admin, manager, nurse):
    await factory.create_visit_request(manager)

    await manager.client.get("/requests")
    await nurse.client.get("/requests/open")
    await nurse.client.get("/requests/assigned")

    assert await list_views(admin) == []


async def test_refused_read_is_not_logged_as_a_view(factory, organisation, admin, visit):
    colleague = await factory.create_case_manager(organisation)

    await colleague.client.get(f"/requests/{visit.id}")

    assert await list_views(admin) == []
