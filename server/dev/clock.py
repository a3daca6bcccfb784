from datetime import datetime, timedelta


class SettableClock:
    """A clock that moves only when it is told to."""

    def __init__(self, time: datetime) -> None:
        self.time = time

    def get_time(self) -> datetime:
        return self.time

    def set_time(self, time: datetime) -> None:
        self.time = time

    def advance_time(self, duration: timedelta) -> None:
        self.time += duration
