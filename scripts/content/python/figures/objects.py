from collections import deque
from enum import Enum
from types import FunctionType, ModuleType
from typing import Any

from .program import Json, Program, apply_highlight, format_value

COLLECTION_TYPES = (list, tuple, deque, dict, set, frozenset)


def has_attributes(value: Any) -> bool:
    excluded_types = (FunctionType, ModuleType, Enum, *COLLECTION_TYPES)
    return hasattr(value, "__dict__") and not isinstance(value, excluded_types)


def list_members(value: Any) -> list[tuple[str, Any]]:
    if isinstance(value, dict):
        return [(format_value(key), item) for key, item in value.items()]
    if isinstance(value, set | frozenset):
        return [("", item) for item in sorted(value, key=repr)]
    if isinstance(value, COLLECTION_TYPES):
        return [(str(index), item) for index, item in enumerate(value)]
    if has_attributes(value):
        return [
            (name, item)
            for name, item in vars(value).items()
            if not name.startswith("__") and not hasattr(item, "__get__")
        ]
    return []


def create_figure(spec: Json) -> Json:
    program = Program(spec)
    program.run()
    named_values = [(label, program.evaluate(expression)) for label, expression in spec["names"]]
    named_ids = {id(value) for _, value in named_values}
    objects: list[Json] = []
    indexes_by_id: dict[int, int] = {}

    def needs_own_box(value: Any) -> bool:
        if isinstance(value, tuple | frozenset | type | FunctionType):
            return id(value) in named_ids
        return isinstance(value, COLLECTION_TYPES) or has_attributes(value)

    def add_object(value: Any) -> int:
        if id(value) in indexes_by_id:
            return indexes_by_id[id(value)]
        indexes_by_id[id(value)] = len(objects)
        type_name = f"class {value.__name__}" if isinstance(value, type) else type(value).__name__
        description: Json = {"typeName": type_name, "names": []}
        objects.append(description)
        members = list_members(value)
        description["entries"] = [
            {"key": key, "text": "", "targetIndex": add_object(member)}
            if needs_own_box(member)
            else {"key": key, "text": format_value(member)}
            for key, member in members
        ]
        if not has_attributes(value) and not any(needs_own_box(member) for _, member in members):
            description["text"] = format_value(value)
        return indexes_by_id[id(value)]

    candidates: list[tuple[str, Json]] = []
    for label, value in named_values:
        description = objects[add_object(value)]
        name = {"text": label}
        description["names"].append(name)
        candidates.append((label, name))
        for entry in description["entries"]:
            accessor = f".{entry['key']}" if has_attributes(value) else f"[{entry['key']}]"
            candidates.append((label + accessor, entry))
    apply_highlight(spec["highlight"], candidates)
    return {"objects": objects}
