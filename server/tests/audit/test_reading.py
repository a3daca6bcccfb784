import pytest
from sqlalchemy import text
from sqlalchemy.exc import IntegrityError

from homerounds.audit.models import AccessAction
from homerounds.audit.service import log_action
from tests.audit.helpers import get_log_page, list_entries
from tests.factories import START_TIME


async def add_entry(context, actor, action=AccessAction.REQUEST_VIEWED, **fields):
    async with context.database.begin_transaction() as session:
        await log_action(session, actor=actor, action=action, now=START_TIME, **fields)


@pytest.mark.parametrize("search_text", ["1042", "#1042", " # 1042 "])
async def test_number_finds_the_entries_of_that_request(context, admin, search_text):
    for numbers in ([1042], [1043], [1041, 1042]):
        await add_entry(context, admin, request_numbers=numbers)

    entries = await list_entries(admin, "requestNumbers", q=search_text)

    assert entries == [([1042],), ([1042, 1041],)]


async def test_large_export_lists_the_searched_number_and_counts_the_rest(context, admin):
    await add_entry(context, admin, AccessAction.VISITS_EXPORTED, request_numbers=range(1, 501))

    entries = await list_entries(admin, "requestNumbers", "requestCount", q="400")

    assert entries == [([400, *range(1, 100)], 500)]


@pytest.mark.parametrize("search_text", ["tomas", "O’BRIEN Tomás", "tob@lakeside.example"])
async def test_name_finds_entries_by_and_about_that_person(
    context, factory, organisation, admin, search_text
):
    member = await factory.create_case_manager(
        organisation, display_name="Tomás O'Brien", email="tob@lakeside.example"
    )
    await add_entry(context, member, AccessAction.SIGNED_IN)
    await add_entry(context, admin, AccessAction.ADMIN_GRANTED, subject_id=member.id)
    await add_entry(context, admin, AccessAction.SIGNED_IN)

    entries = await list_entries(admin, "action", q=search_text)

    assert entries == [("signed_in",), ("admin_granted",)]


@pytest.mark.parametrize(
    ("category", "action"),
    [("patient_data", "request_viewed"), ("sign_in", "signed_in"), ("admin", "invite_sent")],
)
async def test_category_keeps_its_actions(context, admin, category, action):
    for logged_action in ("request_viewed", "signed_in", "invite_sent"):
        await add_entry(context, admin, AccessAction(logged_action))

    assert await list_entries(admin, "action", category=category) == [(action,)]


async def test_pages_run_from_latest_to_earliest(context, admin):
    for number in range(53):
        await add_entry(context, admin, request_numbers=[number])

    first_page = await get_log_page(admin)
    last_page = await get_log_page(admin, cursor=first_page["nextCursor"])

    numbers = [item["requestNumbers"][0] for item in first_page["items"] + last_page["items"]]
    assert (numbers, last_page["nextCursor"]) == (list(reversed(range(53))), None)


async def test_same_number_in_another_organisation_is_not_listed(context, factory, admin):
    outsider = await factory.create_case_manager(await factory.create_organisation())
    await add_entry(context, outsider, request_numbers=[1042])

    assert await list_entries(admin, "action", q="1042") == []


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE access_log_entries SET detail = ''",
        "DELETE FROM access_log_entries",
        "TRUNCATE access_log_entries",
    ],
)
async def test_database_refuses_to_change_an_entry(context, factory, admin, statement):
    await add_entry(context, admin)

    with pytest.raises(IntegrityError, match="append-only"):
        await factory.execute_statement(text(statement))
