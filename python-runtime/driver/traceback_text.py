"""Formats a traceback as CPython would for `python main.py`, within a size limit."""

import os
from traceback import FrameSummary, StackSummary, TracebackException
from typing import Any

from .scope import WORKING_DIRECTORY
from .value_text import shorten_text

DRIVER_DIRECTORY = os.path.dirname(__file__)
HIDDEN_DIRECTORIES = (DRIVER_DIRECTORY, f"{os.path.dirname(DRIVER_DIRECTORY)}/turtle/")
CACHE_FUNCTION_NAMES = ("wrapper", "_make_key")
MAX_LINE_LENGTH = 2_000
MAX_TRACEBACK_LENGTH = 20_000


class CachingStackSummary(StackSummary):
    """Formats each distinct location once: a RecursionError repeats one a thousand times."""

    def __init__(self, entries: list[FrameSummary]) -> None:
        super().__init__(entries)
        self._texts: dict[tuple[object, ...], str] = {}

    def format_frame_summary(self, frame_summary: FrameSummary, **options: Any) -> str:
        location = (*frame_summary, frame_summary.colno, frame_summary.end_colno)
        if location not in self._texts:
            self._texts[location] = super().format_frame_summary(frame_summary, **options)
        return self._texts[location]


def summarize_exception(error: BaseException) -> TracebackException:
    summary = TracebackException.from_exception(error, compact=True)
    entries = [entry for entry in summary.stack if not _is_hidden_frame(entry)]
    summary.stack = CachingStackSummary(entries)
    return summary


def format_traceback(summary: TracebackException) -> str:
    text = "".join(summary.format()).replace(f'File "{WORKING_DIRECTORY}/', 'File "')
    text = "\n".join(shorten_text(line, MAX_LINE_LENGTH) for line in text.split("\n"))
    if len(text) <= MAX_TRACEBACK_LENGTH:
        return text
    head = text[: MAX_TRACEBACK_LENGTH // 2].rpartition("\n")[0]
    tail = text[-MAX_TRACEBACK_LENGTH // 2 :].partition("\n")[2]
    return f"{head}\n  ...\n{tail}"


def _is_hidden_frame(entry: FrameSummary) -> bool:
    """True for the frames that CPython would not have: its functools cache is written in C."""
    is_cache_wrapper = (
        entry.filename.endswith(".zip/functools.py") and entry.name in CACHE_FUNCTION_NAMES
    )
    return is_cache_wrapper or entry.filename.startswith(HIDDEN_DIRECTORIES)
