import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select

from homerounds.records.models import RecordRequest, RecordStatus
from homerounds.visits.models import Status, VisitRequest
from tests.accounts.helpers import SIGN_UP_BODY, close_account, sign_in
from tests.factories import START_TIME
from tests.responses import get_refusal

VISIT_STATUSES = [Status.ACCEPTED, Status.EN_ROUTE, Status.CHECKED_IN, Status.COMPLETED]


@pytest.fixture
async def caseload(factory, manager, nurse):
    """One visit in each of VISIT_STATUSES, and a pending record request on the completed one."""
    for index, status in enumerate(VISIT_STATUSES):
        visit = await factory.create_visit_request(
            manager,
            status=status,
            assigned_provider_id=nurse.id,
            window_start=START_TIME + timedelta(hours=index + 1),
        )
    body = {
        "visitRequestId": str(visit.id),
        "recordTypes": ["vitals"],
        "reason": "Care plan review",
        "dueDate": "2027-01-20",
        "message": "",
    }
    (await manager.client.post("/records", json=body)).raise_for_status()


async def deactivate_member(admin, member, successor=None):
    body = {"successorId": successor and str(successor.id)}
    return await admin.client.post(f"/team/{member.id}/deactivate", json=body)


async def select_visit_values(factory, column):
    return await factory.select_rows(select(column).order_by(VisitRequest.number))


async def test_deactivated_member_is_told_account_disabled(client, admin, nurse):
    await deactivate_member(admin, nurse)

    assert get_refusal(await nurse.client.get("/me")) == (401, "account_disabled")
    assert get_refusal(await sign_in(client, nurse.email)) == (401, "account_disabled")


async def test_non_admin_cannot_deactivate(manager, nurse):
    assert (await deactivate_member(manager, nurse)).status_code == 403


async def test_reactivation_allows_sign_in_but_not_old_sessions(client, admin, nurse):
    await deactivate_member(admin, nurse)

    await admin.client.post(f"/team/{nurse.id}/reactivate")

    assert (await nurse.client.get("/me")).status_code == 401
    assert (await sign_in(client, nurse.email)).status_code == 200


async def test_reactivating_an_active_member_keeps_their_session(admin, nurse):
    await admin.client.post(f"/team/{nurse.id}/reactivate")

    assert (await nurse.client.get("/me")).status_code == 200


async def test_provider_preview_counts_visits_and_records(admin, nurse, caseload):
    response = await admin.client.get(f"/team/{nurse.id}/deactivation-preview")

    assert response.json() == {
        "isLastAdmin": False,
        "requiresSuccessor": False,
        "unfinishedRequestCount": 0,
        "releasedVisitCount": 2,
        "checkedInVisitCount": 1,
        "pendingRecordCount": 1,
        "pendingInviteCount": 0,
    }


async def test_closure_preview_counts_requests_and_records(manager, caseload):
    preview = (await manager.client.get("/me/closure-preview")).json()

    assert preview["requiresSuccessor"] is True
    assert (preview["unfinishedRequestCount"], preview["pendingRecordCount"]) == (3, 1)


async def test_provider_deactivation_reopens_unstarted_visits(factory, admin, nurse, caseload):
    await deactivate_member(admin, nurse)

    statuses = await select_visit_values(factory, VisitRequest.status)
    assert statuses == [Status.OPEN, Status.OPEN, Status.CHECKED_IN, Status.COMPLETED]


async def test_provider_deactivation_declines_pending_records(factory, admin, nurse, caseload):
    await deactivate_member(admin, nurse)

    assert await factory.select_rows(select(RecordRequest.status)) == [RecordStatus.DECLINED]


async def test_accept_during_deactivation_leaves_the_request_open(factory, admin, nurse):
    request = await factory.create_visit_request(admin)

    await asyncio.gather(
        deactivate_member(admin, nurse),
        nurse.client.post(f"/requests/{request.id}/accept", json={"version": 1}),
    )

    assert await select_visit_values(factory, VisitRequest.status) == [Status.OPEN]


async def test_successor_gets_the_requests_and_records(factory, admin, manager, caseload):
    await deactivate_member(admin, manager, successor=admin)

    assert await select_visit_values(factory, VisitRequest.owner_id) == [admin.id] * 4


async def test_successor_is_required_for_a_caseload(admin, manager, caseload):
    response = await deactivate_member(admin, manager)

    assert list(response.json()["fieldErrors"]) == ["successorId"]


async def test_successor_must_be_another_active_colleague(
    factory, organisation, admin, manager, nurse
):
    inactive_manager = await factory.create_case_manager(organisation, active=False)
    outsider = await factory.create_case_manager(await factory.create_organisation())

    for successor in [manager, nurse, inactive_manager, outsider]:
        assert (await deactivate_member(admin, manager, successor)).status_code == 422


async def test_closing_an_account_frees_its_email(client, nurse):
    await close_account(nurse)

    response = await client.post("/auth/signup", json=SIGN_UP_BODY | {"email": nurse.email})

    assert response.status_code == 201


async def test_closing_an_account_releases_its_visits(factory, nurse, caseload):
    await close_account(nurse)

    assert (await select_visit_values(factory, VisitRequest.status))[:2] == [Status.OPEN] * 2


async def test_closed_account_cannot_be_reactivated(admin, nurse):
    await close_account(nurse)

    assert (await admin.client.post(f"/team/{nurse.id}/reactivate")).status_code == 404


async def test_wrong_password_keeps_the_account_open(nurse):
    response = await nurse.client.post("/me/close", json={"password": "wrong"})

    assert list(response.json()["fieldErrors"]) == ["password"]
    assert (await nurse.client.get("/me")).status_code == 200


async def test_handover_of_finished_requests_is_in_the_access_log(admin, manager, caseload):
    await deactivate_member(admin, manager, successor=admin)

    entries = (await admin.client.get("/access-log")).json()["items"]
    transfers = [entry for entry in entries if entry["action"] == "requests_transferred"]
    assert sum(entry["requestCount"] for entry in transfers) == len(VISIT_STATUSES)
