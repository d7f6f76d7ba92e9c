"""The turtle methods that move it and report its position and heading."""

from math import hypot, radians, sin, tau
from typing import Any

from .canvas import canvas
from .core import TurtleCore, require_number
from .vector import Point, Vec2D

# A full circle has 12 to 60 sides, and gains one for each 6 units of its radius.
MIN_CIRCLE_SIDES = 12
MAX_CIRCLE_SIDES = 60
RADIUS_PER_CIRCLE_SIDE = 6


class TurtleMotion:
    _core: TurtleCore

    def forward(self, distance: float) -> None:
        require_number(distance)
        self._core.record_undo_entry()
        self._core.advance(distance)

    def back(self, distance: float) -> None:
        require_number(distance)
        TurtleMotion.forward(self, -distance)

    def left(self, angle: float) -> None:
        require_number(angle)
        self._core.record_undo_entry()
        self._core.rotate(angle)

    def right(self, angle: float) -> None:
        require_number(angle)
        TurtleMotion.left(self, -angle)

    def goto(self, x: Any, y: float | None = None) -> None:
        point = _parse_point(x, y)
        self._core.record_undo_entry()
        self._core.move_to(*point)

    def teleport(
        self, x: float | None = None, y: float | None = None, *, fill_gap: bool = False
    ) -> None:
        core = self._core
        current_x, current_y = core.position
        point = _parse_point(current_x if x is None else x, current_y if y is None else y)
        should_restart_fill = core.fill is not None and not fill_gap
        core.record_undo_entry()
        if should_restart_fill:
            core.end_fill()
        core.jump_to(point)
        if should_restart_fill:
            core.begin_fill()

    def setx(self, x: float) -> None:
        TurtleMotion.goto(self, (x, self._core.position[1]))

    def sety(self, y: float) -> None:
        TurtleMotion.goto(self, (self._core.position[0], y))

    def setheading(self, to_angle: float) -> None:
        """Turns the shorter way round."""
        require_number(to_angle)
        full_circle = self._core.full_circle
        angle = to_angle - TurtleMotion.heading(self)
        if canvas.mode == "logo":
            angle = -angle
        TurtleMotion.left(self, (angle + full_circle / 2) % full_circle - full_circle / 2)

    def home(self) -> None:
        TurtleMotion.goto(self, 0, 0)
        TurtleMotion.setheading(self, 0)

    def circle(self, radius: float, extent: float | None = None, steps: int | None = None) -> None:
        """Draws `steps` chords of a circle whose centre is `radius` to the turtle's left."""
        core = self._core
        extent = core.full_circle if extent is None else extent
        require_number(radius)
        require_number(extent)
        if steps is None:
            steps = _count_chords(abs(radius), abs(extent) / core.full_circle)
        chord_angle = extent / steps
        chord_length = 2 * abs(radius) * sin(radians(chord_angle / 2) * (360 / core.full_circle))
        if radius < 0:
            chord_angle = -chord_angle
        core.record_undo_entry()
        core.rotate(chord_angle / 2)
        for _ in range(steps):
            core.advance(chord_length)
            core.rotate(chord_angle)
        core.rotate(-chord_angle / 2)

    def position(self) -> Vec2D:
        return Vec2D(*self._core.position)

    def xcor(self) -> float:
        return self._core.position[0]

    def ycor(self) -> float:
        return self._core.position[1]

    def heading(self) -> float:
        return self._core.measure_angle(*self._core.direction)

    def towards(self, x: Any, y: float | None = None) -> float:
        return self._core.measure_angle(*(Vec2D(*_parse_point(x, y)) - self._core.position))

    def distance(self, x: Any, y: float | None = None) -> float:
        return hypot(*(Vec2D(*_parse_point(x, y)) - self._core.position))

    def degrees(self, fullcircle: float = 360.0) -> None:
        self._core.full_circle = fullcircle

    def radians(self) -> None:
        self._core.full_circle = tau

    fd = forward
    bk = backward = back
    lt = left
    rt = right
    setpos = setposition = goto
    seth = setheading
    pos = position


def _parse_point(x: Any, y: Any) -> Point:
    """Accepts two numbers, a pair or a turtle."""
    if isinstance(x, TurtleMotion):
        return TurtleMotion.position(x)
    if y is None:
        try:
            x, y = x
        except TypeError, ValueError:
            raise TypeError("the turtle needs a position of two numbers, x and y") from None
    require_number(x)
    require_number(y)
    return x, y


def _count_chords(radius: float, circle_fraction: float) -> int:
    added_count = min(MIN_CIRCLE_SIDES - 1 + radius / RADIUS_PER_CIRCLE_SIDE, MAX_CIRCLE_SIDES - 1)
    return 1 + int(added_count * circle_fraction)
