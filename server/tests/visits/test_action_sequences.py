"""Hypothesis sends arbitrary sequences of actions, allowed or not, through the API."""

from datetime import timedelta
from functools import partial

from anyio import from_thread, to_thread
from hypothesis import HealthCheck, seed, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    rule,
    run_state_machine_as_test,
)
from sqlalchemy import select

from homerounds.visits.expiry import expire_open_requests
from homerounds.visits.models import Status, StatusEvent, VisitRequest
from tests.visits import invariants
from tests.visits.helpers import DEFAULT_BODIES, build_request_body, build_window

SETTINGS = settings(
    max_examples=10,
    stateful_step_count=25,
    deadline=None,
    database=None,
    suppress_health_check=list(HealthCheck),
)
REQUEST_COUNT = 4
REQUEST_INDEXES = st.integers(0, REQUEST_COUNT - 1)
PROVIDER_INDEXES = st.integers(0, 1)
# Visits last 45 minutes, so some of these starts overlap and some are back to back.
LEAD_TIMES = st.sampled_from([timedelta(minutes=minutes) for minutes in (30, 60, 75, 240)])

PROVIDER_ACTIONS = ["accept", "en-route", "check-in", "complete", "withdraw", "mark-missed"]
OWNER_ACTIONS = ["release", "cancel", "mark-missed"]


def run_async(function, *arguments, **keywords):
    """Run `function` on the test's event loop, from the thread that Hypothesis runs in."""
    return from_thread.run(partial(function, *arguments, **keywords))


class VisitMachine(RuleBasedStateMachine):
    def __init__(self, factory, reached_statuses):
        super().__init__()
        self.factory = factory
        self.clock = factory.context.clock
        self.reached_statuses = reached_statuses
        self.organisation = run_async(factory.create_organisation)
        self.owner = run_async(factory.create_case_manager, self.organisation, is_admin=True)
        self.providers = [run_async(factory.create_provider, self.organisation) for _ in range(2)]
        self.requests = []
        self.events = []

    def call_api(self, user, method, path, body=None):
        response = run_async(user.client.request, method, path, json=body)
        assert response.status_code < 500
        return response

    def post_action(self, user, request, action, **fields):
        body = DEFAULT_BODIES.get(action, {}) | {"version": request.version} | fields
        return self.call_api(user, "POST", f"/requests/{request.id}/{action}", body)

    def build_next_window(self, lead_time):
        return build_window(self.clock.get_time() + lead_time)

    def get_assignee(self, request):
        assignees = (user for user in self.providers if user.id == request.assigned_provider_id)
        return next(assignees, self.providers[0])

    def load_rows(self):
        is_owned = VisitRequest.owner_id == self.owner.id
        requests = select(VisitRequest).where(is_owned).order_by(VisitRequest.number)
        events = select(StatusEvent).join(VisitRequest).where(is_owned).order_by(StatusEvent.id)
        self.requests = run_async(self.factory.select_rows, requests)
        self.events = run_async(self.factory.select_rows, events)

    @initialize(lead_times=st.lists(LEAD_TIMES, min_size=REQUEST_COUNT, max_size=REQUEST_COUNT))
    def create_requests(self, lead_times):
        for lead_time in lead_times:
            body = build_request_body(**self.build_next_window(lead_time))
            self.call_api(self.owner, "POST", "/requests", body)

    @rule(index=REQUEST_INDEXES, provider_index=PROVIDER_INDEXES, step_count=st.integers(1, 4))
    def advance_visit(self, index, provider_index, step_count):
        """Without this rule, few sequences would reach the later statuses."""
        for action in PROVIDER_ACTIONS[:step_count]:
            self.post_action(self.providers[provider_index], self.requests[index], action)

    @rule(index=REQUEST_INDEXES, action=st.sampled_from(PROVIDER_ACTIONS))
    def act_as_assignee(self, index, action):
        self.post_action(self.get_assignee(self.requests[index]), self.requests[index], action)

    @rule(index=REQUEST_INDEXES, action=st.sampled_from(OWNER_ACTIONS))
    def act_as_owner(self, index, action):
        self.post_action(self.owner, self.requests[index], action)

    @rule(lead_time=LEAD_TIMES)
    def reopen_requests(self, lead_time):
        for request in self.requests:
            self.post_action(self.owner, request, "reopen", **self.build_next_window(lead_time))

    @rule(index=REQUEST_INDEXES, lead_time=LEAD_TIMES)
    def move_window(self, index, lead_time):
        request = self.requests[index]
        body = {"version": request.version} | self.build_next_window(lead_time)
        self.call_api(self.owner, "PATCH", f"/requests/{request.id}", body)

    @rule(provider_index=PROVIDER_INDEXES)
    def deactivate_provider(self, provider_index):
        """Replace them with a new provider, so that accepts stay possible."""
        self.call_api(self.owner, "POST", f"/team/{self.providers[provider_index].id}/deactivate")
        self.providers[provider_index] = run_async(self.factory.create_provider, self.organisation)

    @rule(minutes=st.sampled_from([10, 30, 60]), runs_expiry=st.booleans())
    def advance_time(self, minutes, runs_expiry):
        self.clock.advance_time(timedelta(minutes=minutes))
        if runs_expiry:
            run_async(expire_open_requests, self.factory.context)

    @invariant()
    def check_consistency(self):
        self.load_rows()
        for request in self.requests:
            events = [event for event in self.events if event.request_id == request.id]
            invariants.check_events(request, events)
            invariants.check_timestamps(request, events)
            invariants.check_assignment(request, events)
        invariants.check_no_overlap(self.requests)

    def teardown(self):
        """No status is a dead end: the owner alone can close whatever is unfinished."""
        self.reached_statuses.update(event.to_status for event in self.events)
        for request in self.requests:
            if request.status is Status.EXPIRED:
                window = self.build_next_window(timedelta(hours=1))
                self.post_action(self.owner, request, "reopen", **window)
            is_started = request.status in (Status.EN_ROUTE, Status.CHECKED_IN)
            self.post_action(self.owner, request, "mark-missed" if is_started else "cancel")
        self.load_rows()
        assert {request.status for request in self.requests} <= {Status.COMPLETED, Status.CANCELLED}


async def test_any_sequence_keeps_requests_consistent_and_closable(factory):
    reached_statuses = set()
    create_machine = seed(2027)(lambda: VisitMachine(factory, reached_statuses))

    await to_thread.run_sync(partial(run_state_machine_as_test, create_machine, settings=SETTINGS))

    assert reached_statuses == set(Status)
