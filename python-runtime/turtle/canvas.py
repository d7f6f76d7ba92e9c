"""The state that all turtles share: the coordinate system, the modes and the shape count."""

from math import copysign

from .errors import DrawingLimitError
from .shapes import create_standard_shapes
from .vector import Point

MAX_SHAPE_COUNT = 20_000
# Native path parsers reject numbers beyond the range of a 32-bit float.
# Floats, because comparing a float with an int is slower.
MIN_PIXELS, MAX_PIXELS = -1e6, 1e6


def round_pixels(value: float) -> float:
    """Rounds to two decimals, several times faster than `round(value, 2)`."""
    if MIN_PIXELS < value < MAX_PIXELS:
        return round(value * 100) / 100
    return copysign(MAX_PIXELS, value)


class Canvas:
    def __init__(self) -> None:
        self.mode = "standard"
        self.color_mode: float = 1.0
        self.shapes = create_standard_shapes()
        # The world point at pixel (0, 0), and the pixels per world unit on each axis.
        self.center: Point = (0, 0)
        self.scale: Point = (1.0, 1.0)
        # Identifies the latest stroke while lines or dots of its style can still extend it.
        self.stroke_key: tuple[object, ...] | None = None
        # Turtles, strokes, fills, stamps and texts: each is one native view in the app.
        self.shape_count = 0

    def convert_to_pixels(self, x: float, y: float) -> Point:
        """The y axis of pixels points down."""
        center_x, center_y = self.center
        scale_x, scale_y = self.scale
        return round_pixels((x - center_x) * scale_x), round_pixels((center_y - y) * scale_y)

    def add_shape(self) -> None:
        if self.shape_count >= MAX_SHAPE_COUNT:
            raise DrawingLimitError(f"a drawing can have up to {MAX_SHAPE_COUNT:,} separate shapes")
        self.shape_count += 1
        self.stroke_key = None


canvas = Canvas()
