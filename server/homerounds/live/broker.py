"""Routes events to the sockets of one worker."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from homerounds.live.events import AddressedEvent
from homerounds.live.schemas import LiveSignal, ServerMessage, SignalType

MAX_QUEUE_SIZE = 256
RESYNC_SIGNAL = LiveSignal(type=SignalType.RESYNC)

MessageQueue = asyncio.Queue[ServerMessage]


def enqueue_message(queue: MessageQueue, message: ServerMessage) -> None:
    """Never waits, so a slow socket delays no other. A full queue collapses to one resync."""
    if queue.full():
        while not queue.empty():
            queue.get_nowait()
        queue.put_nowait(RESYNC_SIGNAL)
    queue.put_nowait(message)


class EventBroker:
    def __init__(self) -> None:
        self.queues_by_user_id: dict[UUID, set[MessageQueue]] = {}
        # Set while the worker's LISTEN connection is up.
        self.listening = asyncio.Event()

    @contextmanager
    def subscribe_user(self, user_id: UUID) -> Iterator[MessageQueue]:
        queue = MessageQueue(MAX_QUEUE_SIZE)
        queues = self.queues_by_user_id.setdefault(user_id, set())
        queues.add(queue)
        try:
            yield queue
        finally:
            queues.remove(queue)
            if not queues:
                del self.queues_by_user_id[user_id]

    def dispatch_event(self, addressed_event: AddressedEvent) -> None:
        for user_id in addressed_event.user_ids:
            for queue in self.queues_by_user_id.get(user_id, ()):
                enqueue_message(queue, addressed_event.event)

    def broadcast_resync(self) -> None:
        for queues in self.queues_by_user_id.values():
            for queue in queues:
                enqueue_message(queue, RESYNC_SIGNAL)
