"""Identifies the program's frames and the variables that are shown for them."""

import linecache
import os
import sys
from collections.abc import Mapping
from contextlib import suppress
from io import FileIO
from types import CodeType, FrameType, ModuleType
from typing import Any

from .turtle_values import is_turtle_definition

PROGRAM_FILE_NAME = "main.py"
# A shell entry's file name continues with its index.
ENTRY_FILE_PREFIX = "<python-input-"
WORKING_DIRECTORY = os.getcwd()
MAIN_NAMESPACE = vars(sys.modules["__main__"])
PROGRAM_FILE_PREFIXES = (f"{WORKING_DIRECTORY}/", ENTRY_FILE_PREFIX)
MAX_SOURCE_BYTES = 200_000


def get_program_path(file_name: str) -> str | None:
    """Returns the relative path of one of the program's files, and None for any other."""
    if file_name == PROGRAM_FILE_NAME or file_name.startswith(PROGRAM_FILE_PREFIXES):
        return file_name.removeprefix(f"{WORKING_DIRECTORY}/")
    return None


def get_module_path(file_name: str) -> str | None:
    """Like `get_program_path`, with None for main.py."""
    path = get_program_path(file_name)
    return None if path == PROGRAM_FILE_NAME else path


def is_program_code(code: CodeType) -> bool:
    return get_program_path(code.co_filename) is not None


def describe_module(path: str) -> dict[str, object]:
    """Returns a `SourceModule` (types/python.ts). A file that was deleted has an empty source."""
    if path.startswith(ENTRY_FILE_PREFIX):
        return {"path": path, "source": "".join(linecache.getlines(path))}
    source = b""
    with suppress(OSError), FileIO(f"{WORKING_DIRECTORY}/{path}") as source_file:
        source = source_file.read(MAX_SOURCE_BYTES)
    return {"path": path, "source": source.decode(errors="replace").removeprefix("\ufeff")}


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
        and not is_turtle_definition(value)
    ]
