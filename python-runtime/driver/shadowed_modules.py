"""Names the program's file in an error that it caused by shadowing a standard module.

CPython adds this hint only for a script that it started from the command line.
"""

import sys
from types import ModuleType

from .scope import get_module_path


def add_shadowing_hint(error: BaseException) -> None:
    if type(error) is AttributeError and type(error.obj) is ModuleType:
        namespace = vars(error.obj)
        if hint := _format_hint(namespace.get("__name__"), namespace.get("__file__")):
            error.args = (f"{error} {hint}",)
    elif type(error) is ImportError and (hint := _format_hint(error.name, error.path)):
        error.msg = f"{error} {hint}"


def _format_hint(name: object, file_name: object) -> str | None:
    path = get_module_path(str(file_name))
    if path is None or str(name) not in sys.stdlib_module_names:
        return None
    return (
        f"(consider renaming {path!r} since it has the same name as the standard library module"
        f" named {name!r} and prevents importing that standard library module)"
    )
