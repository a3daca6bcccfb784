import pytest
from sqlalchemy import select

from homerounds.providers.models import ProviderProfile
from homerounds.visits.models import Status, VisitRequest
from tests.responses import get_refusal

RENAME = {"oldName": "Wound care", "newName": "Dressings"}


async def put_skills(admin, skills, **body):
    return await admin.client.put("/organisation/skills", json={"skills": skills} | body)


async def get_profile_skills(factory, provider):
    (profile,) = await factory.select_rows(select(ProviderProfile).filter_by(user_id=provider.id))
    return profile.skills, profile.verified_skills


async def test_skills_are_saved_with_normalised_spaces(admin, nurse):
    await put_skills(admin, [" Stoma   care ", "IV therapy"])

    organisation = (await nurse.client.get("/me")).json()["organisation"]
    assert organisation["skills"] == ["Stoma care", "IV therapy"]


async def test_duplicate_in_another_case_is_refused(admin):
    response = await put_skills(admin, ["Wound care", "wound  CARE"])

    assert response.json()["fieldErrors"] == {"skills": "“Wound care” is already on the list."}


async def test_non_admin_cannot_edit_skills(manager):
    assert (await put_skills(manager, [])).status_code == 403


@pytest.mark.parametrize(("new_name", "renames"), [("Dressings", [RENAME]), ("Wound Care", [])])
async def test_rename_carries_through(factory, admin, nurse, new_name, renames):
    await factory.create_visit_request(admin)

    await put_skills(admin, [new_name], renames=renames)

    assert await get_profile_skills(factory, nurse) == ([new_name], [new_name])
    assert await factory.select_rows(select(VisitRequest.required_skills)) == [[new_name]]


@pytest.mark.parametrize(
    ("status", "expected"),
    [
        (Status.EXPIRED, "Dressings"),
        (Status.COMPLETED, "Wound care"),
        (Status.CANCELLED, "Wound care"),
    ],
)
async def test_rename_reaches_a_past_request_only_if_it_can_be_reopened(
    factory, admin, status, expected
):
    await factory.create_visit_request(admin, status=status)

    await put_skills(admin, ["Dressings"], renames=[RENAME])

    assert await factory.select_rows(select(VisitRequest.required_skills)) == [[expected]]


async def test_rename_leaves_other_organisations_unchanged(factory, admin):
    outsider = await factory.create_provider(await factory.create_organisation())
    await factory.create_visit_request(outsider)

    await put_skills(admin, ["Dressings"], renames=[RENAME])

    assert await get_profile_skills(factory, outsider) == (["Wound care"], ["Wound care"])
    assert await factory.select_rows(select(VisitRequest.required_skills)) == [["Wound care"]]


async def test_retried_rename_succeeds(admin, organisation):
    body = {"renames": [RENAME], "previousSkills": organisation.skills}
    await put_skills(admin, ["Dressings"], **body)

    assert (await put_skills(admin, ["Dressings"], **body)).status_code == 200


async def test_rename_onto_an_existing_skill_is_refused(admin):
    renames = [RENAME | {"newName": "IV therapy"}]

    assert (await put_skills(admin, ["IV therapy"], renames=renames)).status_code == 422


async def test_edit_of_a_stale_list_is_refused(admin):
    response = await put_skills(admin, ["Wound care", "Dialysis"], previousSkills=["Wound care"])

    assert get_refusal(response) == (409, "skills_changed")


async def test_removal_drops_the_skill_from_profiles(factory, admin, nurse):
    await factory.create_visit_request(admin, status=Status.COMPLETED)

    await put_skills(admin, [])

    assert await get_profile_skills(factory, nurse) == ([], [])


async def test_removal_is_refused_while_an_active_request_requires_it(factory, admin, nurse):
    await factory.create_visit_request(admin)

    response = await put_skills(admin, [])

    assert get_refusal(response) == (409, "skill_in_use")
    assert await get_profile_skills(factory, nurse) == (["Wound care"], ["Wound care"])


@pytest.mark.parametrize(("radius_m", "expected_radius_m"), [(250, 250), (49, 400), (5001, 400)])
async def test_check_in_radius_is_saved_within_its_range(admin, radius_m, expected_radius_m):
    await admin.client.patch("/organisation", json={"checkInRadiusM": radius_m})

    organisation = (await admin.client.get("/me")).json()["organisation"]
    assert organisation["checkInRadiusM"] == expected_radius_m
