"""The set-up and test code of a drawing exercise; see domain/drawing/picture-test.ts."""

import json
import sys

from .channel import send_message
from .drawing import add_command_listener
from .picture_differences import MAX_COORDINATE, is_within_grid, list_differences
from .picture_marks import Command, Mark, Picture, create_picture

_commands: list[Command] = []


def start_recording() -> None:
    add_command_listener(_commands.append)


def clear_trial_drawing() -> None:
    """Erases what the program drew and returns its turtles to the start. Their pens are kept."""
    if turtle_module := sys.modules.get("turtle"):
        for turtle in turtle_module.turtles():
            turtle.clear()
            turtle.teleport(0, 0)
            turtle.setheading(0)


def print_picture() -> None:
    """Prints what the program drew, as a `StoredPicture` of types/drawing.ts."""
    background, marks = create_picture(_commands)
    if not marks:
        raise ValueError("The program drew nothing")
    for mark in marks:
        if mark.kind == "text":
            raise ValueError("A stored picture cannot contain the text of write()")
        if not all(map(is_within_grid, mark.points)):
            raise ValueError(f"A {mark.kind} has a coordinate beyond {MAX_COORDINATE}")
    _print_result({"background": background, "marks": [mark._asdict() for mark in marks]})


def print_differences(target_json: str) -> None:
    """Prints how the program's picture differs from `target_json`, a `StoredPicture`."""
    stored = json.loads(target_json)
    marks = [
        Mark(mark["kind"], mark["color"], mark["width"], [(x, y) for x, y in mark["points"]])
        for mark in stored["marks"]
    ]
    target = Picture(stored["background"], marks)
    _print_result({"differences": list_differences(target, create_picture(_commands))})


def _print_result(result: object) -> None:
    # Restarts the graded output, so that a print() in a drawing function cannot fail the case.
    send_message("testStarted")
    print(json.dumps(result), file=sys.__stdout__)
