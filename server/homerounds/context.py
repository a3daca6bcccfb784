from dataclasses import dataclass, field

from homerounds.clock import Clock
from homerounds.database import Database
from homerounds.live.broker import EventBroker
from homerounds.mail.mailer import Mailer
from homerounds.settings import Settings


@dataclass(frozen=True)
class AppContext:
    """What one server process shares between its routes and jobs."""

    settings: Settings
    clock: Clock
    mailer: Mailer
    database: Database
    broker: EventBroker = field(default_factory=EventBroker)
