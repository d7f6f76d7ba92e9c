"""Hides the modules that the driver imported, so that a program's own json.py takes precedence.

Importing a hidden module that nothing shadows returns it without executing it again.
"""

import os
import sys
from importlib.machinery import ModuleSpec, PathFinder
from itertools import takewhile
from types import ModuleType
from typing import Any, cast

from .archive_import import STDLIB_PATH
from .scope import WORKING_DIRECTORY

VISIBLE_PACKAGES = ("_snakelet", "encodings")

# Each top-level name maps to its module and that module's submodules.
_hidden_packages: dict[str, dict[str, ModuleType]] = {}


class PreloadedModuleImporter:
    def __init__(self) -> None:
        self._imported_names: set[str] = set()

    def find_spec(self, name: str, _path: object, _target: object = None, /) -> ModuleSpec | None:
        _invalidate_directory_cache()
        if name not in _hidden_packages or name in self._imported_names or _is_shadowed(name):
            return None
        return ModuleSpec(name, cast(Any, self), origin=_hidden_packages[name][name].__file__)

    def create_module(self, _spec: ModuleSpec) -> None:
        """Selects the default placeholder, which `exec_module` replaces in `sys.modules`."""

    def exec_module(self, placeholder: ModuleType) -> None:
        self._imported_names.add(placeholder.__name__)
        sys.modules.update(_hidden_packages[placeholder.__name__])


def hide_preloaded_modules() -> None:
    """Built-in and frozen modules stay, because no file can shadow them."""
    origins = {
        name: getattr(module.__spec__, "origin", None) or "" for name, module in sys.modules.items()
    }
    for name in origins:
        package_name = name.partition(".")[0]
        if origins[package_name].startswith(STDLIB_PATH) and package_name not in VISIBLE_PACKAGES:
            _hidden_packages.setdefault(package_name, {})[name] = sys.modules.pop(name)
    sys.meta_path.insert(sys.meta_path.index(PathFinder), PreloadedModuleImporter())


def restore_preloaded_modules() -> None:
    """Replaces the program's own modules too, because `traceback` imports some by name."""
    for modules in _hidden_packages.values():
        sys.modules.update(modules)


def _is_shadowed(name: str) -> bool:
    return any(
        os.path.isfile(os.path.join(directory, relative_path))
        for directory in takewhile(lambda entry: entry != STDLIB_PATH, sys.path)
        for relative_path in (f"{name}.py", f"{name}/__init__.py")
    )


def _invalidate_directory_cache() -> None:
    """File times have a resolution of 1 ms, too coarse to reveal a module that was just written."""
    finder: Any = sys.path_importer_cache.get(WORKING_DIRECTORY)
    if finder:
        finder.invalidate_caches()
