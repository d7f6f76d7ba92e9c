"""Describes a namespace as Python source, from which the editor derives completions."""

from collections.abc import Mapping
from contextlib import suppress
from io import TextIOWrapper
from types import FunctionType, ModuleType

from .scope import list_variables

# The editor reads 60 lines above the caret, and scans them on each keystroke.
MAX_NAMES = 40
MAX_MEMBERS = 8
PLACEHOLDERS: dict[type, str] = {
    str: '""',
    list: "[]",
    dict: "{}",
    set: "set()",
    int: "0",
    float: "0",
    TextIOWrapper: "open()",
}


def outline_namespace(namespace: Mapping[str, object]) -> str:
    """Returns one line for each of the newest names."""
    variables = list_variables(namespace, should_include_modules=True)[-MAX_NAMES:]
    return "".join(f"{_outline_variable(name, value)}\n" for name, value in variables)


def _outline_variable(name: str, value: object) -> str:
    value_type = type(value)
    if value_type is ModuleType:
        return f"import {name}"
    if callable(value):
        return f"{name}()"
    for base_type, placeholder in PLACEHOLDERS.items():
        if issubclass(value_type, base_type):
            return f"{name} = {placeholder}"
    return "; ".join([f"{name} = None", *(f"{name}.{member}" for member in _list_members(value))])


def _list_members(value: object) -> list[str]:
    """Lists the attributes and methods of an instance of a class that is written in Python."""
    attributes: dict[str, object] = {}
    with suppress(AttributeError):
        attributes = object.__getattribute__(value, "__dict__")
    members = [name for name, _ in list_variables(attributes, should_include_modules=False)]
    members += [
        f"{name}()" for name, item in vars(type(value)).items() if type(item) is FunctionType
    ]
    return [member for member in members if not member.startswith("_")][:MAX_MEMBERS]
