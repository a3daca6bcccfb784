from dataclasses import dataclass

from homerounds.clock import Clock
from homerounds.database import Database
from homerounds.mail.mailer import Mailer
from homerounds.settings import Settings


@dataclass(frozen=True)
class AppContext:
    """What one server process shares between its routes and jobs."""

    settings: Settings
    clock: Clock
    mailer: Mailer
    database: Database
