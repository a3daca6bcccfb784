import codecs
import csv
import io

import pytest

from homerounds.reports.export import BATCH_SIZE
from homerounds.visits.models import Action, LocationVerdict, MissedReasonCode, Status, StatusEvent


async def get_export(user):
    return await user.client.get("/reports/export", params={"days": 7})


async def read_rows(user):
    text = (await get_export(user)).content.decode("utf-8-sig")
    return list(csv.DictReader(io.StringIO(text, newline="")))


async def test_export_is_a_named_utf8_file_with_a_byte_order_mark(manager):
    response = await get_export(manager)

    assert response.content.startswith(codecs.BOM_UTF8 + b"Request,Service,")
    assert response.headers["content-type"] == "text/csv; charset=utf-8"
    assert response.headers["content-disposition"] == (
        'attachment; filename="homerounds-visits-2027-01-05-to-2027-01-11.csv"'
    )


async def test_row_holds_the_visit_in_local_time(factory, manager, create_completed_visit):
    visit = await create_completed_visit("2027-01-08 21:00", number=1042, address_unit="Apt 2")
    position = {"lat": 38.9451, "lng": -77.03, "accuracy_m": 12, "distance_m": 40}
    for action, from_status, to_status, location in [
        (Action.ACCEPT, Status.OPEN, Status.ACCEPTED, {}),
        (
            Action.CHECK_IN,
            Status.EN_ROUTE,
            Status.CHECKED_IN,
            {"location_verdict": LocationVerdict.AT_ADDRESS, **position},
        ),
        (
            Action.COMPLETE,
            Status.CHECKED_IN,
            Status.COMPLETED,
            {"location_verdict": LocationVerdict.NOT_SHARED},
        ),
    ]:
        transition = {"action": action, "from_status": from_status, "to_status": to_status}
        await factory.insert_row(
            StatusEvent(request_id=visit.id, at=visit.checked_in_at, **transition, **location)
        )

    assert await read_rows(manager) == [
        {
            "Request": "1042",
            "Service": "Nurse",
            "Skills": "Wound care",
            "Patient": "June Whitaker",
            "Date": "2027-01-08",
            "Address": "1418 Newton St NE, Washington, DC 20017",
            "Unit": "Apt 2",
            "Provider": "User 2",
            "Start": "2027-01-08 21:05:00",
            "End": "2027-01-08 21:50:00",
            "Minutes": "45",
            "Status": "Completed",
            "Missed reason": "",
            "Timeliness": "On time",
            "Urgency": "Routine",
            "Arrive from": "2027-01-08 21:00:00",
            "Arrive by": "2027-01-08 22:00:00",
            "Time zone": "America/New_York",
            "Case manager": "User 1",
            "Start location": "At address",
            "Start distance (m)": "40",
            "Start accuracy (m)": "12",
            "Start latitude": "38.9451",
            "Start longitude": "-77.03",
            "End location": "Not shared",
            "End distance (m)": "",
            "End accuracy (m)": "",
            "End latitude": "",
            "End longitude": "",
        }
    ]


async def test_missed_visit_is_shown_as_missed_with_its_reason(manager, create_past_request):
    await create_past_request(
        "2027-01-08 09:00", status=Status.CANCELLED, missed_reason_code=MissedReasonCode.NOT_HOME
    )

    (row,) = await read_rows(manager)

    assert (row["Status"], row["Missed reason"], row["Timeliness"]) == ("Missed", "Not home", "")


@pytest.mark.parametrize(
    ("text", "expected_cell"),
    [
        ("=1+1", "'=1+1"),
        ("+1+1", "'+1+1"),
        ("-1+1", "'-1+1"),
        ("@SUM(A1)", "'@SUM(A1)"),
        (" =1+1", "' =1+1"),
        ("\uff1d1+1", "'\uff1d1+1"),
        ("June;=1+1", "June;'=1+1"),
        ("June\n=1+1", "June\n'=1+1"),
        ('Zoë "Jo" O\'Neil-Núñez, Jr.', 'Zoë "Jo" O\'Neil-Núñez, Jr.'),
    ],
)
async def test_user_text_is_never_a_formula(manager, create_completed_visit, text, expected_cell):
    await create_completed_visit(
        "2027-01-08 09:00", patient_name=text, address=text, required_skills=[text]
    )

    (row,) = await read_rows(manager)

    assert [row["Patient"], row["Address"], row["Skills"]] == [expected_cell] * 3


async def test_export_holds_only_the_callers_requests_of_the_period(
    admin, manager, create_completed_visit
):
    await create_completed_visit("2027-01-08 09:00", number=1042)
    await create_completed_visit("2027-01-08 09:00", owner=admin)
    await create_completed_visit("2027-01-04 23:59")

    assert [row["Request"] for row in await read_rows(manager)] == ["1042"]


async def test_batches_hold_each_request_once(manager, create_past_request):
    requests = [await create_past_request("2027-01-08 09:00") for _ in range(BATCH_SIZE + 1)]

    rows = await read_rows(manager)

    assert [int(row["Request"]) for row in rows] == [request.number for request in requests]
