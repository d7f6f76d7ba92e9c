"""Describes a turtle's own figure to the app."""

from .canvas import canvas, round_pixels
from .colors import convert_to_hex, parse_color
from .commands import send_command
from .pen_state import Matrix, PenState
from .shapes import Polygon, Shape


def transform_polygon(polygon: Polygon, matrix: Matrix) -> Polygon:
    t11, t12, t21, t22 = matrix
    return tuple((t11 * x + t12 * y, t21 * x + t22 * y) for x, y in polygon)


class Sprite:
    """Sends the shape and the colours, each only when it differs from what the app has."""

    def __init__(self, turtle_id: int) -> None:
        self._turtle_id = turtle_id
        self._sent_shape: tuple[object, ...] | None = None
        self._sent_colors = ("black", "black")

    def update(self, shape: Shape, pen: PenState) -> None:
        matrix, outline_width = pen.calculate_shape_style()
        shape_key = (shape, matrix, outline_width, pen.shown)
        if shape_key != self._sent_shape:
            self._sent_shape = shape_key
            send_command(
                {
                    "type": "shape",
                    "id": self._turtle_id,
                    "polygons": [_describe_polygon(matrix, *part) for part in shape.components],
                    "outlineWidth": round_pixels(abs(outline_width)),
                    "isVisible": bool(pen.shown),
                }
            )
        if (pen.pencolor, pen.fillcolor) != self._sent_colors:
            self._sent_colors = (pen.pencolor, pen.fillcolor)
            outline, fill = map(convert_to_hex, self._sent_colors)
            send_command(
                {"type": "colors", "id": self._turtle_id, "outline": outline, "fill": fill}
            )


def _describe_polygon(matrix: Matrix, polygon: Polygon, fill: object, outline: object) -> object:
    points = transform_polygon(polygon, matrix)
    return {
        # Swapping the axes gives the pixels of a turtle that faces east.
        "points": [(round_pixels(y), round_pixels(x)) for x, y in points],
        "fill": _convert_component_color(fill),
        "outline": _convert_component_color(outline),
    }


def _convert_component_color(color: object) -> str | None:
    return None if color is None else convert_to_hex(parse_color(color, canvas.color_mode))
