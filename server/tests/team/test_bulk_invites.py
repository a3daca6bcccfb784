from datetime import timedelta

import pytest

from tests.accounts.helpers import INVITEE_EMAIL, create_invite, deliver_emails


async def post_bulk_invites(admin, text):
    return await admin.client.post("/invites/bulk", json={"emails": text, "role": "provider"})


def get_statuses(response):
    return [(item["email"], item["status"]) for item in response.json()["items"]]


@pytest.mark.parametrize(
    "text",
    [
        "ana@x.example,o'neil@x.example",
        " Ana@X.example ; o’neil@x.example; ANA@x.example;",
        "ana@x.example o'neil@x.example.",
        "ana@x.example / o'neil@x.example",
        "- ana@x.example\r\n\r\n• mailto:o'neil@x.example",
        "\"Ruiz, Ana\" <ana@x.example>, Pat O'Neil<o'neil@x.example>",
        "Name\tE-mail\tPhone\nDr. Ruiz\tana@x.example\t202.555.0142\n\t\t\nPat\to'neil@x.example",
        '\ufeff"name","email"\n"Ana","ana@x.example"\n"Pat","o\'neil@x.example\u200b"',
        "'ana@x.example'\uff0c(o'neil@x.example)",
    ],
)
async def test_usual_formats_give_the_same_invites(admin, text):
    assert get_statuses(await post_bulk_invites(admin, text)) == [
        ("ana@x.example", "invited"),
        ("o'neil@x.example", "invited"),
    ]


async def test_each_address_gets_its_status(factory, organisation, admin, nurse):
    await create_invite(admin)
    former_member = await factory.create_case_manager(organisation, active=False)
    expected_statuses = [
        ("new@x.example", "invited"),
        (INVITEE_EMAIL, "already_invited"),
        (nurse.email, "already_member"),
        (former_member.email, "deactivated_member"),
        ("ana@x", "invalid"),
        ("pat.x.example", "invalid"),
    ]

    response = await post_bulk_invites(admin, "\n".join(email for email, _ in expected_statuses))

    assert get_statuses(response) == expected_statuses


async def test_retry_sends_no_second_email(context, admin):
    for _ in range(2):
        await post_bulk_invites(admin, "ana@x.example, pat@x.example")

    recipients = sorted(email.recipient for email in await deliver_emails(context))
    assert recipients == ["ana@x.example", "pat@x.example"]


async def test_expired_invite_is_sent_again(clock, admin):
    await create_invite(admin)
    clock.advance_time(timedelta(days=7))

    response = await post_bulk_invites(admin, INVITEE_EMAIL)

    assert get_statuses(response) == [(INVITEE_EMAIL, "invited")]


@pytest.mark.parametrize(("email_count", "expected_status"), [(0, 422), (200, 200), (201, 422)])
async def test_address_count_is_limited(admin, email_count, expected_status):
    text = "E-mail " + " ".join(f"nurse{index}@x.example" for index in range(email_count))

    assert (await post_bulk_invites(admin, text)).status_code == expected_status
