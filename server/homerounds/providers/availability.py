"""Turns weekly slots into the ranges that matching reads."""

from collections.abc import Iterable

from sqlalchemy.dialects.postgresql import Range

from homerounds.providers.models import StoredSlot

MINUTES_PER_DAY = 1440
MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY


def build_available_minutes(slots: Iterable[StoredSlot]) -> list[Range[int]]:
    """Return `slots` in wall-clock minutes from Sunday 00:00.

    Each slot is repeated in the previous and the next week, so that Saturday night joins Sunday
    morning. PostgreSQL merges the ranges that touch or overlap when it stores the multirange.
    """
    return [
        Range(day_start + slot["start_minute"], day_start + slot["end_minute"])
        for slot in slots
        for week_start in (-MINUTES_PER_WEEK, 0, MINUTES_PER_WEEK)
        for day_start in [week_start + slot["weekday"] * MINUTES_PER_DAY]
    ]
