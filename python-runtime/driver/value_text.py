"""Formats values without running learner code, consuming iterators or keeping references.

Types are tested with `issubclass(type(value), ...)`, because `isinstance` reads `__class__`, which
a program can override. Containers are read through the methods of their built-in base class.
"""

from collections import OrderedDict, deque
from collections.abc import Iterator
from enum import Enum
from io import TextIOWrapper
from itertools import islice
from types import (
    BuiltinFunctionType,
    FunctionType,
    GeneratorType,
    GetSetDescriptorType,
    MemberDescriptorType,
    MethodType,
    ModuleType,
    NoneType,
)
from typing import Any

from .turtle_values import simplify_turtle_attributes

MAX_TEXT_LENGTH = 80
MAX_ITEMS = 20
MAX_DEPTH = 3
MAX_INTEGER_BITS = 2_000

_EMPTY_DICT: dict[object, object] = {}
DICT_VIEW_TYPES = (type(_EMPTY_DICT.keys()), type(_EMPTY_DICT.values()), type(_EMPTY_DICT.items()))
BRACKETS_BY_CONTAINER_TYPE: dict[Any, str] = {
    list: "[]",
    tuple: "()",
    OrderedDict: "{}",
    dict: "{}",
    set: "{}",
    frozenset: "{}",
    deque: "[]",
    **dict.fromkeys(DICT_VIEW_TYPES, "[]"),
}
CONTAINER_TYPES = tuple(BRACKETS_BY_CONTAINER_TYPE)
# The repr of these types, and of the types of these modules, involves no other object.
SELF_CONTAINED_TYPES = (NoneType, bool, float, complex, range)
SELF_CONTAINED_MODULES = ("datetime", "decimal", "fractions", "pathlib", "re", "uuid")

# A `TraceValue` (types/python.ts): typeName, text, objectId, items, omittedItemCount.
type ValueDescription = tuple[str, str, int | None, tuple[str, ...] | None, int]


def shorten_text(text: str, max_length: int = MAX_TEXT_LENGTH) -> str:
    return text if len(text) <= max_length else text[: max_length - 1] + "…"


def format_value(value: object, depth: int = 0) -> str:
    """Returns a one-line text that resembles `repr(value)`."""
    # Numbers are most of what the tracer formats, so they skip the general dispatch.
    if type(value) is float or (type(value) is int and value.bit_length() < 64):
        return repr(value)
    scalar_text = _format_scalar(value)
    if scalar_text is not None:
        return shorten_text(scalar_text)
    opening, items, item_count, closing = _open_composite(value, depth + 1)
    return _join_items(opening, items if depth < MAX_DEPTH else iter(()), item_count, closing)


def describe_value(value: object) -> ValueDescription:
    value_type = type(value)
    scalar_text = _format_scalar(value)
    if scalar_text is not None:
        is_mutable = issubclass(value_type, (bytearray, GeneratorType, TextIOWrapper))
        object_id = id(value) if is_mutable else None
        return value_type.__name__, shorten_text(scalar_text), object_id, None, 0

    opening, item_iterator, item_count, closing = _open_composite(value, 1)
    items = tuple(islice(item_iterator, MAX_ITEMS))
    text = _join_items(opening, iter(items), item_count, closing)
    object_id = None if issubclass(value_type, (tuple, frozenset)) else id(value)
    return value_type.__name__, text, object_id, items, item_count - len(items)


def _format_scalar(value: Any) -> str | None:
    """Returns None for a value that is shown by its items or attributes."""
    value_type = _get_type(value)
    if value_type is int:
        return _format_integer(value)
    if value_type is str or value_type is bytes or value_type is bytearray:
        return repr(value[:MAX_TEXT_LENGTH])
    if issubclass(value_type, CONTAINER_TYPES):
        return None
    if value_type in SELF_CONTAINED_TYPES or value_type.__module__ in SELF_CONTAINED_MODULES:
        return repr(value)
    if value_type is FunctionType or value_type is GeneratorType or value_type is ModuleType:
        return f"<{value_type.__name__} {value.__name__}>"
    if value_type is BuiltinFunctionType:
        return f"<built-in function {value.__name__}>"
    if value_type is MethodType:
        return format_value(value.__func__).replace("<function", "<method")
    if value_type is TextIOWrapper:
        return f"<file {format_value(getattr(value, 'name', None))}>"
    if issubclass(value_type, type):
        return f"<class '{value.__name__}'>"
    if issubclass(value_type, Enum):
        return f"{value_type.__name__}.{get_attributes(value).get('_name_')}"
    for base_type in (str, int, float):
        if issubclass(value_type, base_type):
            return base_type.__repr__(value)
    return None


def _get_type(value: object) -> type[object]:
    return type(value)


def _format_integer(value: int) -> str:
    # Decimal conversion takes quadratic time and fails above sys.get_int_max_str_digits().
    bit_count = value.bit_length()
    if bit_count > MAX_INTEGER_BITS:
        return f"<int of about {round(bit_count * 0.30103)} digits>"
    return repr(value)


def _open_composite(value: Any, depth: int) -> tuple[str, Iterator[str], int, str]:
    """Returns the opening text, the lazily formatted items, their count and the closing text."""
    value_type = _get_type(value)
    type_name = value_type.__name__
    for base_type, (opening, closing) in BRACKETS_BY_CONTAINER_TYPE.items():
        if not issubclass(value_type, base_type):
            continue
        item_count: int = base_type.__len__(value)
        if base_type is set and item_count == 0:
            opening, closing = f"{type_name}(", ")"
        elif value_type not in (list, tuple, dict, set):
            opening, closing = f"{type_name}({opening}", f"{closing})"
        elif base_type is tuple and item_count == 1:
            closing = ",)"
        return opening, _format_items(value, base_type, depth), item_count, closing

    if issubclass(value_type, BaseException):
        arguments = vars(BaseException)["args"].__get__(value)
        return f"{type_name}(", _format_items(arguments, tuple, depth), len(arguments), ")"
    attributes = get_attributes(value)
    if not attributes:
        return f"<{type_name} object", iter(()), 0, ">"
    items = (f"{name} = {format_value(item, depth)}" for name, item in attributes.items())
    return f"{type_name}(", items, len(attributes), ")"


def _format_items(container: object, base_type: Any, depth: int) -> Iterator[str]:
    if hasattr(base_type, "items"):
        for key, item in base_type.items(container):
            yield f"{format_value(key, depth)}: {format_value(item, depth)}"
    else:
        for item in base_type.__iter__(container):
            yield format_value(item, depth)


def _join_items(opening: str, items: Iterator[str], item_count: int, closing: str) -> str:
    parts: list[str] = []
    length = 0
    for item in items:
        length += len(item) + len(", ")
        if parts and length > MAX_TEXT_LENGTH:
            break
        parts.append(shorten_text(item))
    if len(parts) < item_count:
        parts.append("…")
    return opening + ", ".join(parts) + closing


def get_attributes(value: object) -> dict[str, object]:
    """Reads the instance dictionary and the slots through their built-in descriptors."""
    attributes: dict[str, object] = {}
    for owner in type(value).__mro__:
        members = vars(owner)
        if type(members.get("__dict__")) in (GetSetDescriptorType, MemberDescriptorType):
            attributes.update(members["__dict__"].__get__(value))
        if "__slots__" not in members:
            continue
        for name, member in members.items():
            if type(member) is MemberDescriptorType:
                try:
                    attributes[name] = member.__get__(value)
                except AttributeError:
                    continue  # The slot has no value yet.
    return simplify_turtle_attributes(value, attributes)
