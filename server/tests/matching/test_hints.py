from datetime import date, timedelta

from sqlalchemy.dialects.postgresql import Range

from homerounds.providers.models import ProviderType, TimeOff
from homerounds.visits.models import Status
from tests.factories import START_TIME, get_latitude_at


async def get_hints(provider):
    return (await provider.client.get("/matching/hints")).json()


async def test_hints_omit_requests_that_no_single_change_would_show(factory, manager, nurse):
    other_manager = await factory.create_case_manager(await factory.create_organisation())
    await factory.create_visit_request(other_manager, lat=get_latitude_at(20))
    for fields in [
        {},
        {"lat": get_latitude_at(101)},
        {"lat": get_latitude_at(20), "required_skills": ["IV therapy"]},
        {"lat": get_latitude_at(20), "provider_type": ProviderType.DOCTOR},
        {"lat": get_latitude_at(20), "status": Status.CANCELLED},
    ]:
        await factory.create_visit_request(manager, **fields)

    assert await get_hints(nurse) == {
        "widerRadius": None,
        "missingSkills": [],
        "outsideAvailabilityCount": 0,
        "timeOffCount": 0,
        "overlapCount": 0,
    }


async def test_radius_hint_is_the_smallest_step_that_adds_requests(factory, manager, nurse):
    for distance_km in (5, 12, 24, 26):
        await factory.create_visit_request(manager, lat=get_latitude_at(distance_km))

    assert (await get_hints(nurse))["widerRadius"] == {"radiusKm": 25, "requestCount": 2}


async def test_skill_hints_tell_unverified_from_absent_skills(factory, organisation, manager):
    provider = await factory.create_provider(organisation, skills=["Wound care", "Catheter care"])
    for skills in (["Catheter care"], ["Wound care", "Catheter care"], ["IV therapy"]):
        await factory.create_visit_request(manager, required_skills=skills)

    assert (await get_hints(provider))["missingSkills"] == [
        {"skill": "Catheter care", "requestCount": 2, "isInProfile": True},
        {"skill": "IV therapy", "requestCount": 1, "isInProfile": False},
    ]


async def test_schedule_hints_count_each_cause_apart(factory, organisation, manager):
    sunday_to_tuesday = [Range(0, 3 * 1440)]
    provider = await factory.create_provider(organisation, available_minutes=sunday_to_tuesday)
    tuesday = date(2027, 1, 12)
    await factory.insert_row(TimeOff(user_id=provider.id, start_date=tuesday, end_date=tuesday))
    await factory.create_visit_request(
        manager, status=Status.ACCEPTED, assigned_provider_id=provider.id
    )
    for days_ahead in (0, 1, 1, 2, 2, 2):
        await factory.create_visit_request(
            manager, window_start=START_TIME + timedelta(days=days_ahead, hours=3)
        )

    hints = await get_hints(provider)

    assert [hints["overlapCount"], hints["timeOffCount"], hints["outsideAvailabilityCount"]] == [
        1,
        2,
        3,
    ]
