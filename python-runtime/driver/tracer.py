"""Sends the worker one message per step of the program. The worker enforces the size limits."""

import gc
import sys
from collections.abc import Callable, Mapping
from dis import opmap
from inspect import CO_GENERATOR, CO_OPTIMIZED
from types import CodeType, FrameType

from .channel import send_message
from .drawing import get_command_count
from .omitted_content import OmittedContent, OmittedContentTracker
from .scope import (
    MAIN_NAMESPACE,
    describe_module,
    get_function_name,
    get_module_path,
    is_program_code,
    list_variables,
)
from .value_text import ValueDescription, describe_value, format_value, shorten_text

# An identifier that sys.monitoring does not reserve for debuggers, coverage or profilers.
TOOL_ID = 4
MAX_FUNCTION_FRAMES = 30
MAX_VARIABLES_PER_FRAME = 50
MAX_EXCEPTION_TEXT_LENGTH = 200
# The compiler generates these functions to evaluate annotations and type parameters.
GENERATED_SCOPE_PREFIXES = ("__annotate__", "<generic parameters of ")
VALUE_FIELDS = ("typeName", "text", "objectId", "items", "omittedItemCount")


class Tracer:
    """Sends each distinct variable and frame once; steps refer to them by index."""

    def __init__(self) -> None:
        self._variable_indexes: dict[tuple[str, ValueDescription, OmittedContent | None], int] = {}
        self._frame_indexes: dict[tuple[object, ...], int] = {}
        self._omitted_content = OmittedContentTracker()
        self._new_variables: list[object] = []
        self._new_frames: list[object] = []
        self._new_modules: list[object] = []
        self._sent_module_paths: set[str] = set()
        self._outermost_line = 1

    def start(self) -> None:
        events = sys.monitoring.events
        callbacks: dict[int, Callable[..., object]] = {
            events.LINE: self._record_line,
            events.JUMP: self._record_jump,
            events.PY_RETURN: self._record_return,
            events.PY_YIELD: self._record_suspension,
            events.RAISE: self._record_exception,
        }
        sys.monitoring.use_tool_id(TOOL_ID, "snakelet")
        for event, callback in callbacks.items():
            sys.monitoring.register_callback(TOOL_ID, event, callback)
        # Without the last two, a function whose body is on its `def` line raises no LINE event.
        sys.monitoring.set_events(TOOL_ID, sum(callbacks) | events.PY_START | events.PY_RESUME)

    def finish(self) -> None:
        sys.monitoring.set_events(TOOL_ID, sys.monitoring.events.NO_EVENTS)
        self._record_step("end")

    def _record_line(self, code: CodeType, line: int) -> object:
        # A module without statements reports line 0.
        if not _is_traced(code) or line == 0:
            return sys.monitoring.DISABLE
        return self._record_step("line")

    def _record_jump(self, code: CodeType, source_offset: int, target_offset: int) -> object:
        """A loop within one line raises no LINE event for its later iterations."""
        if (
            not _is_traced(code)
            or target_offset > source_offset
            or _find_line(code, source_offset) != _find_line(code, target_offset)
        ):
            return sys.monitoring.DISABLE
        return self._record_step("line")

    def _record_return(self, code: CodeType, _offset: int, value: object) -> object:
        # Module and class bodies, which are not optimized scopes, have no return value to show.
        if not _is_traced(code) or not code.co_flags & CO_OPTIMIZED:
            return sys.monitoring.DISABLE
        return self._record_step("return", lambda: format_value(value))

    def _record_suspension(self, code: CodeType, _offset: int, value: object) -> object:
        if not _is_traced(code):
            return sys.monitoring.DISABLE
        if code.co_flags & CO_GENERATOR:
            return self._record_step("yield", lambda: format_value(value))
        # An asynchronous generator wraps what it yields, to tell that from what it awaits.
        if type(value).__name__ == "async_generator_wrapped_value":
            return self._record_step("yield", lambda: format_value(gc.get_referents(value)[0]))
        return self._record_step("await")

    def _record_exception(self, code: CodeType, offset: int, error: BaseException) -> None:
        if _is_traced(code) and not _is_control_flow(code, offset, error):
            self._record_step("exception", lambda: _format_exception(error))

    def _record_step(self, event: str, format_result: Callable[[], str] | None = None) -> None:
        try:
            self._send_step(event, format_result() if format_result else None)
        except Exception:
            # Typically the tracer's own calls reached the recursion limit. The worker aborts the
            # execution on this message, so the program never sees the error.
            sys.setrecursionlimit(sys.maxsize)
            send_message("traceFailed")

    def _send_step(self, event: str, result_text: str | None) -> None:
        frames = _list_traced_frames()
        is_main_running = bool(frames) and frames[0].f_globals is MAIN_NAMESPACE
        if is_main_running:
            self._outermost_line = frames[0].f_lineno or self._outermost_line
        line = (frames[-1].f_lineno if frames else None) or self._outermost_line
        module_namespace = MAIN_NAMESPACE
        if is_main_running and get_function_name(frames[0]) is None:
            # During a module-level comprehension, f_locals holds its loop variables.
            module_namespace = {**MAIN_NAMESPACE, **frames.pop(0).f_locals}

        frame_indexes = [
            self._intern_frame(None, None, module_namespace),
            *self._intern_stack(frames[-MAX_FUNCTION_FRAMES:]),
        ]
        self._omitted_content.finish_step()
        step = {
            "event": event,
            "line": line,
            "frameIndexes": frame_indexes,
            "resultText": result_text,
            "drawingLength": get_command_count(),
        }
        send_message(
            "step",
            step=step,
            newVariables=self._new_variables,
            newFrames=self._new_frames,
            newModules=self._new_modules,
        )
        self._new_variables.clear()
        self._new_frames.clear()
        self._new_modules.clear()

    def _intern_stack(self, frames: list[FrameType]) -> list[int]:
        """Puts the variables of each module before the outermost call into it."""
        frame_indexes: list[int] = []
        shown_module_paths: set[str | None] = {None}
        for frame in frames:
            module_path = get_module_path(frame.f_code.co_filename)
            if get_function_name(frame) is None:
                namespace = {**frame.f_globals, **frame.f_locals}
                frame_indexes.append(self._intern_frame(None, module_path, namespace))
            else:
                if module_path not in shown_module_paths:
                    frame_indexes.append(self._intern_frame(None, module_path, frame.f_globals))
                frame_indexes.append(self._intern_frame(frame, module_path, frame.f_locals))
            shown_module_paths.add(module_path)
        return frame_indexes

    def _intern_frame(
        self, frame: FrameType | None, module_path: str | None, namespace: Mapping[str, object]
    ) -> int:
        """`frame` is None for a module's variables, and `module_path` is None for main.py."""
        variables = list_variables(namespace, should_include_modules=False)
        # The newest names are kept, because `from math import *` alone exceeds the limit.
        indexes = tuple(
            self._intern_variable(name, value)
            for name, value in variables[-MAX_VARIABLES_PER_FRAME:]
        )
        fields: dict[str, object] = {
            "functionName": get_function_name(frame) if frame else None,
            "isClassBody": frame is not None and not frame.f_code.co_flags & CO_OPTIMIZED,
            "generatorId": id(frame.f_generator) if frame and frame.f_generator else None,
            "variableIndexes": indexes,
        }
        if module_path:
            fields["modulePath"] = module_path
            if module_path not in self._sent_module_paths:
                self._sent_module_paths.add(module_path)
                self._new_modules.append(describe_module(module_path))
        key = tuple(fields.values())
        if key not in self._frame_indexes:
            self._frame_indexes[key] = len(self._frame_indexes)
            self._new_frames.append(fields)
        return self._frame_indexes[key]

    def _intern_variable(self, name: str, value: object) -> int:
        description = describe_value(value)
        omitted_content = self._omitted_content.describe_content(value, description)
        key = (name, description, omitted_content)
        if key not in self._variable_indexes:
            self._variable_indexes[key] = len(self._variable_indexes)
            fields: dict[str, object] = dict(zip(VALUE_FIELDS, description, strict=True))
            if omitted_content:
                content_hash, items = omitted_content
                fields["omittedContent"] = {
                    "hash": content_hash,
                    "changedItems": [{"index": index, "text": text} for index, text in items],
                }
            self._new_variables.append({"name": name, "value": fields})
        return self._variable_indexes[key]


def _is_traced(code: CodeType) -> bool:
    return is_program_code(code) and not code.co_name.startswith(GENERATED_SCOPE_PREFIXES)


def _is_control_flow(code: CodeType, offset: int, error: BaseException) -> bool:
    """True for the exceptions with which Python closes a generator or ends an `await`."""
    if type(error) in (StopIteration, StopAsyncIteration):
        return code.co_code[offset] == opmap["SEND"]
    return type(error) is GeneratorExit


def _find_line(code: CodeType, offset: int) -> int | None:
    return next((line for start, end, line in code.co_lines() if start <= offset < end), None)


def _list_traced_frames() -> list[FrameType]:
    """Returns the program's frames on the current stack, outermost first."""
    frames: list[FrameType] = []
    # Starts at the caller: a reference to this frame would form a cycle that holds the others.
    frame = sys._getframe(1)  # pyright: ignore[reportPrivateUsage]
    while frame:
        if _is_traced(frame.f_code):
            frames.append(frame)
        frame = frame.f_back
    return frames[::-1]


def _format_exception(error: BaseException) -> str:
    arguments: tuple[object, ...] = vars(BaseException)["args"].__get__(error)
    has_plain_arguments = all(type(argument) in (str, int) for argument in arguments)
    if has_plain_arguments and type(error).__module__ == "builtins":
        message = str(error)
    else:
        message = ", ".join(item if type(item) is str else format_value(item) for item in arguments)
    text = f"{type(error).__name__}: {message}" if message else type(error).__name__
    return shorten_text(text, MAX_EXCEPTION_TEXT_LENGTH)
