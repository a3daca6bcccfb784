"""Every way that a visit can go, with a marker in each patient field and each note."""

from datetime import timedelta

from tests.records.helpers import create_photo, upload_photos
from tests.responses import read_json
from tests.security.agency import RECORD_BODY
from tests.security.markers import MARKED_FIELDS, TEXT_MARKER, build_marked_request
from tests.visits.helpers import build_window, post_action

PROVIDER_PATHS = [
    *("/requests/open", "/requests/open/{id}", "/requests/{id}", "/requests/assigned"),
    *("/matching/hints", "/me/time-off", "/notifications", "/records"),
]
MARKED_NOTES = dict.fromkeys(["reason", "note", "visitNote"], TEXT_MARKER)
# Who takes the steps after an acceptance that end the provider's access.
ENDINGS = [
    [("provider", "withdraw"), ("owner", "reopen")],
    [("owner", "release")],
    [("owner", "cancel")],
    [("provider", "en-route"), ("provider", "mark-missed")],
]


class Journey:
    def __init__(self, *, owner, provider, bystander, now):
        self.owner = owner
        self.provider = provider
        self.bystander = bystander
        self.window_start = now
        # The bodies that a provider received while they had no right to the patient's details.
        self.restricted_responses = []

    async def read_as_provider(self, provider, request):
        for path in PROVIDER_PATHS:
            response = await provider.client.get(path.format(**request))
            self.restricted_responses.append(response.text)

    async def post_step(self, user, request, action, **body):
        return await read_json(post_action(user, request, action, **MARKED_NOTES | body))

    async def create_accepted_visit(self):
        self.window_start += timedelta(hours=1)
        body = build_marked_request(**build_window(self.window_start))
        request = await read_json(self.owner.client.post("/requests", json=body))
        await self.post_step(self.owner, request, "ask", providerId=str(self.bystander.id))
        await self.read_as_provider(self.bystander, request)
        await self.post_step(self.provider, request, "accept")
        refusal = await post_action(self.bystander, request, "accept")
        self.restricted_responses.append(refusal.text)
        return request

    async def end_visit(self, steps):
        request = await self.create_accepted_visit()
        for user_name, action in steps:
            await self.post_step(getattr(self, user_name), request, action)
        await self.read_as_provider(self.provider, request)

    async def complete_visit(self):
        request = await self.create_accepted_visit()
        for action in ("en-route", "check-in", "complete"):
            await self.post_step(self.provider, request, action)
        position = MARKED_FIELDS | {"action": "complete", "accuracyM": 5}
        position_url = f"/requests/{request['id']}/position"
        await read_json(self.provider.client.post(position_url, json=position))
        for answer in ("reply", "decline"):
            await self.request_record(request, answer)
        await self.read_as_provider(self.bystander, request)

    async def request_record(self, request, answer):
        body = RECORD_BODY | {"visitRequestId": request["id"], "message": TEXT_MARKER}
        record = await read_json(self.owner.client.post("/records", json=body))
        record_url = f"/records/{record['id']}"
        await read_json(upload_photos(self.provider, record_url, create_photo()))
        answer_body = {"replyText": TEXT_MARKER, "reason": TEXT_MARKER}
        await read_json(self.provider.client.post(f"{record_url}/{answer}", json=answer_body))

    async def run_all_steps(self):
        for steps in ENDINGS:
            await self.end_visit(steps)
        await self.complete_visit()
        # Left for the alert job.
        await self.create_accepted_visit()
        for path in ("/requests", "/requests/patients", "/places"):
            await read_json(self.owner.client.get(path, params={"q": TEXT_MARKER}))
