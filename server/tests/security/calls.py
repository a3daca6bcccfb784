"""A valid call to each route of the matrix."""

from tests.accounts.helpers import SIGN_UP_BODY
from tests.factories import BASE_LAT, BASE_LNG, PASSWORD
from tests.records.helpers import create_photo
from tests.security.agency import RECORD_BODY
from tests.visits.helpers import DEFAULT_BODIES, WINDOW_START, build_request_body, build_window

SERIES_FIELDS = {"weekdays": [1], "weekCount": 2}
QUERIES = {
    "GET /places": {"q": "1418 newton"},
    "GET /reports": {"days": 7},
    "GET /reports/export": {"days": 7},
    "GET /requests": {"scope": "all"},
    "GET /requests/group": {"scope": "all", "group": "on_time"},
    "GET /requests/series-preview": build_window(WINDOW_START) | SERIES_FIELDS,
}
PROFILE_BODY = {
    "providerType": "nurse",
    "skills": ["Wound care"],
    "baseAddress": "3300 14th St NW, Washington, DC 20010",
    "baseLat": BASE_LAT,
    "baseLng": BASE_LNG,
    "radiusKm": 10,
    "availability": [{"weekday": 1, "startMinute": 480, "endMinute": 960}],
    "phone": "+12025550177",
}


def build_bodies(agency):
    owner, admin = agency.users["owner"], agency.users["admin"]
    invite = {"inviteToken": agency.ids["inviteToken"]}
    action_bodies = DEFAULT_BODIES | {
        "accept": {"version": 3},
        "ask": {"providerId": agency.ids["userId"]},
        "transfer": {"ownerId": str(admin.id)},
        "position": {"action": "start_travel", "lat": BASE_LAT, "lng": BASE_LNG, "accuracyM": 10},
    }
    return {
        "POST /auth/signup": SIGN_UP_BODY,
        "POST /auth/login": {"email": owner.email, "password": PASSWORD},
        "POST /auth/forgot-password": {"email": owner.email},
        "POST /auth/reset-password": {"resetToken": "0" * 32, "newPassword": PASSWORD},
        "POST /auth/invite-preview": invite,
        "POST /auth/accept-invite": invite | {"password": PASSWORD, "displayName": "Sam Reyes"},
        "POST /auth/invite": {"email": "lena@lakeside.example"},
        "POST /invites/bulk": {"emails": "lena@lakeside.example"},
        "PATCH /me": {"displayName": "Sam Reyes"},
        "POST /me/password": {"currentPassword": PASSWORD, "newPassword": PASSWORD},
        "POST /me/close": {"password": PASSWORD, "successorId": str(admin.id)},
        "PUT /me/provider-profile": PROFILE_BODY,
        "POST /me/time-off": {"startDate": "2027-06-01", "endDate": "2027-06-02"},
        "PUT /team/{userId}/verified-skills": {"verifiedSkills": []},
        "PUT /team/{userId}/admin": {"isAdmin": False},
        "PUT /organisation/skills": {"skills": ["Wound care"]},
        "PATCH /organisation": {"checkInRadiusM": 250},
        "POST /matching/preview": build_request_body(),
        "POST /requests": build_request_body(),
        "POST /requests/series": build_request_body(**SERIES_FIELDS),
        "POST /requests/transfer": {"fromUserId": str(owner.id), "ownerId": str(admin.id)},
        "PATCH /requests/{requestId}": {"version": 3, "durationMin": 60},
        "POST /records": RECORD_BODY | {"visitRequestId": agency.ids["completed"]},
        "POST /records/{recordId}/reply": {"replyText": "Attached."},
        "POST /records/{recordId}/decline": {"reason": "Not taken"},
        **{f"POST /requests/{{requestId}}/{name}": body for name, body in action_bodies.items()},
    }


def get_path_ids(row, agency):
    return agency.ids | {"requestId": agency.ids[row.request_status]}


def build_call(row, agency):
    """Return the arguments of `httpx.AsyncClient.request`."""
    method, path = row.route.split()
    is_upload = row.route == "POST /records/{recordId}/attachments"
    return {
        "method": method,
        "url": path.format_map(get_path_ids(row, agency)),
        "params": QUERIES.get(row.route),
        "json": build_bodies(agency).get(row.route),
        "files": {"files": ("photo.jpg", create_photo())} if is_upload else None,
    }
