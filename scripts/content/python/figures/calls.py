"""Records a program's calls of its own functions."""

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


def format_call(frame: FrameType) -> str:
    code = frame.f_code
    if code.co_name == "<module>":
        return "main program"
    names = code.co_varnames[: code.co_argcount]
    arguments = [format_value(frame.f_locals[name]) for name in names if name != "self"]
    return f"{code.co_qualname.rpartition('<locals>.')[2]}({', '.join(arguments)})"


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
