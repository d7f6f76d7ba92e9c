"""The public turtle classes.

Their methods call each other through the class, as in `TurtleMotion.heading(self)`, wherever a
program's subclass is likely to reuse the name for an attribute or an override.
"""

from collections import deque
from copy import copy
from typing import Self

from .core import TurtleCore
from .drawing_methods import TurtleDrawing
from .motion_methods import TurtleMotion
from .notes import MOUSE_NOTE, print_note_once
from .pen_methods import TurtlePen
from .pen_state import PenState
from .screen import Screen, TurtleScreen, turtles_by_core
from .shape_methods import TurtleShape, require_shape_name


class RawTurtle(TurtleMotion, TurtlePen, TurtleDrawing, TurtleShape):
    """A turtle. `canvas` is ignored, because there is one screen."""

    def __init__(
        self,
        canvas: object = None,
        shape: str = "classic",
        undobuffersize: int | None = 1000,
        visible: bool = True,
    ) -> None:
        require_shape_name(shape)
        self.screen = Screen()
        self._core = TurtleCore(shape, PenState(shown=visible), undobuffersize)
        turtles_by_core[self._core] = self

    def clear(self) -> None:
        self._core.clear()

    def reset(self) -> None:
        self._core.reset()

    def clone(self) -> Self:
        source = self._core
        core = TurtleCore(source.shape_name, PenState(shown=False), source.undo_entries.maxlen)
        core.full_circle = source.full_circle
        core.restore(source.position, source.direction, source.pen)
        clone = copy(self)
        # A subclass's lists and dictionaries are copied too. Turtles within them stay shared.
        for name, value in vars(self).items():
            if isinstance(value, list | dict | set):
                setattr(clone, name, copy(value))
        clone._core = core
        turtles_by_core[core] = clone
        return clone

    def undo(self) -> None:
        if self._core.undo_entries:
            self._core.undo()

    def setundobuffer(self, size: int | None) -> None:
        self._core.undo_entries = deque(maxlen=max(0, size or 0))

    def undobufferentries(self) -> int:
        return len(self._core.undo_entries)

    def getscreen(self) -> TurtleScreen:
        return Screen()

    def getturtle(self) -> Self:
        return self

    def onclick(self, fun: object, btn: int = 1, add: bool | None = None) -> None:
        print_note_once(MOUSE_NOTE)

    getpen = getturtle
    onrelease = ondrag = onclick


class Turtle(RawTurtle):
    """A turtle that starts at the centre of the screen."""

    def __init__(
        self, shape: str = "classic", undobuffersize: int | None = 1000, visible: bool = True
    ) -> None:
        RawTurtle.__init__(self, None, shape, undobuffersize, visible)


_default_core: TurtleCore | None = None


def get_default_turtle() -> Turtle:
    """Returns the turtle of the module's functions, which is replaced after `clearscreen()`."""
    global _default_core
    if _default_core is None or _default_core not in turtles_by_core:
        _default_core = Turtle()._core
    return turtles_by_core[_default_core]
