from uuid import uuid4

from homerounds.live.broker import MAX_QUEUE_SIZE, RESYNC_SIGNAL, EventBroker
from homerounds.live.events import AddressedEvent, EventType, LiveEvent

USER_ID = uuid4()
EVENT = LiveEvent(type=EventType.REQUEST_CHANGED)


def test_full_queue_collapses_to_a_resync_without_affecting_others():
    broker = EventBroker()
    received_events = []
    with broker.subscribe_user(USER_ID) as slow_queue, broker.subscribe_user(USER_ID) as queue:
        for _ in range(MAX_QUEUE_SIZE + 1):
            broker.dispatch_event(AddressedEvent(user_ids=[USER_ID], event=EVENT))
            received_events.append(queue.get_nowait())

        assert slow_queue.get_nowait() == RESYNC_SIGNAL
        assert received_events == [EVENT] * (MAX_QUEUE_SIZE + 1)


def test_ended_subscription_is_forgotten():
    broker = EventBroker()

    with broker.subscribe_user(USER_ID):
        pass

    assert broker.queues_by_user_id == {}
