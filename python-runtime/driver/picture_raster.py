"""The pixels that a picture shows in each style, which do not depend on how it was drawn."""

from collections import defaultdict
from typing import NamedTuple

from .picture_grid import Grid
from .picture_marks import STROKE_KINDS, Mark

# In pixels. The chords of `circle()` are up to 0.7 from the true circle, and the last two pixels
# of a polygon's sharp corner are too narrow to be sampled.
STROKE_TOLERANCE = 1
AREA_TOLERANCE = 2


class Style(NamedTuple):
    kind: str
    color: str
    width: float


type Layers = dict[Style, int]


class Raster:
    def __init__(self, grid: Grid, background: str, marks: list[Mark]) -> None:
        self._grid = grid
        # Only another colour hides a pixel, so layers of one colour can overlap.
        self.visible_layers: Layers = defaultdict(int)
        # Includes the pixels that later marks hide.
        self._painted_layers: Layers = defaultdict(int)
        uncovered = grid.all_pixels
        visible_by_color: defaultdict[str, int] = defaultdict(int)
        for mark in reversed(marks):
            style = Style(mark.kind, mark.color, mark.width)
            pixels = grid.rasterize_mark(mark)
            newly_covered = pixels & uncovered
            uncovered ^= newly_covered
            visible_by_color[mark.color] |= newly_covered
            self.visible_layers[style] |= pixels & visible_by_color[mark.color]
            self._painted_layers[style] |= pixels
        self.visible_layers[Style("background", background, 0)] = uncovered

    def exclude_visible(self, layers: Layers, min_width_ratio: float = 0) -> Layers:
        """Returns the parts of `layers` near which this picture does not show their colour.

        A stroke counts only if its width is at least `min_width_ratio` of the layer's.
        """
        return self._exclude_layers(layers, self.visible_layers, min_width_ratio)

    def exclude_painted(self, layers: Layers) -> Layers:
        """Returns the marks in `layers` near which this picture never painted their colour."""
        marks = {style: pixels for style, pixels in layers.items() if style.kind != "background"}
        return self._exclude_layers(marks, self._painted_layers, min_width_ratio=0)

    def _exclude_layers(self, layers: Layers, excluded: Layers, min_width_ratio: float) -> Layers:
        remainders: Layers = {}
        for style, pixels in layers.items():
            for other_style, other_pixels in excluded.items():
                if other_style.color != style.color:
                    continue
                if other_style.kind not in STROKE_KINDS:
                    pixels &= ~self._grid.dilate_pixels(other_pixels, AREA_TOLERANCE)
                elif other_style.width >= style.width * min_width_ratio:
                    pixels &= ~self._grid.dilate_pixels(other_pixels, STROKE_TOLERANCE)
            # An isolated pixel is a sampling artefact where several edges meet.
            if remainder := pixels & self._grid.find_neighbors(pixels):
                remainders[style] = remainder
        return remainders
