"""Detects changes in the part of a value that its description leaves out.

Like value_text, it runs no learner code and keeps no references: only hashes outlive a step.
"""

from collections.abc import Iterator
from itertools import islice
from typing import Any

from .value_text import (
    CONTAINER_TYPES,
    DICT_VIEW_TYPES,
    MAX_ITEMS,
    ValueDescription,
    format_value,
    get_attributes,
)

# Every step compares every variable, so these bound the time that a step takes.
MAX_ITEMS_COMPARED_BY_CONTENT = 60
MAX_ITEMS_COMPARED_BY_ADDRESS = 1_000
MAX_NESTED_ITEMS = 200
MAX_CHANGED_ITEMS = 3

# `TraceValue.omittedContent` (types/python.ts): the hash, and each changed item's index and text.
type OmittedContent = tuple[int, tuple[tuple[int, str], ...]]

# Unlike id(), this raises no audit event, which would call the prompt hook for every item.
_hash_address = object.__hash__


class OmittedContentTracker:
    def __init__(self) -> None:
        self._previous_hashes_by_id: dict[int, list[int]] = {}
        self._hashes_by_id: dict[int, list[int]] = {}

    def describe_content(
        self, value: object, description: ValueDescription
    ) -> OmittedContent | None:
        """Returns None when `description` shows all of `value`."""
        _, text, _, items, omitted_item_count = description
        if items is None:
            return (hash(value), ()) if type(value) is str and text.endswith("…") else None
        if omitted_item_count == 0 and not any("…" in item for item in items):
            return None
        # An items view creates new tuples for each iteration, so their addresses mean nothing.
        if issubclass(type(value), DICT_VIEW_TYPES):
            return None

        value_id = id(value)
        if value_id not in self._hashes_by_id:
            self._hashes_by_id[value_id] = _hash_items(value, items)
        hashes = self._hashes_by_id[value_id]
        previous_hashes = self._previous_hashes_by_id.get(value_id, hashes)
        indexes = islice(_find_changed_indexes(hashes, previous_hashes), MAX_CHANGED_ITEMS)
        is_ordered = not issubclass(type(value), (set, frozenset))
        changed_items = [(index, _format_item(value, index)) for index in indexes if is_ordered]
        return hash(tuple(hashes)), tuple(changed_items)

    def finish_step(self) -> None:
        self._previous_hashes_by_id, self._hashes_by_id = self._hashes_by_id, {}


def _find_changed_indexes(hashes: list[int], previous_hashes: list[int]) -> Iterator[int]:
    if hashes == previous_hashes:
        return
    for index, item_hash in enumerate(hashes):
        if index >= len(previous_hashes) or item_hash != previous_hashes[index]:
            yield index


def _hash_items(value: object, shown_texts: tuple[str, ...]) -> list[int]:
    """An item that is shown whole hashes to 0, because its text already tells any change."""
    items = list(islice(_iterate_values(value), MAX_ITEMS_COMPARED_BY_ADDRESS))
    shown_items = zip(items, shown_texts, strict=False)
    return [
        *[hash((text, _hash_content(item))) if "…" in text else 0 for item, text in shown_items],
        *map(_hash_content, items[MAX_ITEMS:MAX_ITEMS_COMPARED_BY_CONTENT]),
        *map(_hash_address, items[MAX_ITEMS_COMPARED_BY_CONTENT:]),
    ]


def _hash_content(item: object) -> int:
    if issubclass(type(item), (list, dict, set)):
        return hash(tuple(map(_hash_address, islice(_iterate_values(item), MAX_NESTED_ITEMS))))
    return hash(item if type(item) is str else format_value(item, 1))


def _find_container_type(value: object) -> Any:
    """Returns None for an instance, whose items are its attributes."""
    return next((base for base in CONTAINER_TYPES if issubclass(type(value), base)), None)


def _iterate_values(value: object) -> Iterator[object]:
    base_type = _find_container_type(value)
    if base_type is None:
        return iter(get_attributes(value).values())
    if hasattr(base_type, "values"):
        return iter(base_type.values(value))
    return base_type.__iter__(value)


def _format_item(value: object, index: int) -> str:
    base_type = _find_container_type(value)
    text = format_value(next(islice(_iterate_values(value), index, None)), 1)
    if base_type is None:
        return f"{list(get_attributes(value))[index]} = {text}"
    if hasattr(base_type, "keys"):
        return f"{format_value(next(islice(base_type.keys(value), index, None)), 1)}: {text}"
    return f"[{index}] = {text}"
