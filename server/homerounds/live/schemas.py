"""The WebSocket's messages."""

from enum import IntEnum, StrEnum
from typing import Annotated

from pydantic import RootModel

from homerounds.live.events import LiveEvent, PushMessage
from homerounds.schemas import ApiModel, limit_text


class CloseCode(IntEnum):
    """The app signs out on these, and reconnects on any other."""

    SESSION_ENDED = 4401
    ACCOUNT_DISABLED = 4403


class SignalType(StrEnum):
    # The token is valid, and every later event is delivered.
    READY = "ready"
    # Events were lost, so the app refetches everything.
    RESYNC = "resync"
    HEARTBEAT = "heartbeat"


class LiveTokenInput(ApiModel):
    """The first and only message that the app sends on `WS /live`."""

    token: Annotated[str, limit_text(1000)]


class LiveSignal(ApiModel):
    type: SignalType


ServerMessage = LiveSignal | LiveEvent | PushMessage


class LiveMessage(RootModel[ServerMessage]):
    """A message that the server sends on `WS /live`."""
