from datetime import timedelta

from sqlalchemy import event

from tests.notifications.helpers import list_notifications, send_notification


async def get_unread_count(user):
    return (await user.client.get("/notifications/unread-count")).json()["unreadCount"]


async def test_notification_is_listed_only_for_its_recipient(context, manager, nurse, visit):
    await send_notification(context, [nurse], visit)

    assert [item["requestId"] for item in await list_notifications(nurse)] == [str(visit.id)]
    assert await list_notifications(manager) == []


async def test_pages_list_the_latest_first(context, clock, nurse, visit):
    for visit_count in range(1, 53):
        clock.advance_time(timedelta(seconds=1))
        await send_notification(context, [nurse], visit, visit_count=visit_count)
    first_page = (await nurse.client.get("/notifications")).json()

    response = await nurse.client.get("/notifications", params={"cursor": first_page["nextCursor"]})

    items = first_page["items"] + response.json()["items"]
    assert [item["visitCount"] for item in items] == list(range(52, 0, -1))


async def test_marking_one_read_leaves_the_other_unread(context, nurse, visit):
    await send_notification(context, [nurse], visit)
    await send_notification(context, [nurse], visit)
    notification, _ = await list_notifications(nurse)

    await nurse.client.post(f"/notifications/{notification['id']}/read")

    assert await get_unread_count(nurse) == 1


async def test_another_users_notification_is_not_found(context, manager, nurse, visit):
    await send_notification(context, [nurse], visit)
    [notification] = await list_notifications(nurse)

    response = await manager.client.post(f"/notifications/{notification['id']}/read")

    assert response.status_code == 404


async def test_marking_all_read_affects_only_the_caller(context, manager, nurse, visit):
    await send_notification(context, [manager, nurse], visit)

    await nurse.client.post("/notifications/read-all")

    assert (await get_unread_count(nurse), await get_unread_count(manager)) == (0, 1)


async def test_statement_count_is_the_same_for_2_and_200_recipients(
    context, factory, organisation, visit
):
    users = [await factory.create_case_manager(organisation) for _ in range(200)]
    statements = []
    event.listen(
        context.database.write_engine.sync_engine,
        "before_cursor_execute",
        lambda *arguments: statements.append(arguments[2]),
    )
    await send_notification(context, users[:2], visit)
    expected_statements = statements.copy()
    statements.clear()

    await send_notification(context, users, visit)

    assert statements == expected_statements
    assert await get_unread_count(users[-1]) == 1
