from datetime import date, datetime, timedelta

import pytest
from sqlalchemy import select, update

from homerounds.accounts.models import User
from homerounds.matching.criteria import (
    STORED_VISIT,
    Criterion,
    build_match_criteria,
    build_match_filter,
    build_provider_scope,
)
from homerounds.providers.availability import build_available_minutes
from homerounds.providers.models import ProviderType, TimeOff
from homerounds.visits.models import Status, VisitRequest
from tests.factories import START_TIME, get_latitude_at

SUNDAY, MONDAY, TUESDAY, SATURDAY = 0, 1, 2, 6
REQUEST_START = START_TIME + timedelta(hours=3)


@pytest.fixture
def get_failed_criteria(context):
    criteria = build_match_criteria(STORED_VISIT)

    async def get_criteria(request, provider):
        statement = select(*criteria.values()).where(
            build_provider_scope(STORED_VISIT),
            VisitRequest.id == request.id,
            User.id == provider.id,
        )
        async with context.database.open_read_session() as session:
            results = (await session.execute(statement)).one()
        return [name for name, is_met in zip(criteria, results, strict=True) if not is_met]

    return get_criteria


@pytest.mark.parametrize(
    ("request_fields", "expected_criteria"),
    [
        ({}, []),
        ({"provider_type": ProviderType.DOCTOR}, [Criterion.PROVIDER_TYPE]),
        ({"required_skills": []}, []),
        ({"required_skills": ["Wound care", "IV therapy"]}, [Criterion.SKILLS]),
        ({"lat": get_latitude_at(0)}, []),
        ({"lat": get_latitude_at(9.99)}, []),
        ({"lat": get_latitude_at(-9.99)}, []),
        ({"lat": get_latitude_at(0), "lng": -76.92}, []),
        ({"lat": get_latitude_at(0), "lng": -76.91}, [Criterion.DISTANCE]),
        ({"lat": get_latitude_at(10.01)}, [Criterion.DISTANCE]),
        ({"lat": -38.9, "lng": 102.97}, [Criterion.DISTANCE]),
    ],
)
async def test_request_field_decides_its_criterion(
    factory, manager, nurse, get_failed_criteria, request_fields, expected_criteria
):
    request = await factory.create_visit_request(manager, **request_fields)

    assert await get_failed_criteria(request, nurse) == expected_criteria


async def test_unverified_skill_does_not_match(factory, organisation, manager, get_failed_criteria):
    provider = await factory.create_provider(organisation, verified_skills=[])
    request = await factory.create_visit_request(manager)

    assert await get_failed_criteria(request, provider) == [Criterion.SKILLS]


@pytest.mark.parametrize(
    ("slot_hours", "start", "duration_min", "expected_match"),
    [
        ([(MONDAY, 8, 16)], "2027-01-18T08:00-05:00", 480, True),
        ([(MONDAY, 8, 16)], "2027-01-18T07:59-05:00", 60, False),
        ([(MONDAY, 8, 16)], "2027-01-18T15:01-05:00", 60, False),
        ([(MONDAY, 8, 16)], "2027-01-18T15:00:30-05:00", 60, False),
        ([(MONDAY, 8, 16)], "2027-01-19T10:00-05:00", 60, False),
        ([], "2027-01-18T10:00-05:00", 60, False),
        # Slots that touch or overlap count as one.
        ([(MONDAY, 8, 12), (MONDAY, 12, 16)], "2027-01-18T11:30-05:00", 60, True),
        ([(MONDAY, 11, 16), (MONDAY, 8, 12)], "2027-01-18T10:00-05:00", 180, True),
        ([(MONDAY, 8, 12), (MONDAY, 13, 16)], "2027-01-18T11:30-05:00", 120, False),
        # Midnight, and the end of the week.
        ([(MONDAY, 18, 24)], "2027-01-18T23:00-05:00", 60, True),
        ([(MONDAY, 22, 30)], "2027-01-19T05:00-05:00", 60, True),
        ([(MONDAY, 18, 24), (TUESDAY, 0, 6)], "2027-01-18T23:30-05:00", 60, True),
        ([(SATURDAY, 22, 30)], "2027-01-17T02:00-05:00", 60, True),
        ([(SATURDAY, 18, 24), (SUNDAY, 0, 6)], "2027-01-16T23:30-05:00", 60, True),
        ([(SATURDAY, 18, 24)], "2027-01-16T23:30-05:00", 60, False),
        # The clocks go forward at 02:00.
        ([(SUNDAY, 13, 18)], "2027-03-14T13:00-04:00", 60, True),
        ([(SUNDAY, 13, 18)], "2027-03-14T18:00-04:00", 60, False),
        ([(SUNDAY, 0, 2)], "2027-03-14T01:00-05:00", 60, True),
        ([(SUNDAY, 0, 2.5)], "2027-03-14T01:30-05:00", 45, False),
        ([(SUNDAY, 2.5, 8)], "2027-03-14T03:00-04:00", 60, True),
        # The clocks go back at 02:00.
        ([(SUNDAY, 1, 1.5)], "2027-11-07T01:00-04:00", 30, True),
        ([(SUNDAY, 1, 1.5)], "2027-11-07T01:00-05:00", 30, True),
        ([(SUNDAY, 0, 2)], "2027-11-07T01:45-04:00", 30, True),
        ([(SUNDAY, 0, 2)], "2027-11-07T01:45-05:00", 30, False),
    ],
)
async def test_visit_must_fit_a_slot_on_the_wall_clock(
    factory,
    organisation,
    manager,
    get_failed_criteria,
    slot_hours,
    start,
    duration_min,
    expected_match,
):
    slots = [
        {"weekday": weekday, "start_minute": int(first * 60), "end_minute": int(last * 60)}
        for weekday, first, last in slot_hours
    ]
    provider = await factory.create_provider(
        organisation, available_minutes=build_available_minutes(slots)
    )
    request = await factory.create_visit_request(
        manager, window_start=datetime.fromisoformat(start), duration_min=duration_min
    )

    failed_criteria = await get_failed_criteria(request, provider)

    assert failed_criteria == ([] if expected_match else [Criterion.AVAILABILITY])


@pytest.mark.parametrize(
    ("start", "expected_criteria"),
    [
        ("2027-01-17T23:15-05:00", []),
        ("2027-01-17T23:30-05:00", [Criterion.TIME_OFF]),
        ("2027-01-19T23:59-05:00", [Criterion.TIME_OFF]),
        ("2027-01-20T00:00-05:00", []),
    ],
)
async def test_time_off_covers_whole_local_days(
    factory, manager, nurse, get_failed_criteria, start, expected_criteria
):
    await factory.insert_row(
        TimeOff(user_id=nurse.id, start_date=date(2027, 1, 18), end_date=date(2027, 1, 19))
    )
    request = await factory.create_visit_request(
        manager, window_start=datetime.fromisoformat(start)
    )

    assert await get_failed_criteria(request, nurse) == expected_criteria


@pytest.mark.parametrize(
    ("status", "offset_min", "expected_criteria"),
    [
        (Status.ACCEPTED, 44, [Criterion.OVERLAP]),
        (Status.EN_ROUTE, -44, [Criterion.OVERLAP]),
        (Status.CHECKED_IN, 0, [Criterion.OVERLAP]),
        (Status.ACCEPTED, 45, []),
        (Status.ACCEPTED, -45, []),
        (Status.COMPLETED, 0, []),
        (Status.CANCELLED, 0, []),
    ],
)
async def test_only_an_overlapping_active_visit_excludes(
    factory, manager, nurse, get_failed_criteria, status, offset_min, expected_criteria
):
    await factory.create_visit_request(
        manager,
        status=status,
        assigned_provider_id=nurse.id,
        window_start=REQUEST_START + timedelta(minutes=offset_min),
    )
    request = await factory.create_visit_request(manager)

    assert await get_failed_criteria(request, nurse) == expected_criteria


async def test_request_does_not_overlap_itself(factory, manager, nurse, get_failed_criteria):
    request = await factory.create_visit_request(
        manager, status=Status.ACCEPTED, assigned_provider_id=nurse.id
    )

    assert await get_failed_criteria(request, nurse) == []


async def test_only_active_providers_of_the_organisation_match(
    factory, organisation, manager, nurse
):
    await factory.create_provider(await factory.create_organisation())
    inactive_provider = await factory.create_provider(organisation)
    await factory.execute_statement(
        update(User).where(User.id == inactive_provider.id).values(active=False)
    )
    request = await factory.create_visit_request(manager)

    provider_ids = await factory.select_rows(
        select(User.id).where(VisitRequest.id == request.id, build_match_filter(STORED_VISIT))
    )

    assert provider_ids == [nurse.id]
