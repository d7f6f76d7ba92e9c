"""Describes a value as an `ErrorVariable` (types/python.ts), without running learner code."""

from itertools import islice
from types import ModuleType
from typing import Any

from .value_text import CONTAINER_TYPES, MAX_ITEMS, format_value, get_attributes

SIZED_TYPES: tuple[Any, ...] = (str, *CONTAINER_TYPES)
SEQUENCE_TYPES: tuple[Any, ...] = (list, tuple)


def describe_named_value(name: str, value: object) -> dict[str, object]:
    value_type = type(value)
    description: dict[str, object] = {
        "name": name,
        "typeName": value_type.__name__,
        "valueText": format_value(value),
    }
    base_type = next((base for base in SIZED_TYPES if issubclass(value_type, base)), None)
    if base_type:
        description["length"] = base_type.__len__(value)
        if hasattr(base_type, "keys"):
            keys = islice(base_type.keys(value), MAX_ITEMS)
            description["keys"] = [format_value(key) for key in keys]
        elif base_type in SEQUENCE_TYPES and description["length"]:
            first_item: object = base_type.__getitem__(value, 0)
            description["firstItemTypeName"] = type(first_item).__name__
    elif not issubclass(value_type, (type, ModuleType)) and (attributes := get_attributes(value)):
        description["attributes"] = [
            {"name": attribute, "typeName": type(item).__name__}
            for attribute, item in islice(attributes.items(), MAX_ITEMS)
            if type(attribute) is str
        ]
    return description
