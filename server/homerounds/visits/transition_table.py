"""Every allowed status transition."""

from dataclasses import dataclass, field

from homerounds.notifications.models import NotificationKind
from homerounds.visits.access import Party
from homerounds.visits.models import Action, Status


@dataclass(frozen=True)
class Transition:
    from_statuses: set[Status]
    to_status: Status
    actors: set[Party]
    notification_kind: NotificationKind | None = None
    # The party that acts is left out.
    recipients: set[Party] = field(default_factory=set)


TRANSITIONS = {
    Action.ACCEPT: Transition(
        {Status.OPEN},
        Status.ACCEPTED,
        actors={Party.PROVIDER},
        notification_kind=NotificationKind.REQUEST_ACCEPTED,
        recipients={Party.OWNER},
    ),
    Action.START_TRAVEL: Transition({Status.ACCEPTED}, Status.EN_ROUTE, actors={Party.ASSIGNEE}),
    Action.CHECK_IN: Transition({Status.EN_ROUTE}, Status.CHECKED_IN, actors={Party.ASSIGNEE}),
    Action.COMPLETE: Transition({Status.CHECKED_IN}, Status.COMPLETED, actors={Party.ASSIGNEE}),
    Action.WITHDRAW: Transition(
        {Status.ACCEPTED},
        Status.OPEN,
        actors={Party.ASSIGNEE},
        notification_kind=NotificationKind.PROVIDER_WITHDREW,
        recipients={Party.OWNER},
    ),
    Action.RELEASE: Transition(
        {Status.ACCEPTED, Status.EN_ROUTE},
        Status.OPEN,
        actors={Party.OWNER},
        notification_kind=NotificationKind.PROVIDER_RELEASED,
        recipients={Party.ASSIGNEE},
    ),
    Action.RELEASE_DEACTIVATED: Transition(
        {Status.ACCEPTED, Status.EN_ROUTE},
        Status.OPEN,
        actors={Party.ADMIN, Party.ASSIGNEE},
        notification_kind=NotificationKind.PROVIDER_DEACTIVATED,
        recipients={Party.OWNER},
    ),
    Action.CANCEL: Transition(
        {Status.OPEN, Status.ACCEPTED},
        Status.CANCELLED,
        actors={Party.OWNER},
        notification_kind=NotificationKind.REQUEST_CANCELLED,
        recipients={Party.ASSIGNEE},
    ),
    Action.MARK_MISSED: Transition(
        {Status.EN_ROUTE, Status.CHECKED_IN},
        Status.CANCELLED,
        actors={Party.OWNER, Party.ASSIGNEE},
        notification_kind=NotificationKind.VISIT_MISSED,
        recipients={Party.OWNER, Party.ASSIGNEE},
    ),
    Action.EXPIRE: Transition(
        {Status.OPEN},
        Status.EXPIRED,
        actors={Party.SYSTEM},
        notification_kind=NotificationKind.REQUEST_EXPIRED,
        recipients={Party.OWNER},
    ),
    Action.REOPEN: Transition({Status.OPEN, Status.EXPIRED}, Status.OPEN, actors={Party.OWNER}),
}

# The VisitRequest attribute that records when the request reached each status.
TIMESTAMP_ATTRIBUTES = {
    Status.ACCEPTED: "accepted_at",
    Status.EN_ROUTE: "en_route_at",
    Status.CHECKED_IN: "checked_in_at",
    Status.COMPLETED: "completed_at",
    Status.CANCELLED: "cancelled_at",
    Status.EXPIRED: "expired_at",
}
