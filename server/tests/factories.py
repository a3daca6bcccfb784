"""Rows for tests. By default every provider matches every request."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from itertools import count
from uuid import UUID
from zoneinfo import ZoneInfo

import httpx
from sqlalchemy.dialects.postgresql import Range

from homerounds.accounts.models import Organisation, Role, User
from homerounds.accounts.passwords import hash_password
from homerounds.accounts.sessions import start_session
from homerounds.providers.models import ProviderProfile, ProviderType
from homerounds.visits.models import VisitRequest

NEW_YORK = ZoneInfo("America/New_York")
# A Monday.
START_TIME = datetime(2027, 1, 11, 7, 0, tzinfo=NEW_YORK).astimezone(UTC)
PASSWORD = "correct horse battery"
BASE_LAT = 38.9
BASE_LNG = -77.03
KM_PER_DEGREE_OF_LATITUDE = 111.195


def get_latitude_at(distance_km):
    """Return the latitude `distance_km` north of the providers' default base."""
    return BASE_LAT + distance_km / KM_PER_DEGREE_OF_LATITUDE


@dataclass
class SignedInUser:
    id: UUID
    org_id: UUID
    email: str
    token: str
    client: httpx.AsyncClient


class Factory:
    def __init__(self, app):
        self.app = app
        self.context = app.state.context
        self.sequence = count(1)

    async def insert_row(self, row):
        async with self.context.database.begin_transaction() as session:
            session.add(row)
        return row

    async def select_rows(self, statement):
        async with self.context.database.open_read_session() as session:
            return (await session.scalars(statement)).all()

    async def execute_statement(self, statement):
        async with self.context.database.begin_transaction() as session:
            await session.execute(statement)

    def create_client(self, token):
        return httpx.AsyncClient(
            transport=httpx.ASGITransport(self.app),
            base_url="http://test",
            headers={"Authorization": f"Bearer {token}"},
        )

    async def create_organisation(self, **overrides):
        defaults = {
            "name": "Lakeside Home Health",
            "timezone": NEW_YORK.key,
            "phone_region": "US",
            "skills": ["Wound care", "IV therapy", "Catheter care"],
            "created_at": self.context.clock.get_time(),
        }
        return await self.insert_row(Organisation(**defaults | overrides))

    async def create_user(self, organisation, **overrides):
        index = next(self.sequence)
        now = self.context.clock.get_time()
        defaults = {
            "org_id": organisation.id,
            "email": f"user{index}@lakeside.example",
            "password_hash": await hash_password(PASSWORD),
            "display_name": f"User {index}",
            "phone": "+12025550177",
            "created_at": now,
        }
        user = await self.insert_row(User(**defaults | overrides))
        async with self.context.database.begin_transaction() as session:
            token = await start_session(
                session, user_id=user.id, settings=self.context.settings, now=now
            )
        return SignedInUser(user.id, user.org_id, user.email, token, self.create_client(token))

    async def create_case_manager(self, organisation, **overrides):
        return await self.create_user(organisation, role=Role.CASE_MANAGER, **overrides)

    async def create_provider(self, organisation, **profile_overrides):
        """Create a nurse who is verified in wound care and always available within 10 km."""
        provider = await self.create_user(organisation, role=Role.PROVIDER)
        defaults = {
            "user_id": provider.id,
            "provider_type": ProviderType.NURSE,
            "skills": ["Wound care"],
            "verified_skills": ["Wound care"],
            "base_address": "3300 14th St NW, Washington, DC 20010",
            "base_lat": BASE_LAT,
            "base_lng": BASE_LNG,
            "radius_km": 10,
            "availability": [
                {"weekday": weekday, "start_minute": 0, "end_minute": 1440} for weekday in range(7)
            ],
            "available_minutes": [Range(-10080, 20160)],
        }
        await self.insert_row(ProviderProfile(**defaults | profile_overrides))
        return provider

    async def create_visit_request(self, owner, **overrides):
        """Insert an open wound-care request 5 km away that starts in 3 hours."""
        now = self.context.clock.get_time()
        window_start = overrides.get("window_start", now + timedelta(hours=3))
        defaults = {
            "org_id": owner.org_id,
            "number": next(self.sequence),
            "created_by": owner.id,
            "owner_id": owner.id,
            "patient_name": "June Whitaker",
            "patient_phone": "+12025550142",
            "address": "1418 Newton St NE, Washington, DC 20017",
            "lat": get_latitude_at(5),
            "lng": BASE_LNG,
            "neighbourhood": "Brookland",
            "provider_type": ProviderType.NURSE,
            "required_skills": ["Wound care"],
            "window_start": window_start,
            "window_end": window_start + timedelta(hours=1),
            "duration_min": 45,
            "created_at": now,
            "updated_at": now,
        }
        return await self.insert_row(VisitRequest(**defaults | overrides))
