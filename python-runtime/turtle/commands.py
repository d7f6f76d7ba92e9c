"""The module's one connection to the driver, which is installed as the package `_snakelet`."""

from typing import TYPE_CHECKING

from .errors import DrawingLimitError

if TYPE_CHECKING:
    from ..driver.drawing import append_command, get_command_count, install_flush_hooks
else:
    from _snakelet.drawing import append_command, get_command_count, install_flush_hooks

__all__ = ["get_command_count", "install_flush_hooks", "send_command"]

MAX_COMMAND_COUNT = 400_000


def send_command(command: dict[str, object]) -> None:
    if get_command_count() >= MAX_COMMAND_COUNT:
        raise DrawingLimitError(f"a drawing can have up to {MAX_COMMAND_COUNT:,} steps")
    append_command(command)
