"""Writes out the buffers of an aborted program, as unwinding after Ctrl-C would on a computer."""

import gc
from contextlib import suppress
from io import BufferedRandom, BufferedWriter, TextIOWrapper

# Exact types, so that no method of the program's own subclass runs.
BUFFERED_FILE_TYPES = frozenset((BufferedRandom, BufferedWriter, TextIOWrapper))


def flush_open_files() -> None:
    # The standard streams are frozen, so the collector does not list them.
    for value in gc.get_objects():
        if type(value) in BUFFERED_FILE_TYPES:
            with suppress(OSError, ValueError):
                value.flush()
