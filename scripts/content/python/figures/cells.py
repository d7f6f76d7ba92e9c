import ast
from collections.abc import Iterable

from .program import Json, Program, format_value


def parse_subscript(expression: str) -> tuple[str, str]:
    """Splits `word[1:5]` into `word` and `1:5`."""
    node = ast.parse(expression, mode="eval").body
    if not isinstance(node, ast.Subscript):
        raise ValueError(f"select {expression!r} is not an index or a slice")
    return ast.unparse(node.value), ast.unparse(node.slice)


def create_figure(spec: Json) -> Json:
    program = Program(spec)
    program.run()
    sequence_expression, subscript = (
        parse_subscript(spec["select"]) if "select" in spec else (spec["value"], None)
    )
    sequence = program.evaluate(sequence_expression)
    has_quotes = spec["hasQuotes"] and not isinstance(sequence, str)
    cells: list[Json] = [
        {"text": format_value(item, has_quotes), "pointers": []} for item in sequence
    ]
    figure = {"direction": spec["direction"], "indexes": spec["indexes"], "cells": cells}

    def emphasize_cells(expression: str, emphasis: str) -> list[int]:
        value = program.evaluate(expression)
        indexes = list(value) if isinstance(value, Iterable) else [value]
        for index in indexes:
            cells[index]["emphasis"] = emphasis
        return indexes

    for expression in spec["dim"]:
        emphasize_cells(expression, "dimmed")
    for expression in spec["highlight"]:
        emphasize_cells(expression, "highlighted")
    for label, expression in spec["pointers"]:
        cells[program.evaluate(expression)]["pointers"].append(label)
    if subscript is not None:
        indexes = emphasize_cells(f"{list(range(len(cells)))}[{subscript}]", "highlighted")
        if not indexes:
            raise ValueError(f"select {spec['select']!r} is empty")
        figure["selection"] = {
            "label": spec["select"],
            "firstIndex": min(indexes),
            "lastIndex": max(indexes),
        }
    return figure
