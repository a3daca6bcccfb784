"""The visits around the current time: one for each Monitor badge, and the days ahead."""

from datetime import UTC, datetime, time, timedelta
from functools import partial

from dev.demo import patients
from dev.demo.agency import TIMEZONE
from dev.demo.history import VISIT_NOTES
from dev.demo.ids import build_demo_id
from dev.demo.people import (
    CATHETER_CARE,
    GAIT_TRAINING,
    GRACE,
    IV_THERAPY,
    LENA,
    MARCUS,
    MEDICATION_REVIEW,
    OWEN,
    PRIYA,
    WOUND_CARE,
)
from dev.demo.visits import DemoVisit
from homerounds.clock import get_local_date
from homerounds.visits.models import MissedReasonCode, Status, Urgency

SERIES_WEEK_COUNT = 4


def build_scenarios(now: datetime) -> dict[str, DemoVisit]:
    quarter_hour = now.replace(minute=now.minute // 15 * 15, second=0, microsecond=0)

    def add_minutes(minutes: int) -> datetime:
        return quarter_hour + timedelta(minutes=minutes)

    def add_days(days: int, *, hour: int) -> datetime:
        day = get_local_date(now, TIMEZONE) + timedelta(days=days)
        return datetime.combine(day, time(hour), TIMEZONE).astimezone(UTC)

    accepted = {Status.ACCEPTED: add_minutes(-234)}
    build_visit = partial(
        DemoVisit, provider=PRIYA, skills=(WOUND_CARE,), created_at=add_minutes(-238)
    )
    series_visits = {
        f"series/{week_index}": build_visit(
            patient=patients.GEORGE,
            window_start=add_days(1 + 7 * week_index, hour=13),
            window_min=90,
            series_id=build_demo_id("series"),
        )
        for week_index in range(SERIES_WEEK_COUNT)
    }
    return series_visits | {
        "completed": build_visit(
            patient=patients.JUNE,
            window_start=add_minutes(-150),
            transitions=accepted
            | {
                Status.EN_ROUTE: add_minutes(-172),
                Status.CHECKED_IN: add_minutes(-146),
                Status.COMPLETED: add_minutes(-103),
            },
            visit_note=VISIT_NOTES[PRIYA.provider_type],
        ),
        "missed": build_visit(
            patient=patients.WALTER,
            provider=MARCUS,
            skills=(GAIT_TRAINING,),
            window_start=add_minutes(-90),
            transitions=accepted
            | {Status.EN_ROUTE: add_minutes(-110), Status.CANCELLED: add_minutes(-72)},
            missed_reason_code=MissedReasonCode.NOT_HOME,
        ),
        "late": build_visit(
            patient=patients.ROSA,
            window_start=add_minutes(-75),
            transitions=accepted | {Status.EN_ROUTE: add_minutes(-28)},
            notes="Change the dressing on the left heel.",
        ),
        "at_risk": build_visit(
            patient=patients.EDITH,
            provider=MARCUS,
            skills=(GAIT_TRAINING,),
            window_start=add_minutes(15),
            duration_min=60,
            transitions=accepted,
            notes="Second week after a hip replacement.",
        ),
        "unfilled": build_visit(
            patient=patients.HAROLD,
            skills=(IV_THERAPY,),
            window_start=add_minutes(90),
            window_min=90,
            duration_min=60,
        ),
        "expired": build_visit(
            patient=patients.IRENE,
            skills=(CATHETER_CARE,),
            window_start=add_minutes(-120),
            transitions={Status.EXPIRED: add_minutes(-120)},
        ),
        "checked_in": build_visit(
            patient=patients.JUNE,
            provider=LENA,
            skills=(MEDICATION_REVIEW,),
            window_start=add_minutes(-15),
            duration_min=60,
            transitions=accepted
            | {Status.EN_ROUTE: add_minutes(-32), Status.CHECKED_IN: add_minutes(-6)},
        ),
        "en_route": build_visit(
            patient=patients.GEORGE,
            provider=GRACE,
            skills=(CATHETER_CARE,),
            window_start=add_minutes(15),
            window_min=120,
            transitions=accepted | {Status.EN_ROUTE: add_minutes(-4)},
        ),
        "accepted_later": build_visit(
            patient=patients.ARTHUR, window_start=add_minutes(270), transitions=accepted
        ),
        "accepted_tomorrow": build_visit(
            patient=patients.CLARA, window_start=add_days(1, hour=9), transitions=accepted
        ),
        "accepted_for_owen": build_visit(
            patient=patients.WALTER,
            provider=MARCUS,
            skills=(GAIT_TRAINING,),
            owner=OWEN,
            window_start=add_minutes(180),
            transitions=accepted,
        ),
        "open_urgent": build_visit(
            patient=patients.JUNE,
            skills=(IV_THERAPY,),
            window_start=add_minutes(165),
            window_min=105,
            duration_min=90,
            urgency=Urgency.URGENT,
            notes="Home from hospital today. First antibiotic infusion.",
        ),
        "open_later": build_visit(
            patient=patients.WALTER, window_start=add_minutes(345), is_direct_offer=True
        ),
        "open_in_two_days": build_visit(
            patient=patients.ARTHUR,
            skills=(WOUND_CARE, IV_THERAPY),
            window_start=add_days(2, hour=13),
            window_min=120,
            duration_min=60,
        ),
        # Priya is not verified in this skill, so her list explains why she does not see it.
        "open_unverified_skill": build_visit(
            patient=patients.IRENE,
            provider=GRACE,
            skills=(CATHETER_CARE,),
            window_start=add_days(2, hour=10),
        ),
        "open_in_three_days": build_visit(
            patient=patients.EDITH,
            skills=(IV_THERAPY,),
            window_start=add_days(3, hour=8),
            duration_min=30,
        ),
    }
