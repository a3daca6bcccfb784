import pytest

from homerounds.accounts.models import Role


async def get_team(admin, **params):
    return (await admin.client.get("/team", params=params)).json()


def get_ids(page):
    return [item["id"] for item in page["items"]]


async def test_members_are_listed_by_section(factory, organisation, admin, nurse):
    unverified_nurse = await factory.create_provider(organisation, verified_skills=[])

    team = await get_team(admin)

    assert [(item["id"], item["section"]) for item in team["items"]] == [
        (str(unverified_nurse.id), "skills_to_verify"),
        (str(nurse.id), "providers"),
        (str(admin.id), "case_managers"),
    ]


async def test_provider_without_a_profile_is_listed(factory, organisation, admin):
    await factory.create_user(organisation, role=Role.PROVIDER)

    (member,) = (await get_team(admin, section="providers"))["items"]

    assert (member["providerType"], member["skills"]) == (None, [])


async def test_counts_ignore_the_section_filter(admin, manager, nurse):
    team = await get_team(admin, section="providers")

    assert team["sectionCounts"] == {"skillsToVerify": 0, "providers": 1, "caseManagers": 2}
    assert team["totalCount"] == 3


@pytest.mark.parametrize(("path", "expected_count"), [("/team", 57), ("/colleagues", 56)])
async def test_pages_list_each_member_once(
    factory, organisation, admin, nurse, path, expected_count
):
    for _ in range(55):
        await factory.create_case_manager(organisation, display_name="Ana Ruiz")

    first_page = (await admin.client.get(path)).json()
    last_page = (await admin.client.get(path, params={"cursor": first_page["nextCursor"]})).json()

    ids = get_ids(first_page) + get_ids(last_page)
    assert len(ids) == len(set(ids)) == expected_count


@pytest.mark.parametrize(
    ("search_text", "expected_count"),
    [("tomas", 1), (" AGUILAR  Tomás ", 1), ("t.a@", 1), ("%", 0), ("_", 0), ("tomas bell", 0)],
)
async def test_search_ignores_case_accents_and_word_order(
    factory, organisation, admin, search_text, expected_count
):
    await factory.create_case_manager(
        organisation, display_name="Tomás Aguilar", email="t.a@lakeside.example"
    )

    assert len((await get_team(admin, q=search_text))["items"]) == expected_count


async def test_detail_includes_the_provider_profile(admin, nurse):
    member = (await admin.client.get(f"/team/{nurse.id}")).json()

    assert member["availability"][0] == {"weekday": 0, "startMinute": 0, "endMinute": 1440}


async def test_other_organisations_are_invisible(factory, admin):
    outsider = await factory.create_provider(await factory.create_organisation())

    assert get_ids(await get_team(admin)) == [str(admin.id)]
    assert (await admin.client.get(f"/team/{outsider.id}")).status_code == 404


async def test_non_admin_cannot_list_the_team(manager):
    assert (await manager.client.get("/team")).status_code == 403


async def test_colleagues_are_the_active_case_managers(
    factory, organisation, admin, manager, nurse
):
    await factory.create_case_manager(organisation, active=False)

    colleagues = (await manager.client.get("/colleagues")).json()

    assert get_ids(colleagues) == [str(admin.id), str(manager.id)]


async def test_provider_cannot_list_colleagues(nurse):
    assert (await nurse.client.get("/colleagues")).status_code == 403
