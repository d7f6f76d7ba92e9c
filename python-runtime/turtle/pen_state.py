"""The settings that `pen()` reads and writes."""

from math import cos, sin
from typing import NamedTuple

type Matrix = tuple[float, float, float, float]


class PenState(NamedTuple):
    """The field names are the keys of `pen()`. `tilt` is clockwise, in radians."""

    shown: bool = True
    pendown: bool = True
    pencolor: str = "black"
    fillcolor: str = "black"
    pensize: float = 1
    speed: int = 3
    resizemode: str = "noresize"
    stretchfactor: tuple[float, float] = (1.0, 1.0)
    shearfactor: float = 0.0
    outline: float = 1
    tilt: float = 0.0

    def calculate_user_matrix(self) -> Matrix:
        """Stretches, then shears, then tilts."""
        width, length = self.stretchfactor
        sine, cosine = sin(self.tilt), cos(self.tilt)
        return (
            width * cosine,
            length * (self.shearfactor * cosine + sine),
            -width * sine,
            length * (cosine - self.shearfactor * sine),
        )

    def calculate_shape_style(self) -> tuple[Matrix, float]:
        """Returns the matrix and the outline width that `resizemode` selects."""
        if self.resizemode == "user":
            return self.calculate_user_matrix(), self.outline
        if self.resizemode == "auto":
            factor = max(1, self.pensize / 5)
            return (factor, 0, 0, factor), self.pensize
        return (1, 0, 0, 1), 1
