"""The preview, Request Detail and Open Requests give the same answer for any team and request."""

from datetime import UTC, datetime, timedelta

from hypothesis import HealthCheck, event, given, seed, settings
from hypothesis import strategies as st
from sqlalchemy import update

from homerounds.accounts.models import User
from homerounds.providers.availability import build_available_minutes
from homerounds.providers.models import ProviderType, TimeOff
from homerounds.visits.models import Status
from tests.factories import BASE_LNG, get_latitude_at

SKILLS = ["Wound care", "IV therapy"]
# The Saturdays before an ordinary Sunday and before both of New York's clock changes.
SATURDAYS = [datetime(2027, month, day, tzinfo=UTC) for month, day in [(1, 16), (3, 13), (11, 6)]]


def choose_mostly(usual_value, other_values):
    """Weight each criterion towards passing, or almost no provider would pass them all."""
    return st.integers(0, 3).flatmap(
        lambda draw: other_values if draw == 3 else st.just(usual_value)
    )


def build_daily_slots(start_minute, length):
    return [
        {"weekday": weekday, "start_minute": start_minute, "end_minute": start_minute + length}
        for weekday in range(7)
    ]


PROVIDERS = st.fixed_dictionaries(
    {
        "profile": st.fixed_dictionaries(
            {
                "provider_type": choose_mostly(ProviderType.NURSE, st.sampled_from(ProviderType)),
                "verified_skills": choose_mostly(
                    SKILLS, st.lists(st.sampled_from(SKILLS), unique=True)
                ),
                "base_lat": st.floats(-10, 20).map(get_latitude_at),
                "radius_km": choose_mostly(30, st.integers(1, 15)),
                "available_minutes": st.builds(
                    build_daily_slots,
                    st.integers(0, 1439),
                    choose_mostly(1440, st.integers(1, 1439)),
                ).map(build_available_minutes),
            }
        ),
        "is_active": choose_mostly(True, st.booleans()),
        "time_off_offset_days": choose_mostly(None, st.integers(-1, 1)),
        "visit_offset_min": choose_mostly(None, st.integers(-60, 240)),
    }
)
REQUESTS = st.fixed_dictionaries(
    {
        "required_skills": st.lists(st.sampled_from(SKILLS), unique=True),
        "window_start": st.builds(
            lambda saturday, step: saturday + timedelta(minutes=15 * step),
            st.sampled_from(SATURDAYS),
            st.integers(0, 192),
        ),
        "duration_min": st.integers(15, 480),
    }
)


async def create_provider(factory, organisation, request, case):
    provider = await factory.create_provider(organisation, **case["profile"])
    if case["time_off_offset_days"] is not None:
        day = request.window_start.date() + timedelta(days=case["time_off_offset_days"])
        await factory.insert_row(TimeOff(user_id=provider.id, start_date=day, end_date=day))
    if case["visit_offset_min"] is not None:
        await factory.create_visit_request(
            await factory.create_case_manager(organisation),
            status=Status.ACCEPTED,
            assigned_provider_id=provider.id,
            window_start=request.window_start + timedelta(minutes=case["visit_offset_min"]),
        )
    await factory.execute_statement(
        update(User).where(User.id == provider.id).values(active=case["is_active"])
    )
    return provider


async def is_request_listed(provider, request):
    response = await provider.client.get("/requests/open")
    return response.is_success and str(request.id) in [
        item["id"] for item in response.json()["items"]
    ]


@seed(2027)
# The examples share the fixtures, but each has an organisation of its own.
@settings(max_examples=60, deadline=None, database=None, suppress_health_check=list(HealthCheck))
@given(
    timezone=st.sampled_from(["America/New_York", "Asia/Kathmandu", "Pacific/Auckland"]),
    provider_cases=st.lists(PROVIDERS, min_size=1, max_size=5),
    request_fields=REQUESTS,
)
async def test_preview_candidates_and_open_requests_agree(
    factory, timezone, provider_cases, request_fields
):
    organisation = await factory.create_organisation(timezone=timezone)
    manager = await factory.create_case_manager(organisation)
    request = await factory.create_visit_request(manager, **request_fields)
    providers = [
        await create_provider(factory, organisation, request, case) for case in provider_cases
    ]
    preview_body = {
        "providerType": request.provider_type,
        "requiredSkills": request.required_skills,
        "lat": request.lat,
        "lng": BASE_LNG,
        "windowStart": request.window_start.isoformat(),
        "durationMin": request.duration_min,
    }

    preview = (await manager.client.post("/matching/preview", json=preview_body)).json()
    candidates = (await manager.client.get(f"/requests/{request.id}/candidates")).json()
    viewer_ids = {
        str(provider.id) for provider in providers if await is_request_listed(provider, request)
    }

    event(f"{len(viewer_ids)} matching providers")
    assert {item["id"] for item in candidates["matchingProviders"]} == viewer_ids
    assert preview["matchCount"] == len(viewer_ids)
    assert sum(preview["exclusionCounts"].values()) == len(candidates["unmatchedProviders"])
