"""Ends an endless loop in a generated program without waiting for the time limit."""

import sys
from types import CodeType

TOOL_ID = sys.monitoring.COVERAGE_ID

sys.monitoring.use_tool_id(TOOL_ID, "iteration_limit")


class IterationLimitExceeded(BaseException):
    """Not an `Exception`, so that the program's own handlers do not catch it."""


def limit_iterations(file_name: str, max_jump_count: int) -> None:
    """Raises in the code of `file_name` once it has made `max_jump_count` further jumps."""
    jump_count = 0

    def count_jump(code: CodeType, _source_offset: int, _target_offset: int) -> object:
        nonlocal jump_count
        if code.co_filename != file_name:
            return sys.monitoring.DISABLE
        jump_count += 1
        if jump_count > max_jump_count:
            raise IterationLimitExceeded
        return None

    sys.monitoring.register_callback(TOOL_ID, sys.monitoring.events.JUMP, count_jump)
    sys.monitoring.set_events(TOOL_ID, sys.monitoring.events.JUMP)
