from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from homerounds.accounts.events import publish_member_change
from homerounds.accounts.models import User
from homerounds.accounts.sessions import Caller
from homerounds.errors import InvalidFieldError, NotFoundError
from homerounds.phones import normalise_phone
from homerounds.providers.availability import build_available_minutes
from homerounds.providers.models import ProviderProfile, ProviderType, StoredSlot
from homerounds.providers.schemas import ProviderProfileInput, ProviderProfileOutput
from homerounds.visits.access import lock_organisation


class ProfileMissingError(NotFoundError):
    def __init__(self) -> None:
        super().__init__("Set up your profile first.", code="profile_missing")


async def get_profile(session: AsyncSession, *, user_id: UUID) -> ProviderProfileOutput:
    result = await session.execute(
        select(ProviderProfile.__table__, User.phone).join(User).where(User.id == user_id)
    )
    row = result.first()
    if row is None:
        raise ProfileMissingError
    return ProviderProfileOutput.model_validate(row)


async def lock_profile(session: AsyncSession, *, user_id: UUID) -> ProviderProfile | None:
    """Wait for the provider's accept in progress, if any, and hold off the next."""
    return await session.get(ProviderProfile, user_id, with_for_update={"key_share": True})


def resolve_skills(names: list[str], *, organisation_skills: list[str], field: str) -> list[str]:
    """Return `names` as the organisation spells them, without repeats."""
    skills_by_key = {skill.casefold(): skill for skill in organisation_skills}
    for name in names:
        if name.casefold() not in skills_by_key:
            raise InvalidFieldError(field, f"“{name}” isn't on your organisation's skill list.")
    return list(dict.fromkeys(skills_by_key[name.casefold()] for name in names))


async def save_profile(
    session: AsyncSession, *, caller: Caller, body: ProviderProfileInput
) -> ProviderProfileOutput:
    phone = normalise_phone(body.phone, region=caller.phone_region, field="phone")
    # The lock keeps the skill list as it is, and serialises two first saves.
    organisation = await lock_organisation(session, caller=caller)
    skills = resolve_skills(body.skills, organisation_skills=organisation.skills, field="skills")
    profile = await lock_profile(session, user_id=caller.id) or ProviderProfile(user_id=caller.id)

    is_same_type = profile.provider_type is body.provider_type
    profile.verified_skills = [
        skill for skill in skills if is_same_type and skill in profile.verified_skills
    ]
    profile.skills = skills
    profile.provider_type = body.provider_type
    is_other_type = body.provider_type is ProviderType.OTHER
    profile.other_type_label = (body.other_type_label or None) if is_other_type else None
    profile.base_address = body.base_address
    profile.base_lat = body.base_lat
    profile.base_lng = body.base_lng
    profile.radius_km = body.radius_km
    profile.availability = [
        StoredSlot(weekday=slot.weekday, start_minute=slot.start_minute, end_minute=slot.end_minute)
        for slot in body.availability
    ]
    profile.available_minutes = build_available_minutes(profile.availability)
    session.add(profile)
    await session.flush()
    await session.execute(update(User).where(User.id == caller.id).values(phone=phone))

    await publish_member_change(session, org_id=caller.org_id, user_id=caller.id)
    return await get_profile(session, user_id=caller.id)
