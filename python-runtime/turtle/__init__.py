"""Turtle graphics, as described at https://docs.python.org/3/library/turtle.html."""

from collections.abc import Callable
from functools import wraps
from typing import Any

from .commands import install_flush_hooks
from .errors import DrawingLimitError, Terminator, TurtleGraphicsError
from .screen import Screen, TurtleScreen
from .shapes import Shape
from .turtle_classes import RawTurtle, Turtle, get_default_turtle
from .vector import Vec2D

Pen = Turtle
RawPen = RawTurtle

__all__ = [
    "DrawingLimitError",
    "Pen",
    "RawPen",
    "RawTurtle",
    "Screen",
    "Shape",
    "Terminator",
    "Turtle",
    "TurtleGraphicsError",
    "TurtleScreen",
    "Vec2D",
]


def _create_function(method: Callable[..., Any], get_owner: Callable[[], object]) -> Any:
    @wraps(method, assigned=("__doc__",))
    def call_method(*arguments: Any, **keywords: Any) -> Any:
        return method(get_owner(), *arguments, **keywords)

    return call_method


def _export_methods(owner_class: type, get_owner: Callable[[], object]) -> None:
    """Adds a module function for each public method of `owner_class` whose name is still free."""
    for name in dir(owner_class):
        if not name.startswith("_") and name not in __all__:
            function = _create_function(getattr(owner_class, name), get_owner)
            function.__name__ = function.__qualname__ = name
            globals()[name] = function
            __all__.append(name)  # pyright: ignore[reportUnsupportedDunderAll]


# Tracebacks and reprs then say `turtle.Turtle`, as they do on a computer.
for _name in __all__:
    globals()[_name].__module__ = __name__

_export_methods(Turtle, get_default_turtle)
_export_methods(TurtleScreen, Screen)
install_flush_hooks()
