"""The audit hook that tells prompts from other output.

Audit hooks outlive module shutdown. Nothing reachable from this module may therefore refer to the
program's objects, or their finalizers would run after the standard streams have closed.
"""

import sys

from .channel import send_message


def announce_prompt(event: str, arguments: tuple[object, ...]) -> None:
    """Marks the next write as a prompt. With an audit hook, `input` stays the real built-in."""
    if event == "builtins.input" and sys.stdout is sys.__stdout__:
        prompt = arguments[0]
        # The event has None for both input() and input(None); only the latter writes "None".
        send_message("prompt", text=str(prompt) if prompt is None or type(prompt) is str else None)
