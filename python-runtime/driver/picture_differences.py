"""Lists how two pictures visibly differ, as `PictureDifference` items of types/drawing.ts."""

from collections.abc import Iterator
from math import hypot

from .picture_grid import Bounds, Grid, measure_bounds
from .picture_marks import STROKE_KINDS, Mark, Picture, Point
from .picture_raster import AREA_TOLERANCE, Layers, Raster

type Difference = dict[str, object]
# The scale of x and y, and the offset that is then added to each.
type Transform = tuple[float, float, float, float]

# For each colour component, out of 255.
COLOR_TOLERANCE = 3
# Each colour takes memory in a `Raster`, and one wrong colour is enough to fail.
MAX_WRONG_COLOR_COUNT = 4
MIN_WIDTH_RATIO = 0.85
# Limits the grid to this many pixels from the origin. A target must lie within it.
MAX_COORDINATE = 600


def list_differences(target: Picture, actual: Picture) -> list[Difference]:
    palette = {target.background, *(mark.color for mark in target.marks)}
    marks = _reduce_colors(actual.marks, palette)
    differences = _compare_marks(target, marks)
    if differences and marks and (transform_difference := _find_transform(target, marks)):
        differences = [transform_difference]
    if _snap_color(actual.background, palette) != target.background:
        differences.insert(0, _describe_colors("background", target.background, actual.background))
    return differences


def is_within_grid(point: Point) -> bool:
    return abs(point[0]) <= MAX_COORDINATE and abs(point[1]) <= MAX_COORDINATE


def _reduce_colors(marks: list[Mark], palette: set[str]) -> list[Mark]:
    replacements = {mark.color: _snap_color(mark.color, palette) for mark in marks}
    wrong_colors = [color for color in replacements.values() if color not in palette]
    for color in wrong_colors[MAX_WRONG_COLOR_COUNT:]:
        replacements[color] = wrong_colors[0]
    return [mark._replace(color=replacements[mark.color]) for mark in marks]


def _snap_color(color: str, palette: set[str]) -> str:
    def measure_distance(other: str) -> int:
        components = zip(bytes.fromhex(color[1:]), bytes.fromhex(other[1:]), strict=True)
        return max(abs(first - second) for first, second in components)

    nearest = min(sorted(palette), key=measure_distance)
    return nearest if measure_distance(nearest) <= COLOR_TOLERANCE else color


def _describe_colors(kind: str, expected: str, actual: str) -> Difference:
    return {"type": "color", "kind": kind, "expected": expected, "actual": actual}


def _list_points(marks: list[Mark]) -> list[Point]:
    return [point for mark in marks for point in mark.points]


def _create_grid(marks: list[Mark]) -> Grid:
    edges = measure_bounds(_list_points(marks))
    bounds = Bounds(*(max(-MAX_COORDINATE, min(edge, MAX_COORDINATE)) for edge in edges))
    radius = max((mark.width / 2 for mark in marks), default=0)
    return Grid(bounds, margin=min(radius, MAX_COORDINATE))


def _compare_marks(target: Picture, marks: list[Mark]) -> list[Difference]:
    for mark in marks:
        if mark.color != target.background and not all(map(is_within_grid, mark.points)):
            return [{"type": "extra", "kind": mark.kind, "color": mark.color}]

    grid = _create_grid(target.marks + marks)
    expected = Raster(grid, target.background, target.marks)
    actual = Raster(grid, target.background, marks)
    expected_only = actual.exclude_visible(expected.visible_layers)
    actual_only = expected.exclude_visible(actual.visible_layers)
    too_thin = actual.exclude_visible(expected.visible_layers, MIN_WIDTH_RATIO)
    too_thick = expected.exclude_visible(actual.visible_layers, MIN_WIDTH_RATIO)
    if not too_thin and not too_thick:
        return []

    if width_difference := _compare_widths(grid, target, marks, too_thin, too_thick):
        return [width_difference]
    missing, extra = actual.exclude_painted(expected_only), expected.exclude_painted(actual_only)
    return _describe_layers(missing, extra) or [{"type": "order"}]


def _compare_widths(
    grid: Grid, target: Picture, marks: list[Mark], too_thin: Layers, too_thick: Layers
) -> Difference | None:
    """Finds a style of stroke whose centre lines are right, and whose width is not."""
    for difference_type, layers in (("thin", too_thin), ("thick", too_thick)):
        for kind, color, _ in layers:
            expected_strokes, actual_strokes = (
                [mark for mark in source if (mark.kind, mark.color) == (kind, color)]
                for source in (target.marks, marks)
            )
            if kind in STROKE_KINDS and _have_same_paths(grid, expected_strokes, actual_strokes):
                return {"type": difference_type, "kind": kind, "color": color}
    return None


def _have_same_paths(grid: Grid, first: list[Mark], second: list[Mark]) -> bool:
    """True when the strokes differ as they are, but match once all have one width."""
    narrow_first, narrow_second = (
        [mark._replace(width=2) for mark in strokes] for strokes in (first, second)
    )
    return _is_match(grid, narrow_first, narrow_second) and not _is_match(grid, first, second)


def _is_match(grid: Grid, first_marks: list[Mark], second_marks: list[Mark]) -> bool:
    first, second = Raster(grid, "none", first_marks), Raster(grid, "none", second_marks)
    return not (
        first.exclude_visible(second.visible_layers, MIN_WIDTH_RATIO)
        or second.exclude_visible(first.visible_layers, MIN_WIDTH_RATIO)
    )


def _describe_layers(missing: Layers, extra: Layers) -> list[Difference]:
    """A missing layer that an extra one mostly covers has the wrong colour."""
    differences: list[Difference] = []
    unexplained = dict(extra)
    for style, pixels in missing.items():
        for other_style, other_pixels in extra.items():
            min_count = min(pixels.bit_count(), other_pixels.bit_count()) / 2
            if other_style.kind == style.kind and (pixels & other_pixels).bit_count() > min_count:
                differences.append(_describe_colors(style.kind, style.color, other_style.color))
                unexplained.pop(other_style, None)
                break
        else:
            differences.append({"type": "missing", "kind": style.kind, "color": style.color})
    for kind, color, _ in unexplained:
        differences.append({"type": "extra", "kind": kind, "color": color})
    return differences


def _find_transform(target: Picture, marks: list[Mark]) -> Difference | None:
    """Finds a reflection, translation or scaling that turns `marks` into the target."""
    expected = measure_bounds(_list_points(target.marks))
    actual = measure_bounds(_list_points(marks))
    corners = [(actual.left, actual.top), (actual.right, actual.bottom)]
    for difference, transform in _list_transforms(expected, actual):
        edges = zip(measure_bounds(_transform_points(corners, transform)), expected, strict=True)
        if any(abs(edge - expected_edge) > AREA_TOLERANCE for edge, expected_edge in edges):
            continue
        transformed_marks = [
            mark._replace(points=_transform_points(mark.points, transform)) for mark in marks
        ]
        if transformed_marks != marks and not _compare_marks(target, transformed_marks):
            return difference
    return None


def _list_transforms(expected: Bounds, actual: Bounds) -> Iterator[tuple[Difference, Transform]]:
    # A single point or a straight line that is reflected looks moved.
    if actual.top < actual.bottom:
        yield {"type": "reflection", "isVertical": True}, (1, -1, 0, 0)
    if actual.left < actual.right:
        yield {"type": "reflection", "isVertical": False}, (-1, 1, 0, 0)
    x, y = actual.left - expected.left, actual.top - expected.top
    yield {"type": "translation", "x": round(x), "y": round(y)}, (1, 1, -x, -y)
    expected_size, actual_size = (
        hypot(right - left, bottom - top) for left, top, right, bottom in (expected, actual)
    )
    if expected_size > 0 and actual_size > 0:
        scale = expected_size / actual_size
        x, y = expected.left - actual.left * scale, expected.top - actual.top * scale
        yield {"type": "scale", "isLarger": scale < 1}, (scale, scale, x, y)


def _transform_points(points: list[Point], transform: Transform) -> list[Point]:
    scale_x, scale_y, offset_x, offset_y = transform
    return [(x * scale_x + offset_x, y * scale_y + offset_y) for x, y in points]
