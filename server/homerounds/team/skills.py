"""The organisation's skill list. Profiles and requests store its names, so edits carry through."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from homerounds.accounts.models import Organisation, User
from homerounds.errors import ConflictError, InvalidFieldError
from homerounds.providers.models import ProviderProfile
from homerounds.team.schemas import SkillListInput
from homerounds.visits.models import UNFINISHED_STATUSES, Status, VisitRequest, has_status


def index_skills(skills: Collection[str]) -> dict[str, str]:
    """Key `skills` by their case-folded names, and refuse a duplicate."""
    skill_by_key: dict[str, str] = {}
    for skill in skills:
        if existing_skill := skill_by_key.get(skill.casefold()):
            raise InvalidFieldError("skills", f"“{existing_skill}” is already on the list.")
        skill_by_key[skill.casefold()] = skill
    return skill_by_key


def map_skill_names(old_skills: Collection[str], body: SkillListInput) -> dict[str, str | None]:
    """Map each of `old_skills` to its name in the new list, or to None when it is removed."""
    old_skill_by_key = index_skills(old_skills)
    new_skill_by_key = index_skills(body.skills)
    new_name_by_old_name = {old: new_skill_by_key.get(old.casefold()) for old in old_skills}
    for rename in body.renames:
        old_key, new_key = rename.old_name.casefold(), rename.new_name.casefold()
        # The second condition is a retry of a rename that was already saved.
        if old_key == new_key or (old_key not in old_skill_by_key and new_key in old_skill_by_key):
            continue
        if old_key not in old_skill_by_key or new_key not in new_skill_by_key:
            raise InvalidFieldError("renames", "Refresh the skill list and try again.")
        # Merging two skills would verify providers in one that no admin has checked.
        if (
            new_key in old_skill_by_key
            or new_skill_by_key[new_key] in new_name_by_old_name.values()
        ):
            raise InvalidFieldError("skills", f"“{rename.new_name}” is already on the list.")
        new_name_by_old_name[old_skill_by_key[old_key]] = new_skill_by_key[new_key]
    return new_name_by_old_name


async def replace_skill_list(
    session: AsyncSession, *, organisation: Organisation, body: SkillListInput
) -> None:
    is_stale = body.previous_skills not in (None, organisation.skills)
    if is_stale and body.skills != organisation.skills:
        raise ConflictError(
            "Someone else has just changed the skill list. Check it and try again.",
            code="skills_changed",
        )
    new_name_by_old_name = map_skill_names(organisation.skills, body)
    changes = {old: new for old, new in new_name_by_old_name.items() if old != new}
    # All profiles precede all requests in the lock order.
    for old_name, new_name in changes.items():
        await update_profiles(session, org_id=organisation.id, old_name=old_name, new_name=new_name)
    for old_name, new_name in changes.items():
        if new_name is None:
            await check_skill_is_unused(session, org_id=organisation.id, skill=old_name)
        else:
            await rename_required_skill(
                session, org_id=organisation.id, old_name=old_name, new_name=new_name
            )
    organisation.skills = body.skills


async def update_profiles(
    session: AsyncSession, *, org_id: UUID, old_name: str, new_name: str | None
) -> None:
    """A `new_name` of None removes the skill."""
    await session.execute(
        update(ProviderProfile)
        .where(
            ProviderProfile.user_id == User.id,
            User.org_id == org_id,
            ProviderProfile.skills.contains([old_name]),
        )
        .values(
            {
                column: func.array_replace(column, old_name, new_name)
                if new_name
                else func.array_remove(column, old_name)
                for column in (ProviderProfile.skills, ProviderProfile.verified_skills)
            }
        )
        .execution_options(synchronize_session=False)
    )


async def rename_required_skill(
    session: AsyncSession, *, org_id: UUID, old_name: str, new_name: str
) -> None:
    """Rename it in the requests that can still be matched. History keeps the name of its time.

    `version` stays as it is, so that an accept in progress is not told "Already taken".
    """
    request_ids = (
        select(VisitRequest.id)
        .where(
            VisitRequest.org_id == org_id,
            # An expired request can be reopened.
            has_status(*UNFINISHED_STATUSES, Status.EXPIRED),
            VisitRequest.required_skills.contains([old_name]),
        )
        .order_by(VisitRequest.id)
        .with_for_update(key_share=True)
    )
    await session.execute(
        update(VisitRequest)
        .where(VisitRequest.id.in_(request_ids))
        .values(
            required_skills=func.array_replace(VisitRequest.required_skills, old_name, new_name)
        )
        .execution_options(synchronize_session=False)
    )


async def check_skill_is_unused(session: AsyncSession, *, org_id: UUID, skill: str) -> None:
    # With min() in SQL, PostgreSQL would walk the whole history in number order.
    request_numbers = await session.scalars(
        select(VisitRequest.number).where(
            VisitRequest.org_id == org_id,
            has_status(*UNFINISHED_STATUSES),
            VisitRequest.required_skills.contains([skill]),
        )
    )
    if (request_number := min(request_numbers, default=None)) is not None:
        raise ConflictError(
            f"“{skill}” can't be removed while request #{request_number} needs it.",
            code="skill_in_use",
        )
