"""Identifies the program's frames and the variables that are shown for them."""

import os
import sys
from collections.abc import Mapping
from types import CodeType, FrameType, ModuleType
from typing import Any

PROGRAM_FILE_NAME = "main.py"
WORKING_DIRECTORY = os.getcwd()
MAIN_NAMESPACE = vars(sys.modules["__main__"])


def is_program_code(code: CodeType) -> bool:
    return code.co_filename == PROGRAM_FILE_NAME


def get_function_name(frame: FrameType) -> str | None:
    name = frame.f_code.co_name
    return None if name == "<module>" else name


def list_variables(
    namespace: Mapping[Any, object], *, should_include_modules: bool
) -> list[tuple[str, object]]:
    """Omits dunder names and the compiler's temporaries, such as `.0`."""
    return [
        (name, value)
        for name, value in list(namespace.items())
        if type(name) is str
        and name.isidentifier()
        and not (name.startswith("__") and name.endswith("__"))
        and (should_include_modules or type(value) is not ModuleType)
    ]
