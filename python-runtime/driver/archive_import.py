"""Importing this module speeds up every later import from the standard library's archive.

To find a module's file name, `zipimport` decompresses and loads its code, and then discards it.
"""

import os
from typing import Any
from zipimport import zipimporter

STDLIB_PATH = os.path.dirname(os.path.dirname(__file__))
# In the order in which zipimport tries them.
MODULE_SUFFIXES = ("/__init__.pyc", "/__init__.py", ".pyc", ".py")

_get_validated_file_name = zipimporter.get_filename


def _get_file_name(self: Any, fullname: str) -> str:
    """`zipimporter.get_filename`. Only a program's own archive can hold invalid bytecode."""
    if self.archive == STDLIB_PATH:
        module_path = self.prefix + fullname.rpartition(".")[2]
        for suffix in MODULE_SUFFIXES:
            if module_path + suffix in self._get_files():
                return f"{STDLIB_PATH}/{module_path}{suffix}"
    return _get_validated_file_name(self, fullname)


zipimporter.get_filename = _get_file_name
