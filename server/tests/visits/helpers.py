from datetime import datetime, timedelta

from sqlalchemy import select

from homerounds.notifications.models import Notification
from tests.factories import BASE_LNG, START_TIME, get_latitude_at

WINDOW_START = START_TIME + timedelta(hours=3)
WINDOW_END = WINDOW_START + timedelta(hours=1)
DEFAULT_BODIES = {
    "accept": {"version": 1},
    "complete": {"visitNote": "Dressing changed."},
    "withdraw": {"reason": "Car trouble"},
    "release": {"reason": "Called in sick"},
    "cancel": {"reason": "Discharged"},
    "cancel-series": {"reason": "Discharged"},
    "mark-missed": {"reasonCode": "not_home"},
}
STEPS_BY_STATUS = {
    "open": [],
    "accepted": ["accept"],
    "en_route": ["accept", "en-route"],
    "checked_in": ["accept", "en-route", "check-in"],
    "completed": ["accept", "en-route", "check-in", "complete"],
}


def build_window(window_start, length=timedelta(hours=1)):
    return {
        "windowStart": window_start.isoformat(),
        "windowEnd": (window_start + length).isoformat(),
    }


def build_request_body(**overrides):
    """Describe a wound-care visit 5 km from the providers' base that starts in 3 hours."""
    defaults = {
        "patientName": "June Whitaker",
        "patientPhone": "(202) 555-0142",
        "address": "1418 Newton St NE, Washington, DC 20017",
        "lat": get_latitude_at(5),
        "lng": BASE_LNG,
        "providerType": "nurse",
        "requiredSkills": ["Wound care"],
        "durationMin": 45,
    }
    return defaults | build_window(WINDOW_START) | overrides


async def create_request(owner, **overrides):
    response = await owner.client.post("/requests", json=build_request_body(**overrides))
    assert response.status_code == 201, response.text
    return response.json()


async def post_action(user, request, action, **body):
    json = DEFAULT_BODIES.get(action, {}) | body
    return await user.client.post(f"/requests/{request['id']}/{action}", json=json or None)


async def create_visit(owner, provider, status, **overrides):
    """Create a request and let `provider` take it as far as `status`."""
    request = await create_request(owner, **overrides)
    for action in STEPS_BY_STATUS[status]:
        response = await post_action(provider, request, action)
        assert response.status_code == 200, response.text
        request = response.json()
    return request


async def get_request(user, request):
    return (await user.client.get(f"/requests/{request['id']}")).json()


async def get_monitor(user, **parameters):
    response = await user.client.get("/requests", params=parameters)
    assert response.status_code == 200, response.text
    return response.json()


async def list_notifications(factory, user):
    return await factory.select_rows(select(Notification).where(Notification.user_id == user.id))


async def list_notification_kinds(factory, user):
    return sorted(notification.kind for notification in await list_notifications(factory, user))


def get_values(rows, field):
    return [row[field] for row in rows]


def parse_time(text):
    return datetime.fromisoformat(text)
