"""Executes main.py as `python main.py` would, between the optional set-up and test code."""

import atexit
import gc
import json
import linecache
import os
import sys
import time
from collections.abc import Callable
from contextlib import suppress
from importlib.machinery import SourceFileLoader
from types import CodeType
from typing import Any

from .channel import open_channel, send_message
from .error_report import report_error
from .preloaded_modules import hide_preloaded_modules
from .prompt import announce_prompt
from .scope import MAIN_NAMESPACE, PROGRAM_FILE_NAME, WORKING_DIRECTORY
from .terminal import get_terminal_size, run_shell_command
from .time_format import format_time
from .tracer import Tracer

REQUEST_PATH = "/tmp/request.json"
MEMORY_RESERVE_BYTES = 2 * 1024 * 1024
# Built-in modules that can call JavaScript. Their Python wrappers are left out of the build.
BLOCKED_MODULES = ("_ctypes", "_pyodide_core")


def prepare_interpreter() -> None:
    """Runs once, before the snapshot from which every run starts."""
    open_channel()
    _replace_system_functions()
    hide_preloaded_modules()
    for module_name in BLOCKED_MODULES:
        sys.modules[module_name] = None  # pyright: ignore[reportArgumentType]
    sys.argv = [PROGRAM_FILE_NAME]
    sys.path.insert(0, WORKING_DIRECTORY)
    program_path = os.path.join(WORKING_DIRECTORY, PROGRAM_FILE_NAME)
    MAIN_NAMESPACE.update(
        __file__=program_path,
        __cached__=None,
        __loader__=SourceFileLoader("__main__", program_path),
    )
    sys.addaudithook(announce_prompt)
    # Collecting the preloaded modules at shutdown would take most of a short run's time.
    gc.freeze()
    atexit.register(_unfreeze_for_finalizers)


def run_program() -> None:
    request = read_request()
    sys.argv.extend(request["commandLineArguments"])
    with open(PROGRAM_FILE_NAME, "rb") as program_file:
        source = program_file.read()

    tracer = Tracer() if request["shouldTrace"] else None
    if tracer:
        tracer.start()
    error = None
    if request["setupCode"] is not None:
        error = execute_source(request["setupCode"], "<setup>")
    if error is None:
        error = execute_source(source, PROGRAM_FILE_NAME)
    if error is None and request["testCode"] is not None:
        send_message("testStarted")
        error = execute_source(request["testCode"], "<test>")
    if tracer:
        tracer.finish()
    report_result(error)


def report_result(error: BaseException | None) -> None:
    if error is None:
        send_message("report", traceback=None, error=None)
    else:
        _print_exit_output(error)
        report_error(error)


def _replace_system_functions() -> None:
    os.__dict__.update(system=run_shell_command, get_terminal_size=get_terminal_size)
    # The build's process clock is the performance counter, truncated so that readings repeat.
    time.__dict__.update(
        strftime=format_time, process_time=time.perf_counter, process_time_ns=time.perf_counter_ns
    )


def _unfreeze_for_finalizers() -> None:
    """Frozen namespaces would keep the program's open files and `__del__` objects alive."""
    with suppress(MemoryError):
        object_types = set(map(type, gc.get_objects()))
        if any(hasattr(object_type, "__del__") for object_type in object_types):
            gc.unfreeze()


def read_request() -> dict[str, Any]:
    with open(REQUEST_PATH, encoding="utf-8") as request_file:
        request = json.load(request_file)
    os.remove(REQUEST_PATH)
    return request


def _compile_module(source: str | bytes, file_name: str) -> CodeType:
    return compile(source, file_name, "exec")


def execute_source(
    source: str | bytes,
    file_name: str,
    compile_source: Callable[[str | bytes, str], CodeType] = _compile_module,
) -> BaseException | None:
    """Returns the uncaught exception, unless it is a successful `SystemExit`."""
    if isinstance(source, str):
        linecache.cache[file_name] = (len(source), None, source.splitlines(True), file_name)
    # Freed on return, which leaves enough memory to report a MemoryError.
    memory_reserve = bytearray(MEMORY_RESERVE_BYTES)
    try:
        exec(compile_source(source, file_name), MAIN_NAMESPACE)
    except SystemExit as error:
        return None if error.code is None or error.code == 0 else error
    except BaseException as error:
        return error
    finally:
        memory_reserve.clear()
    return None


def _print_exit_output(error: BaseException) -> None:
    """Prints what CPython would for `error`, apart from the default traceback."""
    if isinstance(error, SystemExit):
        if not isinstance(error.code, int):
            print(error.code, file=sys.stderr)
    elif sys.excepthook is not sys.__excepthook__:
        sys.excepthook(type(error), error, error.__traceback__)
