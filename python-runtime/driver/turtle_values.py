"""Keeps the turtle module's internals out of the variables that are shown."""

from types import FunctionType
from typing import Any


def is_turtle_definition(value: object) -> bool:
    """True for the 120 functions and classes that `from turtle import *` binds."""
    return type(value) in (FunctionType, type) and value.__module__ == "turtle"


def simplify_turtle_attributes(value: object, attributes: dict[str, Any]) -> dict[str, object]:
    """Gives a turtle its position, heading and pen, followed by a subclass's own attributes."""
    if all(vars(base).get("__module__") != "turtle" for base in type(value).__mro__):
        return attributes
    public_attributes = {
        name: item for name, item in attributes.items() if name[:1] != "_" and name != "screen"
    }
    core = attributes.get("_core")
    return core.summarize_state() | public_attributes if core else public_attributes
