from homerounds.notifications.delivery import notify_users
from homerounds.notifications.models import NotificationKind


async def send_notification(
    context, users, request, kind=NotificationKind.REQUEST_OFFERED, **options
):
    async with context.database.begin_transaction() as session:
        await notify_users(
            session,
            user_ids=[user.id for user in users],
            kind=kind,
            request=request,
            now=context.clock.get_time(),
            **options,
        )


async def list_notifications(user):
    return (await user.client.get("/notifications")).json()["items"]
