"""Keeps the Python implementation of `functools.cache` from consuming the recursion limit."""

from collections.abc import Callable
from sys import getrecursionlimit, maxsize, setrecursionlimit

# The cache's wrapper and call_cached_function. The C implementation has no frames.
WRAPPER_FRAME_COUNT = 2


def call_cached_function(
    function: Callable[..., object], arguments: tuple[object, ...], keywords: dict[str, object]
) -> object:
    increment = _raise_recursion_limit()
    try:
        return function(*arguments, **keywords)
    finally:
        setrecursionlimit(getrecursionlimit() - increment)


def _raise_recursion_limit() -> int:
    """Entering this frame proves that the caller is below the limit, and so may restore it."""
    limit = getrecursionlimit()
    increment = min(WRAPPER_FRAME_COUNT, maxsize - limit)
    setrecursionlimit(limit + increment)
    return increment
