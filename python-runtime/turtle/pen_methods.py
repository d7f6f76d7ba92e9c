"""The turtle methods that read and change its pen."""

from typing import Any

from .canvas import canvas
from .colors import Color, describe_color, parse_color
from .core import TurtleCore, require_number

SPEEDS_BY_NAME = {"fastest": 0, "fast": 10, "normal": 6, "slow": 3, "slowest": 1}


class TurtlePen:
    _core: TurtleCore

    def pen(self, pen: dict[str, Any] | None = None, **pendict: Any) -> dict[str, Any] | None:
        settings = {**(pen or {}), **pendict}
        if not settings:
            return self._core.pen._asdict()
        return self._core.change_pen(
            **{name: _parse_setting(name, value) for name, value in settings.items()}
        )

    def pendown(self) -> None:
        if not self._core.pen.pendown:
            self._core.change_pen(pendown=True)

    def penup(self) -> None:
        if self._core.pen.pendown:
            self._core.change_pen(pendown=False)

    def isdown(self) -> bool:
        return self._core.pen.pendown

    def pensize(self, width: float | None = None) -> float | None:
        if width is None:
            return self._core.pen.pensize
        return self._core.change_pen(pensize=_parse_width(width))

    def speed(self, speed: float | str | None = None) -> int | None:
        if speed is None:
            return self._core.pen.speed
        return self._core.change_pen(speed=_parse_speed(speed))

    def pencolor(self, *args: Any) -> Color | None:
        return _access_color(self._core, "pencolor", args)

    def fillcolor(self, *args: Any) -> Color | None:
        return _access_color(self._core, "fillcolor", args)

    def color(self, *args: Any) -> tuple[Color | None, Color | None] | None:
        if not args:
            return TurtlePen.pencolor(self), TurtlePen.fillcolor(self)
        values = args if len(args) == 2 else [args]
        colors = [parse_color(value, canvas.color_mode) for value in values]
        return self._core.change_pen(pencolor=colors[0], fillcolor=colors[-1])

    pd = down = pendown
    pu = up = penup
    width = pensize


def _access_color(core: TurtleCore, name: str, arguments: tuple[Any, ...]) -> Color | None:
    """Returns the pen's colour `name` when `arguments` is empty, and otherwise sets it."""
    current_color: str = getattr(core.pen, name)
    if not arguments:
        return describe_color(current_color, canvas.color_mode)
    color = parse_color(arguments, canvas.color_mode)
    if color != current_color:
        core.change_pen(**{name: color})
    return None


def _parse_width(width: Any) -> float:
    """Tk accepts a numeric string, so programs pass the result of `input()`."""
    if isinstance(width, str):
        return float(width)
    require_number(width)
    return width


def _parse_speed(speed: Any) -> int:
    if speed in SPEEDS_BY_NAME:
        return SPEEDS_BY_NAME[speed]
    require_number(speed)
    return round(speed) if 0.5 < speed < 10.5 else 0


def _parse_setting(name: str, value: Any) -> Any:
    match name:
        case "pencolor" | "fillcolor":
            return parse_color(value, canvas.color_mode)
        case "pensize":
            return _parse_width(value)
        case "speed":
            return _parse_speed(value)
        case "stretchfactor" if isinstance(value, int | float):
            return value, value
        case _:
            return value
