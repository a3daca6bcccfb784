"""An agency with one of everything that a route can name, and a neighbouring agency."""

from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import event

from tests.accounts.helpers import create_invite
from tests.factories import SignedInUser
from tests.records.helpers import create_photo, upload_photos
from tests.responses import read_json
from tests.security.markers import TEXT_MARKER, build_marked_request
from tests.visits.helpers import STEPS_BY_STATUS, WINDOW_START, post_action

RECORD_BODY = {"recordTypes": ["vitals"], "reason": TEXT_MARKER, "dueDate": "2099-01-01"}


@dataclass
class Agency:
    users: dict[str, SignedInUser]
    # By path parameter, or by a request's status.
    ids: dict[str, str]


async def create_users(factory, organisation):
    other_organisation = await factory.create_organisation()
    return {
        "owner": await factory.create_case_manager(organisation),
        "admin": await factory.create_case_manager(organisation, is_admin=True),
        "colleague": await factory.create_case_manager(organisation),
        "other_admin": await factory.create_case_manager(other_organisation, is_admin=True),
        "assignee": await factory.create_provider(organisation),
        "unassigned": await factory.create_provider(organisation),
        "withdrawn": await factory.create_provider(organisation),
        "other_provider": await factory.create_provider(other_organisation),
    }


async def create_visits(users):
    """Return a series' ids by status. `withdrawn` has left each, and `assignee` has taken it."""
    body = build_marked_request(weekdays=[1], weekCount=5)
    series = await read_json(users["owner"].client.post("/requests/series", json=body))
    requests = dict(zip(STEPS_BY_STATUS, series["items"], strict=True))
    for status, request in requests.items():
        await read_json(post_action(users["withdrawn"], request, "accept"))
        await read_json(post_action(users["withdrawn"], request, "withdraw"))
        for action in STEPS_BY_STATUS[status]:
            await read_json(post_action(users["assignee"], request, action, version=3))
    return {status: request["id"] for status, request in requests.items()}


async def create_record(users, visit_id):
    body = RECORD_BODY | {"visitRequestId": visit_id}
    record = await read_json(users["owner"].client.post("/records", json=body))
    record_url = f"/records/{record['id']}"
    return await read_json(upload_photos(users["assignee"], record_url, create_photo()))


async def create_agency(factory, organisation):
    users = await create_users(factory, organisation)
    ids = await create_visits(users)
    record = await create_record(users, ids["completed"])
    invite = await create_invite(users["admin"])
    day = (WINDOW_START + timedelta(days=100)).date().isoformat()
    time_off = await read_json(
        users["assignee"].client.post("/me/time-off", json={"startDate": day, "endDate": day})
    )
    notifications = await read_json(users["owner"].client.get("/notifications"))
    ids |= {
        "userId": str(users["assignee"].id),
        "recordId": record["id"],
        "attachmentId": record["attachmentIds"][0],
        "inviteId": invite["invite"]["id"],
        "inviteToken": invite["inviteToken"],
        "timeOffId": time_off["id"],
        "notificationId": notifications["items"][0]["id"],
    }
    return Agency(users, ids)


def roll_back_transactions(context):
    """Turn each commit into a rollback, so that every call meets the same rows."""
    engine = context.database.write_engine.sync_engine
    event.listen(engine, "commit", lambda connection: connection.connection.rollback())
