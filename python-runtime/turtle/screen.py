"""The screen: its background, size, coordinate system, shapes and animation."""

from collections.abc import Generator
from contextlib import contextmanager
from typing import Any

from .canvas import canvas, round_pixels
from .colors import Color, convert_to_hex, describe_color, parse_color
from .commands import send_command
from .core import TurtleCore
from .errors import TurtleGraphicsError
from .shapes import Shape
from .vector import Point
from .window_methods import ScreenWindow

# `setup()` takes fractions of this size.
MONITOR_WIDTH, MONITOR_HEIGHT = 1280, 800
FRAME_DURATION_MS = 16

turtles_by_core: dict[TurtleCore, Any] = {}


class TurtleScreen(ScreenWindow):
    def __init__(self) -> None:
        self._background = "white"
        self._window_size = (MONITOR_WIDTH // 2, MONITOR_HEIGHT * 3 // 4)
        self._canvas_size = (400, 300)
        self._update_interval = 1
        self._delay_ms = 10

    def bgcolor(self, *args: Any) -> Color | None:
        if not args:
            return describe_color(self._background, canvas.color_mode)
        self._background = parse_color(args, canvas.color_mode)
        color = convert_to_hex(self._background or "white")
        return send_command({"type": "background", "color": color})

    def colormode(self, cmode: float | None = None) -> float | None:
        if cmode is None:
            return canvas.color_mode
        if cmode in (1, 255):
            canvas.color_mode = 255 if cmode == 255 else 1.0
        return None

    def mode(self, mode: str | None = None) -> str | None:
        if mode is None:
            return canvas.mode
        if mode.lower() not in ("standard", "logo", "world"):
            raise TurtleGraphicsError(f"No turtle-graphics-mode {mode}")
        canvas.mode = mode.lower()
        if canvas.mode != "world":
            canvas.center, canvas.scale = (0, 0), (1.0, 1.0)
        return self.reset()

    def setworldcoordinates(self, llx: float, lly: float, urx: float, ury: float) -> None:
        if canvas.mode != "world":
            self.mode("world")
        # The app holds pixels, so once something is drawn only the visible region can change.
        if not any(core.shape_count for core in turtles_by_core):
            width, height = self._window_size
            canvas.scale = (width / (urx - llx), height / (ury - lly))
            canvas.center = ((llx + urx) / 2, (lly + ury) / 2)
            for core in turtles_by_core:
                core.restore(core.position, core.direction, core.pen)
        _send_window(canvas.convert_to_pixels(llx, lly), canvas.convert_to_pixels(urx, ury))

    def setup(
        self, width: float = 0.5, height: float = 0.75, startx: object = None, starty: object = None
    ) -> None:
        """A float up to 1 is a fraction of the monitor. Only a size in pixels crops the picture."""
        is_width_fraction, is_height_fraction = _is_fraction(width), _is_fraction(height)
        self._window_size = (
            round(width * MONITOR_WIDTH if is_width_fraction else width),
            round(height * MONITOR_HEIGHT if is_height_fraction else height),
        )
        if canvas.mode != "world" and not is_width_fraction and not is_height_fraction:
            x, y = round_pixels(width / 2), round_pixels(height / 2)
            _send_window((-x, -y), (x, y))

    def screensize(
        self, canvwidth: int | None = None, canvheight: int | None = None, bg: Any = None
    ) -> tuple[int, int] | None:
        if canvwidth is None and canvheight is None and bg is None:
            return self._canvas_size
        self._canvas_size = (canvwidth or self._canvas_size[0], canvheight or self._canvas_size[1])
        if bg is not None:
            self.bgcolor(bg)
        return None

    def window_width(self) -> int:
        return self._window_size[0]

    def window_height(self) -> int:
        return self._window_size[1]

    def turtles(self) -> list[Any]:
        return list(turtles_by_core.values())

    def reset(self) -> None:
        for core in turtles_by_core:
            core.reset()

    def clear(self) -> None:
        for core in turtles_by_core:
            core.clear()
            core.set_pen(core.pen._replace(shown=False))
        turtles_by_core.clear()
        self.bgcolor("white")
        self.colormode(1.0)
        self.tracer(1, 10)

    def register_shape(self, name: str, shape: Any = None) -> None:
        if shape is None or isinstance(shape, str):
            shape = Shape("image")
        canvas.shapes[name] = shape if isinstance(shape, Shape) else Shape("polygon", shape)

    def getshapes(self) -> list[str]:
        return sorted(canvas.shapes)

    def tracer(self, n: int | None = None, delay: int | None = None) -> int | None:
        if n is None:
            return self._update_interval
        self._update_interval = int(n)
        self.delay(delay)
        return send_command({"type": "tracer", "updateInterval": abs(self._update_interval)})

    def delay(self, delay: int | None = None) -> int | None:
        if delay is None:
            return self._delay_ms
        self._delay_ms = int(delay)
        return None

    def update(self) -> None:
        send_command({"type": "pause", "durationMs": FRAME_DURATION_MS})

    @contextmanager
    def no_animation(self) -> Generator[None]:
        update_interval = self._update_interval
        self.tracer(0)
        try:
            yield
        finally:
            self.tracer(update_interval)

    addshape = register_shape
    clearscreen = clear
    resetscreen = reset


_screen = TurtleScreen()


def Screen() -> TurtleScreen:  # noqa: N802
    """Returns the one screen."""
    return _screen


def _is_fraction(length: float) -> bool:
    return isinstance(length, float) and 0 <= length <= 1


def _send_window(*corners: Point) -> None:
    send_command({"type": "window", "corners": corners})
