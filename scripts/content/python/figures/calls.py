"""Records a program's calls of its own functions."""

import inspect
from dataclasses import dataclass, field
from types import FrameType
from typing import Any

from .program import format_value


@dataclass
class Call:
    frame: FrameType
    title: str
    return_value: str | None = None
    children: list[Call] = field(default_factory=list)


def format_arguments(frame: FrameType) -> list[str]:
    names, args_name, kwargs_name, values = inspect.getargvalues(frame)
    positional_count = frame.f_code.co_argcount
    positional = [values[name] for name in names[:positional_count] if name != "self"]
    keywords = {name: values[name] for name in names[positional_count:]}
    if args_name:
        positional.extend(values[args_name])
    if kwargs_name:
        keywords.update(values[kwargs_name])
    return [
        *map(format_value, positional),
        *(f"{name}={format_value(value)}" for name, value in keywords.items()),
    ]


def format_call(frame: FrameType) -> str:
    code = frame.f_code
    if code.co_name == "<module>":
        return "main program"
    return f"{code.co_qualname.rpartition('<locals>.')[2]}({', '.join(format_arguments(frame))})"


class CallRecorder:
    def __init__(self) -> None:
        self.calls: list[Call] = []
        self.stack: list[Call] = []

    def record_event(self, frame: FrameType, event: str, argument: Any) -> None:
        if event == "call":
            call = Call(frame, format_call(frame))
            if self.stack:
                self.stack[-1].children.append(call)
            self.calls.append(call)
            self.stack.append(call)
        elif event == "return":
            self.stack.pop().return_value = None if argument is None else format_value(argument)
