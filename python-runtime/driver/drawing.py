"""Sends the turtle module's drawing commands (types/drawing.ts) to the worker in batches.

Audit hooks outlive module shutdown, so nothing here may refer to the program's objects.
"""

import atexit
import sys
from collections.abc import Callable

from .channel import send_message

BATCH_SIZE = 1_000
MAX_PAUSE_SECONDS = 5

_unsent_commands: list[dict[str, object]] = []
_sent_count = 0
_command_listeners: list[Callable[[dict[str, object]], None]] = []


def install_flush_hooks() -> None:
    """Flushes at exit and before a sleep. The worker requests the flush after an abort."""
    atexit.register(flush_drawing)
    sys.addaudithook(_record_sleep)


def get_command_count() -> int:
    return _sent_count + len(_unsent_commands)


def add_command_listener(listener: Callable[[dict[str, object]], None]) -> None:
    _command_listeners.append(listener)


def append_command(command: dict[str, object]) -> None:
    for listener in _command_listeners:
        listener(command)
    _unsent_commands.append(command)
    # The first commands leave at once, because a long C call may follow and never return.
    if _sent_count < BATCH_SIZE or len(_unsent_commands) >= BATCH_SIZE:
        flush_drawing()


def flush_drawing() -> None:
    global _sent_count, _unsent_commands
    if _unsent_commands:
        send_message("drawing", startIndex=_sent_count, commands=_unsent_commands)
        # One statement, so that an abort cannot separate the two assignments.
        _sent_count, _unsent_commands = get_command_count(), []


def _record_sleep(event: str, arguments: tuple[object, ...]) -> None:
    if event == "time.sleep" and _sent_count > 0:
        seconds = arguments[0]
        if isinstance(seconds, int | float) and seconds >= 0.001:
            append_command({"type": "pause", "durationMs": min(seconds, MAX_PAUSE_SECONDS) * 1000})
        flush_drawing()
