import asyncio

import pytest
from sqlalchemy import select

from homerounds.accounts.models import User
from tests.accounts.helpers import close_account
from tests.responses import get_refusal


async def verify_skills(admin, member, skills):
    path = f"/team/{member.id}/verified-skills"
    return await admin.client.put(path, json={"verifiedSkills": skills})


async def set_admin_flag(admin, member, is_admin):
    return await admin.client.put(f"/team/{member.id}/admin", json={"isAdmin": is_admin})


async def demote_self(admin):
    return await set_admin_flag(admin, admin, False)


async def deactivate_self(admin):
    return await admin.client.post(f"/team/{admin.id}/deactivate")


async def test_verification_replaces_the_verified_skills(factory, organisation, admin):
    nurse = await factory.create_provider(organisation, skills=["Wound care", "IV therapy"])

    response = await verify_skills(admin, nurse, ["iv THERAPY"])

    assert response.json()["verifiedSkills"] == ["IV therapy"]


async def test_skill_that_the_provider_does_not_list_is_refused(admin, nurse):
    response = await verify_skills(admin, nurse, ["IV therapy"])

    assert list(response.json()["fieldErrors"]) == ["verifiedSkills"]


async def test_case_manager_has_no_skills_to_verify(admin, manager):
    assert get_refusal(await verify_skills(admin, manager, [])) == (409, "no_provider_profile")


async def test_provider_cannot_verify_own_skills(nurse):
    assert (await verify_skills(nurse, nurse, ["Wound care"])).status_code == 403


async def test_promotion_applies_on_the_next_call(admin, manager):
    await set_admin_flag(admin, manager, True)

    assert (await manager.client.get("/team")).status_code == 200


async def test_demotion_applies_on_the_next_call(admin, manager):
    await set_admin_flag(admin, manager, True)

    await set_admin_flag(manager, admin, False)

    assert (await admin.client.get("/team")).status_code == 403


async def test_provider_cannot_be_made_admin(admin, nurse):
    assert (await set_admin_flag(admin, nurse, True)).status_code == 422


@pytest.mark.parametrize("remove_admin", [demote_self, deactivate_self, close_account])
async def test_last_active_admin_cannot_be_removed(factory, organisation, admin, remove_admin):
    await factory.create_case_manager(organisation, is_admin=True, active=False)

    assert get_refusal(await remove_admin(admin)) == (409, "last_admin")


@pytest.mark.parametrize("remove_admin", [demote_self, deactivate_self, close_account])
async def test_concurrent_removals_leave_one_admin(factory, organisation, nurse, remove_admin):
    admins = [await factory.create_case_manager(organisation, is_admin=True) for _ in range(6)]

    await asyncio.gather(*(remove_admin(admin) for admin in admins))

    assert len(await factory.select_rows(select(User).where(User.is_admin, User.active))) == 1
