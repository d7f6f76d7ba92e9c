"""One turtle's state, and the primitive operations that send its drawing commands."""

from collections import deque
from itertools import count
from math import atan2, degrees
from numbers import Real
from typing import Any

from .canvas import canvas, round_pixels
from .colors import convert_to_hex
from .commands import get_command_count, send_command
from .pen_state import PenState
from .sprite import Sprite
from .vector import Point, Vec2D, rotate_point

# The command index at `begin_fill()`, and the pixels visited since.
type Fill = tuple[int, list[Point]]
# The command index, shape count, position, direction, pen, fill and number of fill points.
type UndoEntry = tuple[int, int, Point, Point, PenState, Fill | None, int]

# `Real` alone would serve, but is far slower to check.
NUMBER_TYPES = (int, float, Real)

_turtle_ids = count()


def require_number(value: object) -> None:
    if not isinstance(value, NUMBER_TYPES):
        raise TypeError(f"the turtle needs a number, not '{type(value).__name__}'")


class TurtleCore:
    """Separate from the public class, whose subclasses may define attributes of any name."""

    def __init__(self, shape_name: str, pen: PenState, undo_size: int | None) -> None:
        canvas.add_shape()
        self.id = next(_turtle_ids)
        self.shape_name = shape_name
        self.pen = PenState(shown=False)
        self.sprite = Sprite(self.id)
        self.position: Point = (0.0, 0.0)
        self.direction = _get_start_direction()
        self.full_circle = 360.0
        self.fill: Fill | None = None
        self.polygon: list[Vec2D] | None = None
        self.is_recording_polygon = False
        self.stamp_ids: list[int] = []
        self.shape_count = 0
        self.clear_index = get_command_count()
        self.undo_entries: deque[UndoEntry] = deque(maxlen=max(0, undo_size or 0))
        self.jump_to(self.position)
        self.set_pen(pen)

    def summarize_state(self) -> dict[str, object]:
        """Returns what Step through shows for the turtle."""
        return {
            "position": tuple(round(value, 2) + 0.0 for value in self.position),
            "heading": round(self.measure_angle(*self.direction), 2),
            "pencolor": self.pen.pencolor,
            "isdown": self.pen.pendown,
        }

    def measure_angle(self, x: float, y: float) -> float:
        """Returns the heading of the vector (`x`, `y`) in the current mode and angle unit."""
        angle = round(degrees(atan2(y, x)), 10) % 360.0 / (360 / self.full_circle)
        heading = self.full_circle / 4 - angle if canvas.mode == "logo" else angle
        return heading % self.full_circle

    def advance(self, distance: float) -> None:
        x, y = self.position
        direction_x, direction_y = self.direction
        self.move_to(x + direction_x * distance, y + direction_y * distance)

    def move_to(self, x: float, y: float) -> None:
        pixel_x, pixel_y = pixel = canvas.convert_to_pixels(x, y)
        pen = self.pen
        command_type = "line" if pen.pendown else "move"
        if pen.pendown:
            self.select_stroke("line", pen.pencolor, pen.pensize)
        send_command({"type": command_type, "id": self.id, "x": pixel_x, "y": pixel_y})
        self.position = (x, y)
        if self.fill:
            self.fill[1].append(pixel)
        if self.is_recording_polygon and self.polygon:
            self.polygon.append(Vec2D(x, y))

    def jump_to(self, position: Point) -> None:
        x, y = canvas.convert_to_pixels(*position)
        send_command({"type": "jump", "id": self.id, "x": x, "y": y})
        self.position = position

    def rotate(self, angle: float) -> None:
        """Turns anticlockwise by `angle`, in the current angle unit."""
        angle *= 360 / self.full_circle
        x, y = self.direction
        self.direction = rotate_point(x, y, angle)
        if self.pen.shown:
            self._send_turn(angle)

    def set_pen(self, pen: PenState) -> None:
        previous_pen, self.pen = self.pen, pen
        if pen.speed != previous_pen.speed:
            send_command({"type": "speed", "id": self.id, "speed": pen.speed})
        if pen.shown != previous_pen.shown:
            self.send_figure()
        elif pen.shown:
            self.sprite.update(canvas.shapes[self.shape_name], pen)

    def change_pen(self, **changes: Any) -> None:
        pen = self.pen._replace(**changes)
        self.record_undo_entry()
        self.set_pen(pen)

    def send_figure(self) -> None:
        """Brings the app up to date: a hidden turtle sends no headings, shapes or colours."""
        self._send_turn(0)
        self.sprite.update(canvas.shapes[self.shape_name], self.pen)

    def select_stroke(self, kind: str, color: str, width: float) -> None:
        """Starts a stroke, unless the latest one has the same turtle and arguments."""
        stroke_key = (self.id, kind, color, width)
        if stroke_key != canvas.stroke_key:
            self.add_shape("stroke", color=convert_to_hex(color), width=round_pixels(max(1, width)))
            canvas.stroke_key = stroke_key

    def add_shape(self, command_type: str, **fields: object) -> None:
        canvas.add_shape()
        self.shape_count += 1
        send_command({"type": command_type, "id": self.id, **fields})

    def erase(self, start_index: int, end_index: int, shape_count: int) -> None:
        """Removes what this turtle drew with the commands in the range, `shape_count` shapes."""
        send_command(
            {"type": "erase", "id": self.id, "startIndex": start_index, "endIndex": end_index}
        )
        self.shape_count -= shape_count
        canvas.shape_count -= shape_count
        canvas.stroke_key = None

    def begin_fill(self) -> None:
        self.fill = (get_command_count(), [canvas.convert_to_pixels(*self.position)])
        # The fill goes above the earlier lines and below its own outline.
        canvas.stroke_key = None

    def has_fill_area(self) -> bool:
        return self.fill is not None and len(self.fill[1]) > 2

    def end_fill(self) -> None:
        if self.fill and self.has_fill_area():
            start_index, points = self.fill
            color = convert_to_hex(self.pen.fillcolor)
            self.add_shape("fill", startIndex=start_index, color=color, points=points.copy())
        self.fill = None

    def clear(self) -> None:
        self.erase(self.clear_index, get_command_count(), self.shape_count)
        self.clear_index = get_command_count()
        self.fill = None
        self.stamp_ids.clear()
        self.undo_entries.clear()

    def reset(self) -> None:
        self.clear()
        self.restore((0.0, 0.0), _get_start_direction(), PenState(resizemode=self.pen.resizemode))

    def restore(self, position: Point, direction: Point, pen: PenState) -> None:
        self.jump_to(position)
        self.direction = direction
        self._send_turn(0)
        self.set_pen(pen)

    def record_undo_entry(self) -> None:
        fill = self.fill
        self.undo_entries.append(
            (
                get_command_count(),
                self.shape_count,
                self.position,
                self.direction,
                self.pen,
                fill,
                len(fill[1]) if fill else 0,
            )
        )

    def undo(self) -> None:
        index, shape_count, position, direction, pen, fill, point_count = self.undo_entries.pop()
        self.erase(index, get_command_count(), max(0, self.shape_count - shape_count))
        self.stamp_ids = [stamp_id for stamp_id in self.stamp_ids if stamp_id < index]
        self.fill = fill and (fill[0], fill[1][:point_count])
        self.restore(position, direction, pen)

    def _send_turn(self, angle: float) -> None:
        x, y = self.direction
        scale_x, scale_y = canvas.scale
        heading = round(degrees(atan2(y * scale_y, x * scale_x)))
        send_command({"type": "turn", "id": self.id, "heading": heading, "angle": round(angle)})


def _get_start_direction() -> Point:
    return (0.0, 1.0) if canvas.mode == "logo" else (1.0, 0.0)
