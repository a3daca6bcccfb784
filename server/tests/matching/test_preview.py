from datetime import date, datetime

import pytest

from homerounds.providers.availability import build_available_minutes
from homerounds.providers.models import ProviderType, TimeOff
from homerounds.visits.models import Status
from tests.factories import BASE_LNG, NEW_YORK, get_latitude_at

PREVIEW_BODY = {
    "providerType": "nurse",
    "requiredSkills": ["Wound care"],
    "lat": get_latitude_at(5),
    "lng": BASE_LNG,
    "windowStart": "2027-01-11T10:00:00-05:00",
    "durationMin": 60,
}


async def get_preview(user, **overrides):
    return (await user.client.post("/matching/preview", json=PREVIEW_BODY | overrides)).json()


async def list_suggestions(manager, **overrides):
    return [
        (
            f"{datetime.fromisoformat(item['windowStart']).astimezone(NEW_YORK):%a %H:%M}",
            item["freeCount"],
        )
        for item in (await get_preview(manager, **overrides))["suggestedStarts"]
    ]


@pytest.fixture
def create_provider_with_slot(factory, organisation):
    async def create_provider(weekday, start_hour, end_hour):
        slot = {"weekday": weekday, "start_minute": start_hour * 60, "end_minute": end_hour * 60}
        await factory.create_provider(
            organisation, available_minutes=build_available_minutes([slot])
        )

    return create_provider


async def test_excluded_provider_counts_under_the_first_failed_criterion(
    factory, organisation, manager, nurse
):
    failures = [
        ("provider_type", ProviderType.DOCTOR),
        ("verified_skills", []),
        ("radius_km", 1),
        ("available_minutes", []),
    ]
    for index in range(len(failures)):
        await factory.create_provider(organisation, **dict(failures[index:]))
    absent_provider = await factory.create_provider(organisation)
    monday = date(2027, 1, 11)
    await factory.insert_row(
        TimeOff(user_id=absent_provider.id, start_date=monday, end_date=monday)
    )
    for provider in (absent_provider, await factory.create_provider(organisation)):
        await factory.create_visit_request(
            manager, status=Status.ACCEPTED, assigned_provider_id=provider.id
        )

    assert await get_preview(manager) == {
        "matchCount": 1,
        "exclusionCounts": {
            "providerType": 1,
            "skills": 1,
            "distance": 1,
            "availability": 1,
            "timeOff": 1,
            "overlap": 1,
        },
        "suggestedStarts": [],
    }


async def test_preview_counts_no_provider_of_another_organisation(factory, manager):
    await factory.create_provider(await factory.create_organisation())

    preview = await get_preview(manager)

    assert (preview["matchCount"], sum(preview["exclusionCounts"].values())) == (0, 0)


async def test_preview_ignores_other_fields_and_the_letter_case_of_skills(manager, nurse):
    preview = await get_preview(manager, patientPhone="unfinished", requiredSkills=["WOUND care"])

    assert preview["matchCount"] == 1


async def test_provider_cannot_preview(nurse):
    assert (await get_preview(nurse))["code"] == "forbidden"


async def test_suggestions_are_the_three_nearest_free_times(manager, create_provider_with_slot):
    await create_provider_with_slot(1, 8, 9)
    await create_provider_with_slot(1, 13, 20)
    await create_provider_with_slot(1, 14, 20)

    assert await list_suggestions(manager) == [("Mon 08:00", 1), ("Mon 13:00", 1), ("Mon 14:00", 2)]


async def test_suggestions_leave_the_lead_time(manager, create_provider_with_slot):
    """It is 07:00, so no start in Monday's slot can still be saved."""
    await create_provider_with_slot(1, 0, 8)

    assert await list_suggestions(manager) == []


async def test_suggestion_on_a_later_day_keeps_the_local_time_when_the_clocks_change(
    manager, create_provider_with_slot
):
    await create_provider_with_slot(1, 10, 11)

    suggestions = await list_suggestions(manager, windowStart="2027-03-13T10:00:00-05:00")

    assert suggestions == [("Mon 10:00", 1)]
