"""Executes main.py as `python main.py` would, between the optional set-up and test code."""

import gc
import linecache
import os
import sys
from importlib.machinery import SourceFileLoader

from .channel import open_channel, read_request, send_message
from .error_report import report_error
from .scope import MAIN_NAMESPACE, PROGRAM_FILE_NAME, WORKING_DIRECTORY
from .tracer import Tracer

# Built-in modules that can call JavaScript. Their Python wrappers are left out of the build.
BLOCKED_MODULES = ("_ctypes", "_pyodide_core")


def prepare_interpreter() -> None:
    """Runs once, before the snapshot from which every run starts."""
    open_channel()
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
    sys.addaudithook(_announce_prompt)
    # Later collections, including those at shutdown, then skip the preloaded modules.
    gc.freeze()


def run_program() -> None:
    request = read_request()
    with open(PROGRAM_FILE_NAME, "rb") as program_file:
        source = program_file.read()

    tracer = Tracer() if request["shouldTrace"] else None
    if tracer:
        tracer.start()
    error = None
    if request["setupCode"] is not None:
        error = _execute_source(request["setupCode"], "<setup>")
    if error is None:
        error = _execute_source(source, PROGRAM_FILE_NAME)
    if error is None and request["testCode"] is not None:
        send_message("testStarted")
        error = _execute_source(request["testCode"], "<test>")
    if tracer:
        tracer.finish()

    if error is None:
        send_message("report", traceback=None, error=None)
    else:
        _print_exit_output(error)
        report_error(error)


def _execute_source(source: str | bytes, file_name: str) -> BaseException | None:
    """Returns the uncaught exception, unless it is a successful `SystemExit`."""
    if isinstance(source, str):
        linecache.cache[file_name] = (len(source), None, source.splitlines(True), file_name)
    try:
        exec(compile(source, file_name, "exec"), MAIN_NAMESPACE)
    except SystemExit as error:
        return None if error.code is None or error.code == 0 else error
    except BaseException as error:
        return error
    return None


def _print_exit_output(error: BaseException) -> None:
    """Prints what CPython would for `error`, apart from the default traceback."""
    if isinstance(error, SystemExit):
        if not isinstance(error.code, int):
            print(error.code, file=sys.stderr)
    elif sys.excepthook is not sys.__excepthook__:
        sys.excepthook(type(error), error, error.__traceback__)


def _announce_prompt(event: str, arguments: tuple[object, ...]) -> None:
    """Marks the next write as a prompt. With an audit hook, `input` stays the real built-in."""
    if event == "builtins.input" and sys.stdout is sys.__stdout__:
        prompt = arguments[0]
        # The event has None for both input() and input(None); only the latter writes "None".
        send_message("prompt", text=str(prompt) if prompt is None or type(prompt) is str else None)
