"""Two-dimensional vectors."""

from math import cos, hypot, radians, sin
from typing import Any, Self

type Point = tuple[float, float]


def rotate_point(x: float, y: float, degrees: float) -> Point:
    angle = radians(degrees)
    cosine, sine = cos(angle), sin(angle)
    return x * cosine - y * sine, y * cosine + x * sine


class Vec2D(tuple[float, float]):
    """A tuple of x and y with vector arithmetic. `a * b` is the inner product."""

    def __new__(cls, x: float, y: float) -> Self:
        return super().__new__(cls, (x, y))

    def __getnewargs__(self) -> Any:
        return tuple(self)

    def __add__(self, other: Any) -> Any:
        return Vec2D(self[0] + other[0], self[1] + other[1])

    def __sub__(self, other: Point) -> Vec2D:
        return Vec2D(self[0] - other[0], self[1] - other[1])

    def __mul__(self, other: Any) -> Any:
        if isinstance(other, Vec2D):
            return self[0] * other[0] + self[1] * other[1]
        return Vec2D(self[0] * other, self[1] * other)

    __rmul__ = __mul__

    def __neg__(self) -> Vec2D:
        return Vec2D(-self[0], -self[1])

    def __abs__(self) -> float:
        return hypot(*self)

    def __repr__(self) -> str:
        return f"({self[0]:.2f},{self[1]:.2f})"

    def rotate(self, angle: float) -> Vec2D:
        """Returns the vector turned anticlockwise by `angle` degrees."""
        return Vec2D(*rotate_point(self[0], self[1], angle))
