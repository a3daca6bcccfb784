"""An organisation that works through the HTTP API, and retries as a user of the app would."""

import asyncio
import secrets
from collections import Counter
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from http import HTTPStatus
from io import BytesIO
from uuid import uuid4

import httpx
from PIL import Image

from fault_injection.checks import WAIT_TIMEOUT_SECONDS, CheckFailedError

RETRY_DELAY_SECONDS = 0.2
LOCATION = {"address": "1 Main St, Washington, DC", "lat": 38.9, "lng": -77.03}
PHONE = "+12025550143"


@dataclass(frozen=True)
class Account:
    token: str = ""

    @property
    def headers(self) -> dict[str, str]:
        return {"Authorization": f"Bearer {self.token}"} if self.token else {}


class Agency:
    def __init__(self, client: httpx.AsyncClient) -> None:
        self.client = client
        self.manager = Account()
        self.retry_counts: Counter[str] = Counter()
        self.created_request_ids: list[str] = []
        self.completed_request_ids: list[str] = []

    async def call_api(
        self, account: Account, method: str, path: str, body: object = None
    ) -> httpx.Response:
        """Repeat the call after a 503 or a lost connection. Any other failure fails the run."""
        async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
            while True:
                try:
                    response = await self.client.request(
                        method, path, json=body, headers=account.headers
                    )
                except httpx.TransportError:
                    self.retry_counts["lost connection"] += 1
                else:
                    if response.is_success:
                        return response
                    if response.status_code != HTTPStatus.SERVICE_UNAVAILABLE:
                        raise CheckFailedError(f"{method} {path}: {response} {response.text}")
                    self.retry_counts["503"] += 1
                await asyncio.sleep(RETRY_DELAY_SECONDS)

    async def sign_up(self) -> None:
        body = {
            "email": "manager@lakeside.example",
            "password": secrets.token_hex(),
            "displayName": "Case manager",
            "organisationName": "Lakeside Home Health",
            "timezone": "America/New_York",
            "phoneRegion": "US",
        }
        response = await self.call_api(Account(), "POST", "/auth/signup", body)
        self.manager = Account(response.json()["token"])

    async def invite_provider(self, email: str) -> str:
        body = {"email": email, "role": "provider"}
        response = await self.call_api(self.manager, "POST", "/auth/invite", body)
        return str(response.json()["inviteToken"])

    async def add_provider(self, email: str) -> Account:
        acceptance = {
            "inviteToken": await self.invite_provider(email),
            "password": secrets.token_hex(),
            "displayName": "Provider",
        }
        response = await self.call_api(Account(), "POST", "/auth/accept-invite", acceptance)
        provider = Account(response.json()["token"])
        profile = {
            "providerType": "nurse",
            "skills": [],
            "baseAddress": LOCATION["address"],
            "baseLat": LOCATION["lat"],
            "baseLng": LOCATION["lng"],
            "radiusKm": 10,
            "availability": [
                {"weekday": weekday, "startMinute": 0, "endMinute": 1440} for weekday in range(7)
            ],
            "phone": PHONE,
        }
        await self.call_api(provider, "PUT", "/me/provider-profile", profile)
        return provider

    async def create_request(self) -> tuple[str, int]:
        """Return the new request's id and version."""
        window_start = datetime.now(UTC) + timedelta(hours=3)
        body = LOCATION | {
            "draftId": str(uuid4()),
            "patientName": "Test Patient",
            "patientPhone": PHONE,
            "providerType": "nurse",
            "windowStart": window_start.isoformat(),
            "windowEnd": (window_start + timedelta(hours=1)).isoformat(),
            "durationMin": 30,
        }
        request = (await self.call_api(self.manager, "POST", "/requests", body)).json()
        self.created_request_ids.append(request["id"])
        return request["id"], request["version"]

    async def dispatch_visit(self, provider: Account) -> str:
        """Take a new request from open to completed, and return its id."""
        request_id, version = await self.create_request()
        body_by_action = {
            "accept": {"version": version},
            "en-route": {},
            "check-in": None,
            "complete": {"visitNote": "Dressing changed."},
        }
        for action, body in body_by_action.items():
            await self.call_api(provider, "POST", f"/requests/{request_id}/{action}", body)
        self.completed_request_ids.append(request_id)
        return request_id

    async def reply_with_photo(self, provider: Account) -> str:
        """Answer a new record request with a photo, and return the photo's path."""
        body = {
            "visitRequestId": await self.dispatch_visit(provider),
            "recordTypes": ["vitals"],
            "reason": "Audit",
            "dueDate": (datetime.now(UTC) + timedelta(days=2)).date().isoformat(),
        }
        record = (await self.call_api(self.manager, "POST", "/records", body)).json()
        photo = BytesIO()
        Image.effect_noise((800, 600), 64).save(photo, "JPEG")
        upload = await self.client.post(
            f"/records/{record['id']}/attachments",
            files={"files": photo.getvalue()},
            headers=provider.headers,
        )
        await self.call_api(provider, "POST", f"/records/{record['id']}/reply", {})
        return str(upload.raise_for_status().json()["attachmentUrls"][0])
