"""The turtle methods that change its own figure."""

from collections.abc import Generator
from contextlib import contextmanager
from math import atan2, degrees, radians, tau

from .canvas import canvas
from .core import TurtleCore, require_number
from .errors import TurtleGraphicsError
from .pen_state import Matrix
from .shapes import Polygon
from .sprite import transform_polygon
from .vector import Vec2D, rotate_point


def require_shape_name(name: str) -> None:
    if name not in canvas.shapes:
        raise TurtleGraphicsError(f"There is no shape named {name}")


class TurtleShape:
    _core: TurtleCore

    def showturtle(self) -> None:
        self._core.change_pen(shown=True)

    def hideturtle(self) -> None:
        self._core.change_pen(shown=False)

    def isvisible(self) -> bool:
        return self._core.pen.shown

    def shape(self, name: str | None = None) -> str | None:
        if name is None:
            return self._core.shape_name
        require_shape_name(name)
        self._core.shape_name = name
        return self._core.send_figure()

    def resizemode(self, rmode: str | None = None) -> str | None:
        if rmode is None:
            return self._core.pen.resizemode
        if rmode.lower() in ("auto", "user", "noresize"):
            self._core.change_pen(resizemode=rmode.lower())
        return None

    def shapesize(
        self,
        stretch_wid: float | None = None,
        stretch_len: float | None = None,
        outline: float | None = None,
    ) -> tuple[float, float, float] | None:
        pen = self._core.pen
        current_values = (*pen.stretchfactor, pen.outline)
        if stretch_wid is None and stretch_len is None and outline is None:
            return current_values
        if 0 in (stretch_wid, stretch_len):
            raise TurtleGraphicsError("stretch_wid/stretch_len must not be zero")
        values = (stretch_wid, stretch_len or stretch_wid, outline)
        width, length, outline = _fill_defaults(values, current_values)
        return self._core.change_pen(
            resizemode="user", stretchfactor=(width, length), outline=outline
        )

    def shearfactor(self, shear: float | None = None) -> float | None:
        if shear is None:
            return self._core.pen.shearfactor
        require_number(shear)
        return self._core.change_pen(resizemode="user", shearfactor=shear)

    def tiltangle(self, angle: float | None = None) -> float | None:
        core = self._core
        clockwise_degrees_per_unit = (360 if canvas.mode == "logo" else -360) / core.full_circle
        if angle is None:
            return degrees(core.pen.tilt) / clockwise_degrees_per_unit % core.full_circle
        require_number(angle)
        tilt = radians(angle * clockwise_degrees_per_unit) % tau
        return core.change_pen(resizemode="user", tilt=tilt)

    def tilt(self, angle: float) -> None:
        require_number(angle)
        self.tiltangle(angle + (self.tiltangle() or 0))

    def shapetransform(
        self,
        t11: float | None = None,
        t12: float | None = None,
        t21: float | None = None,
        t22: float | None = None,
    ) -> Matrix | None:
        matrix = self._core.pen.calculate_user_matrix()
        if (t11, t12, t21, t22) == (None,) * 4:
            return matrix
        t11, t12, t21, t22 = _fill_defaults((t11, t12, t21, t22), matrix)
        if t11 * t22 == t12 * t21:
            raise TurtleGraphicsError("Bad shape transform matrix: must not be singular")
        # Turning both columns back by the tilt leaves the stretch and the shear.
        tilt = atan2(-t21, t11) % tau
        width, _ = rotate_point(t11, t21, degrees(tilt))
        offset, length = rotate_point(t12, t22, degrees(tilt))
        return self._core.change_pen(
            resizemode="user", stretchfactor=(width, length), shearfactor=offset / length, tilt=tilt
        )

    def get_shapepoly(self) -> Polygon | None:
        match canvas.shapes[self._core.shape_name].components:
            case [(polygon, None, None)]:
                return transform_polygon(polygon, self._core.pen.calculate_shape_style()[0])
            case _:
                return None

    def begin_poly(self) -> None:
        self._core.polygon = [Vec2D(*self._core.position)]
        self._core.is_recording_polygon = True

    def end_poly(self) -> None:
        self._core.is_recording_polygon = False

    def get_poly(self) -> Polygon | None:
        return tuple(self._core.polygon) if self._core.polygon else None

    @contextmanager
    def poly(self) -> Generator[None]:
        self.begin_poly()
        try:
            yield
        finally:
            self.end_poly()

    st = showturtle
    ht = hideturtle
    turtlesize = shapesize


def _fill_defaults(values: tuple[float | None, ...], defaults: tuple[float, ...]) -> list[float]:
    pairs = zip(values, defaults, strict=True)
    numbers = [default if value is None else value for value, default in pairs]
    for number in numbers:
        require_number(number)
    return numbers
