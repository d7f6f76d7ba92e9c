"""Rasterises marks. A set of pixels is one integer, with a bit for each pixel, row after row."""

from collections import defaultdict
from collections.abc import Iterator
from itertools import pairwise
from math import ceil, floor, hypot, sqrt
from typing import NamedTuple

from .picture_marks import STROKE_KINDS, Mark, Point

# The y of a row, and the x at which a shape starts and ends in it.
type Span = tuple[int, float, float]

# Empty pixels on each side, so that a dilation never wraps a mark into another row.
PADDING = 4


class Bounds(NamedTuple):
    left: float
    top: float
    right: float
    bottom: float


def measure_bounds(points: list[Point]) -> Bounds:
    x_values, y_values = zip(*(points or [(0, 0)]), strict=True)
    return Bounds(min(x_values), min(y_values), max(x_values), max(y_values))


class Grid:
    """The pixels of `bounds`, extended by `margin` on each side."""

    def __init__(self, bounds: Bounds, margin: float) -> None:
        margin += PADDING
        self._left = floor(bounds.left - margin)
        self._rows = range(floor(bounds.top - margin), ceil(bounds.bottom + margin))
        self._row_byte_count = ceil((bounds.right + margin - self._left) / 8)
        self._width = self._row_byte_count * 8
        self.all_pixels = (1 << self._width * len(self._rows)) - 1

    def rasterize_mark(self, mark: Mark) -> int:
        is_stroke = mark.kind in STROKE_KINDS
        spans = self._scan_stroke(mark) if is_stroke else self._scan_polygon(mark.points)
        bits_by_row: defaultdict[int, int] = defaultdict(int)
        for y, start_x, end_x in spans:
            start = max(0, ceil(start_x) - self._left)
            end = min(self._width, ceil(end_x) - self._left)
            if start < end:
                bits_by_row[y] |= (1 << end) - (1 << start)
        if not bits_by_row:
            return 0
        rows = range(min(bits_by_row), max(bits_by_row) + 1)
        data = b"".join(bits_by_row[y].to_bytes(self._row_byte_count, "little") for y in rows)
        return int.from_bytes(data, "little") << (rows.start - self._rows.start) * self._width

    def find_neighbors(self, pixels: int) -> int:
        """Returns the pixels that touch one of `pixels` by a side or a corner."""
        horizontal = pixels << 1 | pixels >> 1
        triples = pixels | horizontal
        return horizontal | triples << self._width | triples >> self._width

    def dilate_pixels(self, pixels: int, distance: int) -> int:
        for _ in range(distance):
            pixels |= self.find_neighbors(pixels)
        return pixels

    def _clip_rows(self, top: float, bottom: float) -> range:
        return range(max(ceil(top), self._rows.start), min(ceil(bottom), self._rows.stop))

    def _scan_polygon(self, points: list[Point]) -> Iterator[Span]:
        """Fills by the even-odd rule, as the app does."""
        crossings_by_row: defaultdict[int, list[float]] = defaultdict(list)
        for (x1, y1), (x2, y2) in pairwise([*points, points[0]]):
            for y in self._clip_rows(min(y1, y2), max(y1, y2)):
                crossings_by_row[y].append(x1 + (x2 - x1) * (y - y1) / (y2 - y1))
        for y, crossings in crossings_by_row.items():
            crossings.sort()
            for index in range(0, len(crossings), 2):
                yield y, crossings[index], crossings[index + 1]

    def _scan_stroke(self, mark: Mark) -> Iterator[Span]:
        """A stroke is a disc at each point and a rectangle along each segment."""
        radius = mark.width / 2
        for center_x, center_y in set(mark.points):
            for y in self._clip_rows(center_y - radius, center_y + radius):
                half_chord = sqrt(max(0, radius**2 - (y - center_y) ** 2))
                yield y, center_x - half_chord, center_x + half_chord
        for (x1, y1), (x2, y2) in set(pairwise(mark.points)):
            if length := hypot(x2 - x1, y2 - y1):
                dx, dy = (y2 - y1) * radius / length, (x1 - x2) * radius / length
                yield from self._scan_polygon(
                    [(x1 + dx, y1 + dy), (x2 + dx, y2 + dy), (x2 - dx, y2 - dy), (x1 - dx, y1 - dy)]
                )
