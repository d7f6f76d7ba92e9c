from types import FrameType, ModuleType
from typing import Any

from .calls import Call, CallRecorder
from .program import Json, Program, format_value


def list_variables(frame: FrameType) -> list[Json]:
    return [
        {"key": name, "text": format_value(value)}
        for name, value in frame.f_locals.items()
        if not (name.startswith("__") or callable(value) or isinstance(value, ModuleType))
    ]


def create_figure(spec: Json) -> Json:
    """Captures the stack as the first of the deepest calls (of `function`, if given) returns."""
    recorder = CallRecorder()
    snapshot: list[tuple[Call, list[Json]]] = []

    def record_event(frame: FrameType, event: str, argument: Any) -> None:
        # A class body has a frame too, which is not a call.
        is_candidate = event == "return" and "__module__" not in frame.f_locals
        is_selected = spec.get("function") in (None, frame.f_code.co_name)
        if is_candidate and is_selected and len(recorder.stack) > len(snapshot):
            snapshot[:] = [
                (call, list_variables(call.frame) if spec["hasVariables"] else [])
                for call in recorder.stack
            ]
        recorder.record_event(frame, event, argument)

    Program(spec).run(record_event)
    if len(snapshot) < 2:
        raise ValueError(f"The code never calls {spec.get('function', 'a function of its own')}")
    frames: list[Json] = []
    for call, entries in snapshot:
        frames.append({"title": call.title, "entries": entries})
        if spec["hasReturnValues"] and call.return_value is not None:
            frames[-1]["returnValue"] = call.return_value
    return {"frames": frames}
