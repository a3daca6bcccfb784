"""What must hold for requests after any sequence of actions."""

from itertools import combinations

ACTIVE_STATUSES = {"accepted", "en_route", "checked_in"}
ALLOWED_MOVES = {
    "open": {"open", "accepted", "cancelled", "expired"},
    "accepted": {"open", "en_route", "cancelled"},
    "en_route": {"open", "checked_in", "cancelled"},
    "checked_in": {"completed", "cancelled"},
    "expired": {"open"},
}
TIMESTAMPED_STATUSES = ["accepted", "en_route", "checked_in", "completed", "cancelled", "expired"]


def list_current_events(events):
    """Return the events since the request last became open, by the status that each reached."""
    events_by_status = {}
    for event in events:
        if event.to_status == "open":
            events_by_status.clear()
        else:
            events_by_status[event.to_status] = event
    return events_by_status


def check_events(request, events):
    """The events are an unbroken, allowed path from open to the request's status."""
    statuses = ["open", *(event.to_status for event in events)]
    assert [event.from_status for event in events] == statuses[:-1]
    assert statuses[-1] == request.status
    assert all(event.to_status in ALLOWED_MOVES[event.from_status] for event in events)
    assert [event.at for event in events] == sorted(event.at for event in events)
    assert all((event.actor_id is None) == (event.to_status == "expired") for event in events)
    assert request.version > len(events)


def check_timestamps(request, events):
    current_events = list_current_events(events)
    for status in TIMESTAMPED_STATUSES:
        expected_time = current_events[status].at if status in current_events else None
        assert getattr(request, f"{status}_at") == expected_time
    assert (request.expected_arrival_at is None) == (request.en_route_at is None)


def check_assignment(request, events):
    """The provider is whoever accepted last, in time, and only they took the later steps."""
    current_events = list_current_events(events)
    acceptance = current_events.get("accepted")
    assert request.assigned_provider_id == (acceptance and acceptance.actor_id)
    assert acceptance is None or acceptance.at < request.window_start
    for status in current_events.keys() & {"en_route", "checked_in", "completed"}:
        assert current_events[status].actor_id == request.assigned_provider_id


def check_no_overlap(requests):
    active_visits = [request for request in requests if request.status in ACTIVE_STATUSES]
    for first, second in combinations(active_visits, 2):
        if first.assigned_provider_id == second.assigned_provider_id:
            assert first.visit_end <= second.window_start or second.visit_end <= first.window_start
