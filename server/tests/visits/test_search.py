import pytest

from tests.visits.helpers import create_request, get_monitor, get_values


async def list_patients(manager, query):
    return (await manager.client.get("/requests/patients", params={"q": query})).json()["items"]


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("  WHIT ", [1001]),
        ("Whitaker, June", [1001]),
        ("jose", [1002]),
        ("O’Neil", [1002]),
        ("oneil josé", [1002]),
        ("1002", [1002]),
        ("# 1001", [1001]),
        ("%", []),
        ("Jun%r", []),
        ("Jun\N{FULLWIDTH PERCENT SIGN}r", []),
        ("j w", [1001]),
        ("J_ne", []),
        ("June\\", []),
        ("99999999999999999999", []),
    ],
)
async def test_monitor_searches_by_name_or_number(manager, query, expected):
    await create_request(manager, patientName="June Whitaker")
    await create_request(manager, patientName="José O'Neil")

    page = await get_monitor(manager, scope="all", q=query)

    assert get_values(page["items"], "number") == expected


async def test_search_leaves_out_a_colleagues_requests(admin, manager):
    await create_request(admin)

    assert (await get_monitor(manager, q="June"))["items"] == []


async def test_earlier_patient_is_listed_once_with_the_latest_details(manager):
    await create_request(manager, accessNotes="Front door")
    await create_request(manager, patientName="june whitaker", accessNotes="Side door")
    await create_request(manager, patientName="Arthur Boone")

    assert get_values(await list_patients(manager, "jun"), "accessNotes") == ["Side door"]


async def test_patients_who_share_a_name_are_listed_separately(manager):
    await create_request(manager, patientPhone="202 555 0101")
    await create_request(manager, patientPhone="202 555 0102")

    patients = await list_patients(manager, "June")

    assert get_values(patients, "patientPhone") == ["+12025550102", "+12025550101"]


async def test_a_colleagues_patients_are_not_suggested(admin, manager):
    await create_request(manager)

    assert await list_patients(admin, "June") == []
