"""Reports an exception as a traceback and a `PythonError` (types/python.ts)."""

import linecache
import sys
from contextlib import redirect_stderr, redirect_stdout, suppress
from traceback import FrameSummary, TracebackException, walk_stack
from types import CodeType, FrameType, TracebackType

from .absent_features import explain_absent_feature
from .channel import send_message
from .error_values import describe_named_value
from .preloaded_modules import restore_preloaded_modules
from .scope import (
    MAIN_NAMESPACE,
    PROGRAM_FILE_NAME,
    describe_module,
    get_function_name,
    get_module_path,
    get_program_path,
    is_program_code,
    list_variables,
)
from .shadowed_modules import add_shadowing_hint
from .traceback_text import format_traceback, summarize_exception
from .value_text import shorten_text

MAX_VARIABLES = 100
MAX_MESSAGE_LENGTH = 2_000
REPORT_STACK_DEPTH = 200
RECURSION_MESSAGE = "maximum recursion depth exceeded"
STACK_OVERFLOW_MESSAGE = "Stack overflow (Snakelet's stack is smaller than a computer's)"

type ColumnRange = tuple[int, int]


def report_interruption() -> None:
    _report_abandoned_frames(KeyboardInterrupt())


def report_stack_overflow() -> None:
    """The engine's stack can overflow in a correct program, so the message tells the two apart."""
    _report_abandoned_frames(
        RecursionError(RECURSION_MESSAGE if _has_repeated_call() else STACK_OVERFLOW_MESSAGE)
    )


def report_error(error: BaseException) -> None:
    # The program may have lowered the limit, or left frames that come close to it.
    sys.setrecursionlimit(min(sys.getrecursionlimit() + REPORT_STACK_DEPTH, sys.maxsize))
    restore_preloaded_modules()
    add_shadowing_hint(error)
    if note := explain_absent_feature(error):
        error.add_note(note)
    summary = summarize_exception(error)
    send_message(
        "report",
        traceback=None if isinstance(error, SystemExit) else format_traceback(summary),
        error=_describe_error(error, summary),
    )


def _report_abandoned_frames(error: BaseException) -> None:
    """Reports `error` as if the frames that an abort left on the stack had raised it."""
    traceback = None
    frame = sys._getframe()  # pyright: ignore[reportPrivateUsage]
    while frame:
        # The worker's commands are compiled with the file name "<string>".
        if frame.f_code.co_filename != "<string>":
            traceback = TracebackType(traceback, frame, frame.f_lasti, frame.f_lineno or 1)
        frame = frame.f_back
    report_error(error.with_traceback(traceback))


def _has_repeated_call() -> bool:
    """True when every function that recurses on the stack does so with unchanged arguments."""
    calls: dict[CodeType, list[tuple[object, ...]]] = {}
    for frame, _ in walk_stack(None):
        if is_program_code(frame.f_code):
            calls.setdefault(frame.f_code, []).append(_identify_arguments(frame))
    # The innermost call of each function is omitted: it may not have reassigned its parameters yet.
    recursions = [arguments[1:3] for arguments in calls.values() if len(arguments) > 2]
    return bool(recursions) and all(inner == outer for inner, outer in recursions)


def _identify_arguments(frame: FrameType) -> tuple[object, ...]:
    code = frame.f_code
    # The first argument of __init__ is a new object on every call.
    names = code.co_varnames[int(code.co_name == "__init__") : code.co_argcount]
    values = [frame.f_locals.get(name) for name in names]
    return tuple(value if type(value) in (int, float, str) else id(value) for value in values)


def _describe_error(error: BaseException, summary: TracebackException) -> dict[str, object]:
    traceback = _find_program_traceback(error)
    frame = traceback.tb_frame if traceback else None
    namespace = _get_namespace(frame)
    variables = list_variables(namespace, should_include_modules=True)[:MAX_VARIABLES]
    file_name, line, column_range = _locate_error(error, summary)
    description: dict[str, object] = {
        "typeName": type(error).__name__,
        "message": shorten_text(_get_message(error), MAX_MESSAGE_LENGTH),
        "line": line,
        "columnRange": column_range,
        "functionName": get_function_name(frame) if frame else None,
        "variables": [describe_named_value(*variable) for variable in variables],
    }
    if suggestion := str(summary).partition(". Did you mean: '")[2].partition("'")[0]:
        description["suggestion"] = shorten_text(suggestion)
    entries = [entry for entry in summary.stack if get_program_path(entry.filename)]
    if traceback and entries and not isinstance(error, (SyntaxError, SystemExit)):
        # The report must survive a source file that was overwritten, or too little memory to parse.
        with suppress(Exception), redirect_stderr(None):
            # Imported here to keep `ast` out of the interpreter's start-up.
            from .error_facts import describe_failure

            description |= describe_failure(entries[-1], traceback, namespace)
    if module_path := get_module_path(file_name):
        description["module"] = describe_module(module_path) | {
            "mainLine": _find_main_line(summary)
        }
    return description


def _find_main_line(summary: TracebackException) -> int | None:
    lines = [entry.lineno for entry in summary.stack if entry.filename == PROGRAM_FILE_NAME]
    return lines[-1] if lines else None


def _get_message(error: BaseException) -> str:
    # The traceback has already called a learner-defined __str__, so its output must not repeat.
    with redirect_stdout(None), redirect_stderr(None):
        try:
            return str(error.msg if isinstance(error, SyntaxError) else error)
        except Exception:
            return "<exception str() failed>"


def _locate_error(
    error: BaseException, summary: TracebackException
) -> tuple[str, int | None, ColumnRange | None]:
    """Returns the file name, the line and the columns of the innermost location in the program."""
    if isinstance(error, SyntaxError) and get_program_path(file_name := str(error.filename)):
        return file_name, error.lineno or None, _get_syntax_error_columns(error)
    for entry in reversed(summary.stack):
        if get_program_path(entry.filename):
            return entry.filename, entry.lineno, _get_frame_columns(entry)
    return PROGRAM_FILE_NAME, None, None


def _get_frame_columns(entry: FrameSummary) -> ColumnRange | None:
    if entry.lineno is None or entry.colno is None:
        return None
    # Code objects store columns as UTF-8 byte offsets.
    line_bytes = linecache.getline(entry.filename, entry.lineno).rstrip().encode()
    end_offset = entry.end_colno if entry.end_lineno == entry.lineno else None
    return (
        len(line_bytes[: entry.colno].decode(errors="replace")),
        len(line_bytes[:end_offset].decode(errors="replace")),
    )


def _get_syntax_error_columns(error: SyntaxError) -> ColumnRange | None:
    if error.lineno is None or error.offset is None or error.offset < 1:
        return None
    start = error.offset - 1
    if error.end_lineno is not None and error.end_lineno > error.lineno:
        end = len(linecache.getline(str(error.filename), error.lineno).rstrip())
    else:
        end = (error.end_offset or 0) - 1
    return start, max(end, start + 1)


def _find_program_traceback(error: BaseException) -> TracebackType | None:
    """Returns the traceback entry of the innermost frame in the program."""
    innermost = None
    traceback = error.__traceback__
    while traceback:
        if is_program_code(traceback.tb_frame.f_code):
            innermost = traceback
        traceback = traceback.tb_next
    return innermost


def _get_namespace(frame: FrameType | None) -> dict[str, object]:
    """Returns the locals of `frame`, then the globals that they do not shadow."""
    namespace: dict[str, object] = dict(frame.f_locals) if frame else {}
    for name, value in (frame.f_globals if frame else MAIN_NAMESPACE).items():
        namespace.setdefault(name, value)
    return namespace
