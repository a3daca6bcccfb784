"""Finds requests and earlier patients from what a case manager types."""

import re

from sqlalchemy import ColumnElement, and_, bindparam, func, literal, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from homerounds.accounts.sessions import Caller
from homerounds.folding import fold_name
from homerounds.visits.details import get_columns
from homerounds.visits.models import VisitRequest
from homerounds.visits.schemas import EarlierPatient, Patient

REQUEST_NUMBER_PATTERN = re.compile(r"#?\s*([0-9]{1,9})")
TRIGRAM_PATTERN = re.compile(r"\w{3}")
MAX_PATIENT_SUGGESTIONS = 6


def build_word_filter(word: str) -> ColumnElement[bool]:
    folded_word = fold_name(literal(word))
    if TRIGRAM_PATTERN.search(word) is None:
        # LIKE would let a prepared statement read the whole trigram index.
        return func.strpos(VisitRequest.patient_search_name, folded_word) > 0
    # Escaped after folding, which can turn a full-width character into a LIKE wildcard.
    escaped_word = func.regexp_replace(folded_word, r"[\\%_]", r"\\\&", "g")
    return VisitRequest.patient_search_name.contains(escaped_word)


def build_name_filter(query: str) -> ColumnElement[bool]:
    """Match a patient name that contains every word of `query`, in any order."""
    return and_(true(), *map(build_word_filter, query.split()))


def build_search_filter(query: str) -> ColumnElement[bool]:
    if match := REQUEST_NUMBER_PATTERN.fullmatch(query):
        # Both columns, so that the unique index on them finds the request.
        return (VisitRequest.org_id == bindparam("org_id")) & (VisitRequest.number == int(match[1]))
    return build_name_filter(query)


async def list_earlier_patients(
    session: AsyncSession, *, query: str, caller: Caller
) -> list[EarlierPatient]:
    """Return the caller's patients as their latest request describes them, most recent first."""
    latest_number = func.max(VisitRequest.number)
    # Reads only the columns of one index.
    latest_numbers = (
        select(latest_number)
        .where(VisitRequest.owner_id == caller.id, build_name_filter(query))
        .group_by(VisitRequest.patient_search_name, VisitRequest.patient_phone)
        .order_by(latest_number.desc())
        .limit(MAX_PATIENT_SUGGESTIONS)
    )
    rows = await session.execute(
        select(
            *get_columns(VisitRequest, Patient),
            VisitRequest.window_start.label("last_window_start"),
            VisitRequest.number,
        )
        .where(VisitRequest.org_id == caller.org_id, VisitRequest.number.in_(latest_numbers))
        .order_by(VisitRequest.number.desc())
    )
    return [EarlierPatient.model_validate(row) for row in rows]
