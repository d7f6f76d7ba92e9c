"""Turtle shapes, whose polygons point along the positive y axis."""

from collections.abc import Iterable
from typing import Any

from .errors import TurtleGraphicsError
from .notes import IMAGES_NOTE, print_note_once
from .vector import Point, rotate_point

type Polygon = tuple[Point, ...]

CLASSIC_POLYGON = ((0, 0), (-5, -9), (0, -7), (5, -9))
TURTLE_RIGHT_SIDE = (
    *((4, -5), (6, -8), (8, -6), (5, -3), (7, 1), (6, 5)),
    *((9, 8), (7, 9), (4, 7), (1, 10), (2, 14)),
)


class Shape:
    """A "polygon", or a "compound" of polygons that have their own colours."""

    def __init__(self, type_: str, data: Any = None) -> None:
        self._type = type_
        # Each polygon with its fill and outline colours. None stands for the turtle's colour.
        self.components: list[tuple[Polygon, Any, Any]] = []
        if type_ == "polygon":
            self.components.append((_copy_polygon(data), None, None))
        elif type_ == "image":
            print_note_once(IMAGES_NOTE)
            self.components.append((CLASSIC_POLYGON, None, None))
        elif type_ != "compound":
            raise TurtleGraphicsError(f"There is no shape type {type_}")

    def addcomponent(self, poly: Iterable[Point], fill: Any, outline: Any = None) -> None:
        if self._type != "compound":
            raise TurtleGraphicsError(f"Cannot add component to {self._type} Shape")
        self.components.append((_copy_polygon(poly), fill, fill if outline is None else outline))


def create_standard_shapes() -> dict[str, Shape]:
    circle_points = (rotate_point(10, 0, degrees) for degrees in range(0, 360, 18))
    turtle_left_side = ((-x, y) for x, y in reversed(TURTLE_RIGHT_SIDE))
    polygons = {
        "arrow": ((-10, 0), (10, 0), (0, 10)),
        "circle": ((round(x, 2), round(y, 2)) for x, y in circle_points),
        "classic": CLASSIC_POLYGON,
        "square": ((10, -10), (10, 10), (-10, 10), (-10, -10)),
        "triangle": ((10, -5.77), (0, 11.55), (-10, -5.77)),
        "turtle": ((0, 16), *turtle_left_side, (0, -7), *TURTLE_RIGHT_SIDE),
    }
    shapes = {name: Shape("polygon", polygon) for name, polygon in polygons.items()}
    return {**shapes, "blank": Shape("compound")}


def _copy_polygon(points: Iterable[Point]) -> Polygon:
    return tuple((x, y) for x, y in points)
