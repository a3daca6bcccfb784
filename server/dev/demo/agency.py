"""The organisation and its people. They are created once, so a developer's edits stay."""

from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.ids import build_demo_id
from dev.demo.people import CASE_MANAGERS, DANA, DEMO_PASSWORD, PROVIDERS, Person, Provider
from homerounds.accounts.models import Organisation, Role, User
from homerounds.accounts.passwords import hash_password
from homerounds.providers.availability import build_available_minutes
from homerounds.providers.models import ProviderProfile, StoredSlot

ORGANISATION_ID = build_demo_id("organisation")
TIMEZONE = ZoneInfo("America/New_York")


async def get_or_create_agency(session: AsyncSession, now: datetime) -> Organisation:
    if organisation := await session.get(Organisation, ORGANISATION_ID, with_for_update=True):
        return organisation
    created_at = now - timedelta(days=90)
    organisation = Organisation(
        id=ORGANISATION_ID,
        name="Lakeside Home Health",
        timezone=TIMEZONE.key,
        phone_region="US",
        skills=sorted({skill for provider in PROVIDERS for skill in provider.verified_skills}),
        created_at=created_at,
    )
    session.add(organisation)
    await session.flush()
    password_hash = await hash_password(DEMO_PASSWORD)
    people = (*CASE_MANAGERS, *PROVIDERS)
    session.add_all(build_user(person, password_hash, created_at) for person in people)
    await session.flush()
    session.add_all(build_profile(provider) for provider in PROVIDERS)
    return organisation


def build_user(person: Person, password_hash: str, created_at: datetime) -> User:
    return User(
        id=person.id,
        org_id=ORGANISATION_ID,
        email=person.email,
        password_hash=password_hash,
        role=Role.PROVIDER if isinstance(person, Provider) else Role.CASE_MANAGER,
        is_admin=person == DANA,
        display_name=person.name,
        phone=person.phone,
        active=person.active if isinstance(person, Provider) else True,
        created_at=created_at,
    )


def build_profile(provider: Provider) -> ProviderProfile:
    slots = [
        StoredSlot(
            weekday=weekday,
            start_minute=provider.start_hour * 60,
            end_minute=provider.end_hour * 60,
        )
        for weekday in provider.weekdays
    ]
    return ProviderProfile(
        user_id=provider.id,
        provider_type=provider.provider_type,
        other_type_label=provider.other_type_label,
        skills=[*provider.verified_skills, *provider.unverified_skills],
        verified_skills=list(provider.verified_skills),
        base_address=provider.base.address,
        base_lat=provider.base.lat,
        base_lng=provider.base.lng,
        radius_km=provider.radius_km,
        availability=slots,
        available_minutes=build_available_minutes(slots),
    )
