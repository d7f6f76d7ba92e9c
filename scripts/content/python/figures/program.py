"""Runs a diagram's code and formats its values."""

import ast
import contextlib
import io
import re
import sys
from collections.abc import Callable, Iterable
from types import FrameType, FunctionType
from typing import Any

FILE_NAME = "<diagram>"
STRING_LITERAL = re.compile(r""""(?:\\.|[^"\\])*"|'(?:\\.|[^'\\])*'""")
DEFAULT_REPR = re.compile(r"<(?:[\w<>]+\.)*(\w+) object[^,]*? at 0x[0-9a-f]+>")

type Json = dict[str, Any]
type TraceListener = Callable[[FrameType, str, Any], None]


class Program:
    def __init__(self, spec: Json) -> None:
        self.tree = ast.parse(spec["code"], FILE_NAME)
        self.namespace: Json = {"__name__": "__main__"}
        self.stdout = io.StringIO()
        self._expected_error: str = spec.get("expectedError", "")

    def run(self, listener: TraceListener | None = None) -> None:
        """Passes the trace events of the program's own frames to `listener`."""

        def trace_frame(frame: FrameType, event: str, argument: Any) -> Any:
            if listener is None or frame.f_code.co_filename != FILE_NAME:
                return None
            listener(frame, event, argument)
            return trace_frame

        code = compile(self.tree, FILE_NAME, "exec")
        sys.settrace(trace_frame)
        try:
            with contextlib.redirect_stdout(self.stdout):
                exec(code, self.namespace)
        except Exception as error:
            if type(error).__name__ != self._expected_error.partition(":")[0]:
                raise
        finally:
            sys.settrace(None)

    def evaluate(self, expression: str) -> Any:
        with contextlib.redirect_stdout(self.stdout):
            return eval(expression, self.namespace)


def format_value(value: Any, has_quotes: bool = True) -> str:
    """Like `repr`, with the double quotes that lessons use and without memory addresses."""
    if isinstance(value, str) and not has_quotes:
        return repr(value)[1:-1].replace("\\\\", "\\")
    if isinstance(value, type | FunctionType):
        return value.__name__
    text = DEFAULT_REPR.sub(r"<\1>", repr(value))
    return STRING_LITERAL.sub(
        lambda match: match[0] if '"' in match[0] else f'"{match[0][1:-1]}"', text
    )


def apply_highlight(texts: list[str], candidates: Iterable[tuple[str, Json]]) -> None:
    """Sets `isHighlighted` on each candidate whose text is in `texts`."""
    known_texts = []
    for text, item in candidates:
        known_texts.append(text)
        if text in texts:
            item["isHighlighted"] = True
    for text in texts:
        if text not in known_texts:
            raise ValueError(f"highlight {text!r} is not one of {known_texts}")
