"""Notes, in the learner's words, about the features that need a window."""

import sys
from functools import cache

KEYS_NOTE = "Key presses are not available in Snakelet's drawings."
MOUSE_NOTE = "Clicks and drags are not available in Snakelet's drawings."
TIMERS_NOTE = "Timers are not available in Snakelet's drawings. Use a loop."
IMAGES_NOTE = "Picture files are not available in Snakelet's drawings."
TKINTER_NOTE = "Snakelet has no Tk canvas, so anything done with getcanvas() is skipped."


@cache
def print_note_once(note: str) -> None:
    print(note, file=sys.stderr)
