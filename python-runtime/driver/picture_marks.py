"""Reduces drawing commands (types/drawing.ts) to the marks that they leave on the canvas."""

from math import cos, radians, sin
from typing import Any, NamedTuple

type Command = dict[str, Any]
type Point = tuple[float, float]

STROKE_KINDS = ("line", "dot")
LEFT_FRACTIONS_BY_ALIGNMENT = {"left": 0, "center": 0.5, "right": 1}


class Mark(NamedTuple):
    """A polyline or a dot of `width`, or else a polygon, whose `width` is 0."""

    kind: str
    color: str
    width: float
    points: list[Point]


class Picture(NamedTuple):
    background: str
    # From bottom to top.
    marks: list[Mark]


class _Entry(NamedTuple):
    # Marks are stacked in the order of this command index.
    order_index: float
    command_index: int
    turtle_id: int
    mark: Mark


def create_picture(commands: list[Command]) -> Picture:
    """The turtles themselves are no part of the picture."""
    background = "#ffffff"
    entries: list[_Entry] = []
    # Each turtle's latest value of every command field.
    states: dict[int, Command] = {}
    stroke: Command = {}
    for index, command in enumerate(commands):
        if command["type"] == "background":
            background = command["color"]
        elif command["type"] == "stroke":
            stroke = command
        elif command["type"] == "erase":
            entries = [entry for entry in entries if not _is_erased(entry, command)]
        elif "id" in command:
            state = states.setdefault(command["id"], {"fill": "#000000", "outline": "#000000"})
            order_index = command["startIndex"] - 0.5 if command["type"] == "fill" else index
            for mark in _create_marks(command, state, stroke):
                entries.append(_Entry(order_index, index, command["id"], mark))
            state.update(command)
    entries.sort(key=lambda entry: entry.order_index)
    marks = [entry.mark for entry in entries if entry.mark.color != "none" and entry.mark.points]
    return Picture(background, _join_lines(marks))


def _is_erased(entry: _Entry, erasure: Command) -> bool:
    is_in_range = erasure["startIndex"] <= entry.command_index < erasure["endIndex"]
    return is_in_range and entry.turtle_id == erasure["id"]


def _create_marks(command: Command, state: Command, stroke: Command) -> list[Mark]:
    match command["type"]:
        case "line":
            points = [(state["x"], state["y"]), (command["x"], command["y"])]
            return [Mark("line", stroke["color"], stroke["width"], points)]
        case "dot":
            return [Mark("dot", stroke["color"], stroke["width"], [(state["x"], state["y"])])]
        case "fill":
            return [Mark("fill", command["color"], 0, command["points"])]
        case "stamp":
            return _create_stamp_marks(state)
        case "text":
            return [_create_text_box(command, state["x"], state["y"])]
        case _:
            return []


def _create_stamp_marks(state: Command) -> list[Mark]:
    cosine, sine = cos(radians(state["heading"])), sin(radians(state["heading"]))
    marks: list[Mark] = []
    for polygon in state["polygons"]:
        points = [
            (state["x"] + ahead * cosine + right * sine, state["y"] - ahead * sine + right * cosine)
            for ahead, right in polygon["points"]
        ]
        outline_color = polygon["outline"] or state["outline"]
        marks.append(Mark("fill", polygon["fill"] or state["fill"], 0, points))
        marks.append(Mark("line", outline_color, state["outlineWidth"], points + points[:1]))
    return marks


def _create_text_box(command: Command, x: float, bottom: float) -> Mark:
    left = x - command["width"] * LEFT_FRACTIONS_BY_ALIGNMENT[command["align"]]
    right, top = left + command["width"], bottom - command["font"]["size"]
    corners = [(left, top), (right, top), (right, bottom), (left, bottom)]
    return Mark("text", command["color"], 0, corners)


def _join_lines(marks: list[Mark]) -> list[Mark]:
    joined_marks: list[Mark] = []
    for mark in marks:
        if joined_marks and _is_continuation(joined_marks[-1], mark):
            joined_marks[-1].points.extend(mark.points[1:])
        else:
            joined_marks.append(mark)
    return joined_marks


def _is_continuation(previous: Mark, mark: Mark) -> bool:
    return (
        previous.kind == mark.kind == "line"
        and (previous.color, previous.width) == (mark.color, mark.width)
        and previous.points[-1] == mark.points[0]
    )
