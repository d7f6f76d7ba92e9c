"""An asyncio event loop for tasks and timers. The default loop cannot start without sockets."""

import time
from asyncio import BaseEventLoop

# With no timer scheduled nothing can wake the loop, so it sleeps until the run's time limit.
IDLE_SLEEP_SECONDS = 60


class SleepingSelector:
    def select(self, timeout: float | None) -> list[object]:
        time.sleep(IDLE_SLEEP_SECONDS if timeout is None else timeout)
        return []


class TimerEventLoop(BaseEventLoop):
    def __init__(self) -> None:
        super().__init__()
        self._selector = SleepingSelector()

    def _process_events(self, event_list: list[object]) -> None:
        """The selector returns no I/O events."""

    def _write_to_self(self) -> None:
        """No other thread exists that would need to wake the loop."""
