from datetime import datetime

import pytest

from homerounds.notifications.models import NotificationKind
from homerounds.visits.models import Urgency
from tests.factories import NEW_YORK
from tests.notifications.helpers import list_notifications, send_notification


@pytest.mark.parametrize("kind", NotificationKind)
async def test_body_names_the_number_and_local_window(context, nurse, visit, kind):
    await send_notification(context, [nurse], visit, kind)

    [notification] = await list_notifications(nurse)
    assert notification["body"].startswith("#1042 · Mon, Jan 11, 10:00 AM – 11:00 AM. ")


async def test_window_past_midnight_names_both_days(context, factory, manager, nurse):
    window_start = datetime(2027, 1, 11, 23, 30, tzinfo=NEW_YORK)
    request = await factory.create_visit_request(manager, window_start=window_start)

    await send_notification(context, [nurse], request)

    [notification] = await list_notifications(nurse)
    assert "Mon, Jan 11, 11:30 PM – Tue, Jan 12, 12:30 AM" in notification["body"]


async def test_series_states_its_visit_count(context, nurse, visit):
    await send_notification(context, [nurse], visit, visit_count=12)

    [notification] = await list_notifications(nurse)
    assert notification["title"] == "New requests"
    assert notification["body"].startswith("12 visits, starting with #1042")


async def test_urgent_offer_says_so_in_its_title(context, factory, manager, nurse):
    request = await factory.create_visit_request(manager, urgency=Urgency.URGENT)

    await send_notification(context, [nurse], request)

    [notification] = await list_notifications(nurse)
    assert notification["title"] == "Urgent: New request"
