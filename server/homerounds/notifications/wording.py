"""The one wording of a notification, for the list, the push and the e-mail.

It names a request by its number and window, and holds no patient data.
"""

from datetime import datetime
from typing import NamedTuple
from zoneinfo import ZoneInfo

from homerounds.notifications.models import OFFER_KINDS
from homerounds.notifications.models import NotificationKind as Kind
from homerounds.visits.models import Urgency, VisitRequest


class NotificationText(NamedTuple):
    title: str
    body: str


TEXT_BY_KIND = {
    Kind.REQUEST_OFFERED: NotificationText("New request", "It matches your profile."),
    Kind.REQUEST_OFFERED_DIRECTLY: NotificationText(
        "Asked for you", "A case manager asked if you can take it."
    ),
    Kind.REQUEST_CANCELLED: NotificationText("Visit cancelled", "You don't need to go."),
    Kind.PROVIDER_RELEASED: NotificationText("Released from a visit", "You don't need to go."),
    Kind.RECORD_REQUESTED: NotificationText(
        "Records requested", "A case manager needs records from this visit."
    ),
    Kind.REQUEST_ACCEPTED: NotificationText("Request accepted", "A provider is booked."),
    Kind.PROVIDER_WITHDREW: NotificationText("Provider withdrew", "It needs another provider."),
    Kind.PROVIDER_DEACTIVATED: NotificationText(
        "Provider deactivated", "Check that the patient is covered."
    ),
    Kind.REQUEST_TRANSFERRED: NotificationText("Request transferred", "You now manage it."),
    Kind.REQUEST_UNFILLED: NotificationText(
        "Request unfilled", "It starts soon and has no provider."
    ),
    Kind.REQUEST_AT_RISK: NotificationText("Visit at risk", "The provider hasn't left yet."),
    Kind.REQUEST_LATE: NotificationText("Visit late", "Check with the provider."),
    Kind.REQUEST_EXPIRED: NotificationText(
        "Request expired", "It had no provider. Reopen it with a new window."
    ),
    Kind.ARRIVAL_DELAYED: NotificationText(
        "Arrival delayed", "The provider is expected after the window ends."
    ),
    Kind.RECORD_FULFILLED: NotificationText("Records received", "The provider replied."),
    Kind.RECORD_DECLINED: NotificationText("Records declined", "Open the request to see why."),
    Kind.VISIT_MISSED: NotificationText("Visit missed", "The visit didn't take place."),
}
# Replace the above when a notification covers several visits.
PLURAL_TEXT_BY_KIND = {
    Kind.REQUEST_OFFERED: NotificationText("New requests", "They match your profile."),
    Kind.REQUEST_CANCELLED: NotificationText("Visits cancelled", "You don't need to go."),
    Kind.REQUEST_ACCEPTED: NotificationText("Requests accepted", "A provider is booked."),
    Kind.REQUEST_TRANSFERRED: NotificationText("Requests transferred", "You now manage them."),
    Kind.REQUEST_EXPIRED: NotificationText(
        "Requests expired", "They had no provider. Reopen them with new windows."
    ),
}


def is_urgent_offer(kind: Kind, request: VisitRequest) -> bool:
    return kind in OFFER_KINDS and request.urgency is Urgency.URGENT


def format_time(local_time: datetime) -> str:
    return f"{local_time.hour % 12 or 12}:{local_time:%M %p}"


def format_date_time(local_time: datetime) -> str:
    return f"{local_time:%a, %b} {local_time.day}, {format_time(local_time)}"


def format_window(request: VisitRequest, timezone: ZoneInfo) -> str:
    start = request.window_start.astimezone(timezone)
    end = request.window_end.astimezone(timezone)
    end_text = format_time(end) if end.date() == start.date() else format_date_time(end)
    return f"{format_date_time(start)} – {end_text}"


def build_notification_text(
    *, kind: Kind, request: VisitRequest, visit_count: int, timezone: ZoneInfo
) -> NotificationText:
    text = TEXT_BY_KIND[kind]
    subject = f"#{request.number} · {format_window(request, timezone)}"
    if visit_count > 1:
        text = PLURAL_TEXT_BY_KIND.get(kind, text)
        subject = f"{visit_count} visits, starting with {subject}"
    return NotificationText(
        title=f"Urgent: {text.title}" if is_urgent_offer(kind, request) else text.title,
        body=f"{subject}. {text.body}",
    )
