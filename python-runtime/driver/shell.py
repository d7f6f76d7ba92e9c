"""Executes the shell's entries in one namespace, as `python -i` would."""

import sys
from ast import Interactive, Module, PyCF_ONLY_AST
from io import TextIOWrapper
from itertools import count
from types import CodeType
from typing import cast

from .channel import send_message
from .drawing import flush_drawing
from .namespace_outline import outline_namespace
from .program import execute_source, read_request, report_result
from .scope import ENTRY_FILE_PREFIX, MAIN_NAMESPACE, PROGRAM_FILE_NAME, get_module_path

_entry_indexes = count()


class InterruptibleInput(TextIOWrapper):
    """The app answers a prompt with EOF when the learner taps Stop, which stands for Ctrl-C."""

    def readline(self, size: int = -1, /) -> str:  # pyright: ignore[reportIncompatibleMethodOverride]
        line = super().readline(size)
        if line == "" and size != 0:
            raise KeyboardInterrupt
        return line


def run_shell_entry() -> None:
    request = read_request()
    # exit() closes stdin.
    if sys.stdin is sys.__stdin__ or getattr(sys.stdin, "closed", False):
        sys.stdin = InterruptibleInput(open(0, "rb", closefd=False), encoding="utf-8")  # noqa: SIM115

    if request["shell"]["isProgram"]:
        _unload_program_modules()
        sys.argv = [PROGRAM_FILE_NAME, *request["commandLineArguments"]]
        error = execute_source(request["code"], PROGRAM_FILE_NAME)
    else:
        file_name = f"{ENTRY_FILE_PREFIX}{next(_entry_indexes)}>"
        error = execute_source(request["code"], file_name, _compile_entry)
    flush_drawing()
    recursion_limit = sys.getrecursionlimit()
    report_result(error)
    send_message("entryFinished", namespaceOutline=outline_namespace(MAIN_NAMESPACE))
    # Reporting an error raises the limit.
    sys.setrecursionlimit(recursion_limit)


def _compile_entry(source: str | bytes, file_name: str) -> CodeType:
    """Mode "single" echoes values. Given a tree, it accepts any number of statements."""
    tree = cast(Module, compile(source, file_name, "exec", PyCF_ONLY_AST))
    return compile(Interactive(tree.body), file_name, "single")


def _unload_program_modules() -> None:
    """Makes the next import read the learner's latest edits."""
    for name, module in list(sys.modules.items()):
        if get_module_path(str(getattr(module, "__file__", ""))):
            del sys.modules[name]
