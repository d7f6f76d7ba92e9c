"""Replacements for the functions through which a program controls its terminal."""

import os
import re
from builtins import input as read_input
from collections.abc import Callable, Sequence
from functools import wraps

from .absent_features import PROCESSES_NOTE
from .channel import send_message

# What clear(1) writes: cursor home, erase the screen, erase the scrollback.
CLEAR_SEQUENCE = "\x1b[H\x1b[2J\x1b[3J"
CLEAR_COMMAND = r"(cmd(\.exe)? /c |tput |(/usr)?/bin/)?(clear|cls|reset)"
CLEAR_COMMAND_LIST = rf"{CLEAR_COMMAND}( *[|&;]+ *{CLEAR_COMMAND})*"
# On Windows these enable escape sequences, or style the console window.
WINDOW_COMMAND = r"((chcp|color|mode|title)\b.*)?"
# The wait status of a shell that could not find the command.
COMMAND_NOT_FOUND_STATUS = 127 << 8
# The size that shutil.get_terminal_size assumes. The console wraps longer lines.
TERMINAL_SIZE = os.terminal_size((80, 24))

type Argument = str | bytes | os.PathLike[str]
type Command = Argument | Sequence[Argument]


def get_terminal_size(_descriptor: int = 1, /) -> os.terminal_size:
    return TERMINAL_SIZE


def read_secret(
    prompt: str = "Password: ", stream: object = None, *, echo_char: str | None = None
) -> str:
    """`getpass.getpass`. The prompt goes to the console, whatever `stream` is."""
    send_message("inputMask", mask=echo_char or "")
    try:
        return read_input(prompt)
    finally:
        send_message("inputMask", mask=None)


def run_shell_command(command: Argument) -> int:
    """`os.system`, which reports a failure through its return value."""
    if _run_terminal_command(command):
        return 0
    os.write(2, f"{os.fsdecode(command)}: {PROCESSES_NOTE}\n".encode())
    return COMMAND_NOT_FOUND_STATUS


def support_terminal_commands[Result](
    run_process: Callable[..., Result], create_result: Callable[[Command], Result]
) -> Callable[..., Result]:
    """Wraps `subprocess.run` or `subprocess.call`, which raise OSError for any other command."""

    @wraps(run_process)
    def run_command(args: Command, *arguments: object, **options: object) -> Result:
        if _run_terminal_command(args):
            return create_result(args)
        return run_process(args, *arguments, **options)

    return run_command


def _run_terminal_command(command: Command) -> bool:
    """Returns False, and does nothing, unless `command` only affects the terminal."""
    words = [command] if isinstance(command, str | bytes | os.PathLike) else command
    text = " ".join(map(os.fsdecode, words)).strip().lower()
    if re.fullmatch(CLEAR_COMMAND_LIST, text):
        # Like a prompt, this text is shown but not graded.
        send_message("prompt", text=CLEAR_SEQUENCE)
        os.write(1, CLEAR_SEQUENCE.encode())
        return True
    return re.fullmatch(WINDOW_COMMAND, text) is not None
