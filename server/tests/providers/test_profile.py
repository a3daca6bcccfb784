import asyncio
from datetime import datetime

import psycopg
import pytest

from homerounds.accounts.models import Role
from homerounds.live.events import CHANNEL, AddressedEvent, EventType
from tests.factories import BASE_LAT, BASE_LNG, NEW_YORK

PROFILE_PATH = "/me/provider-profile"
PROFILE_BODY = {
    "providerType": "nurse",
    "skills": ["Wound care"],
    "baseAddress": "3300 14th St NW, Washington, DC 20010",
    "baseLat": BASE_LAT,
    "baseLng": BASE_LNG,
    "radiusKm": 15,
    "availability": [{"weekday": 1, "startMinute": 480, "endMinute": 960}],
    "phone": "+12025550142",
}


async def save_profile(provider, **overrides):
    return await provider.client.put(PROFILE_PATH, json=PROFILE_BODY | overrides)


def build_slot(start_minute, end_minute, weekday=1):
    return {"weekday": weekday, "startMinute": start_minute, "endMinute": end_minute}


@pytest.fixture
async def new_provider(factory, organisation):
    return await factory.create_user(organisation, role=Role.PROVIDER)


async def test_profile_is_404_before_the_first_save(new_provider):
    response = await new_provider.client.get(PROFILE_PATH)

    assert (response.status_code, response.json()["code"]) == (404, "profile_missing")


async def test_saved_profile_is_read_back(new_provider):
    await save_profile(new_provider)

    response = await new_provider.client.get(PROFILE_PATH)

    assert response.json() == PROFILE_BODY | {
        "userId": str(new_provider.id),
        "otherTypeLabel": None,
        "verifiedSkills": [],
    }


async def test_simultaneous_first_saves_all_succeed(new_provider):
    responses = await asyncio.gather(*(save_profile(new_provider) for _ in range(5)))

    assert [response.status_code for response in responses] == [200] * 5


async def test_case_manager_cannot_save_a_profile(manager):
    assert (await save_profile(manager)).status_code == 403


async def test_provider_cannot_verify_their_own_skills(new_provider):
    response = await save_profile(new_provider, verifiedSkills=["Wound care"])

    assert response.json()["verifiedSkills"] == []


async def test_adding_a_skill_keeps_existing_verifications(nurse):
    response = await save_profile(nurse, skills=["IV therapy", "Wound care"])

    assert response.json()["verifiedSkills"] == ["Wound care"]


async def test_dropped_skill_is_unverified_when_added_again(nurse):
    await save_profile(nurse, skills=[])

    response = await save_profile(nurse, skills=["Wound care"])

    assert response.json()["verifiedSkills"] == []


async def test_changing_provider_type_loses_verifications(nurse):
    response = await save_profile(nurse, providerType="doctor")

    assert response.json()["verifiedSkills"] == []


async def test_skills_take_the_organisation_spelling(nurse):
    response = await save_profile(nurse, skills=[" wound  CARE ", "Wound care"])

    assert response.json()["skills"] == ["Wound care"]


@pytest.mark.parametrize(
    ("provider_type", "expected_label"), [("other", "Dietitian"), ("nurse", None)]
)
async def test_label_is_kept_only_for_the_other_type(nurse, provider_type, expected_label):
    response = await save_profile(nurse, providerType=provider_type, otherTypeLabel=" Dietitian ")

    assert response.json()["otherTypeLabel"] == expected_label


@pytest.mark.parametrize("phone", ["(202) 555-0142", "202.555.0142", "1 202 555 0142"])
async def test_phone_is_stored_in_e164(nurse, phone):
    response = await save_profile(nurse, phone=phone)

    assert response.json()["phone"] == "+12025550142"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("phone", "+84 1664223299"),
        ("skills", ["Surgery"]),
        ("radiusKm", 0),
        ("radiusKm", 101),
        ("baseLat", 91),
        ("baseAddress", " "),
        ("availability", [build_slot(480, 960, weekday=7)]),
        ("availability", [build_slot(960, 480)]),
        ("availability", [build_slot(480, 480)]),
        ("availability", [build_slot(0, 0)]),
        ("availability", [build_slot(480, 1921)]),
        ("availability", [build_slot(480, 960)] * 71),
    ],
)
async def test_invalid_field_is_named_and_nothing_is_saved(nurse, field, value):
    original_profile = (await nurse.client.get(PROFILE_PATH)).json()

    response = await save_profile(nurse, **{field: value})

    assert list(response.json()["fieldErrors"]) == [field]
    assert (await nurse.client.get(PROFILE_PATH)).json() == original_profile


@pytest.mark.parametrize(
    ("slots", "expected_count"),
    [
        ([build_slot(1080, 1440)], 1),
        ([build_slot(1080, 0)], 1),
        ([build_slot(1320, 1800)], 1),
        ([build_slot(1080, 1410), build_slot(1410, 1440)], 1),
        ([build_slot(1080, 1439)], 0),
        ([], 0),
    ],
)
async def test_saved_slots_decide_whether_a_visit_until_midnight_matches(
    factory, manager, nurse, slots, expected_count
):
    await factory.create_visit_request(
        manager, window_start=datetime(2027, 1, 11, 23, tzinfo=NEW_YORK), duration_min=60
    )

    await save_profile(nurse, availability=slots)

    assert (await nurse.client.get("/requests/open")).json()["totalCount"] == expected_count


@pytest.fixture
async def list_published_events(database_url):
    async with await psycopg.AsyncConnection.connect(database_url, autocommit=True) as connection:
        await connection.execute(f"LISTEN {CHANNEL}")

        async def list_events(event_count):
            return [
                AddressedEvent.model_validate_json(message.payload)
                async for message in connection.notifies(timeout=10, stop_after=event_count)
            ]

        yield list_events


async def test_save_tells_the_provider_and_the_admins(admin, manager, nurse, list_published_events):
    await save_profile(nurse)

    assert [(item.event.type, item.user_ids) for item in await list_published_events(2)] == [
        (EventType.ACCOUNT_CHANGED, [nurse.id]),
        (EventType.TEAM_CHANGED, [admin.id]),
    ]
