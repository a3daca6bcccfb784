from homerounds.mail.outbox import send_queued_emails
from tests.factories import PASSWORD

SIGN_UP_BODY = {
    "email": "dana@lakeside.example",
    "password": PASSWORD,
    "displayName": "Dana Kessler",
    "organisationName": "Lakeside Home Health",
    "timezone": "America/New_York",
    "phoneRegion": "US",
}
INVITEE_EMAIL = "sam@lakeside.example"


async def sign_in(client, email, password=PASSWORD):
    return await client.post("/auth/login", json={"email": email, "password": password})


async def close_account(user):
    return await user.client.post("/me/close", json={"password": PASSWORD})


async def create_invite(admin, **overrides):
    body = {"email": INVITEE_EMAIL, "role": "provider"} | overrides
    response = await admin.client.post("/auth/invite", json=body)
    assert response.status_code == 201, response.text
    return response.json()


async def preview_invite(client, token):
    return await client.post("/auth/invite-preview", json={"inviteToken": token})


async def accept_invite(client, token, **overrides):
    body = {"inviteToken": token, "password": PASSWORD, "displayName": "Sam Reyes"} | overrides
    return await client.post("/auth/accept-invite", json=body)


async def deliver_emails(context):
    """Run the outbox job, and return every e-mail sent so far."""
    await send_queued_emails(context)
    return context.mailer.sent_emails
