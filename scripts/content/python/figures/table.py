import ast
import sys
from collections.abc import Mapping
from typing import Any

from .program import Json, Program, format_value

type Table = tuple[list[str], list[list[str]]]

OUTPUT_COLUMN = "output"


def tabulate_value(value: Any, has_quotes: bool) -> Table:
    columns: list[str] = []
    if isinstance(value, Mapping):
        columns, rows = ["key", "value"], list(value.items())
    else:
        rows = list(value)
        if isinstance(rows[0], Mapping):
            keys = list(rows[0])
            columns, rows = [str(key) for key in keys], [[row[key] for key in keys] for row in rows]
    return columns, [[format_value(item, has_quotes) for item in row] for row in rows]


def tabulate_expressions(program: Program, expressions: list[str], has_quotes: bool) -> Table:
    def format_result(expression: str) -> str:
        try:
            return format_value(program.evaluate(expression), has_quotes)
        except NameError, SyntaxError:
            raise
        except Exception as error:
            return type(error).__name__

    return ["code", "result"], [[text, format_result(text)] for text in expressions]


def trace_loop(program: Program, spec: Json) -> Table:
    """Runs the program, and evaluates the `loop` expressions at the end of each iteration."""
    loops = {
        node.lineno: node
        for node in ast.walk(program.tree)
        if isinstance(node, ast.For | ast.While)
    }
    line = spec.get("line", min(loops, default=1))
    if line not in loops:
        raise ValueError(f"No loop starts at line {line}")
    rows: list[list[str]] = []

    def clear_output() -> None:
        program.stdout.seek(0)
        program.stdout.truncate()

    def record_row() -> None:
        variables = {**program.namespace, **sys._getframe(1).f_locals}
        cells = [
            program.stdout.getvalue().rstrip()
            if expression == OUTPUT_COLUMN
            else format_value(eval(expression, variables), spec["hasQuotes"])
            for expression in spec["loop"]
        ]
        rows.append([str(len(rows) + 1), *cells])

    body = [*ast.parse("_clear_output()").body, *loops[line].body]
    loops[line].body = [ast.Try(body, [], [], ast.parse("_record_row()").body)]
    ast.fix_missing_locations(program.tree)
    program.namespace.update(_clear_output=clear_output, _record_row=record_row)
    program.run()
    return ["pass", *spec["loop"]], rows


def create_table(spec: Json) -> Table:
    if "rows" in spec:
        return [], spec["rows"]
    program = Program(spec)
    if "loop" in spec:
        return trace_loop(program, spec)
    program.run()
    if "expressions" in spec:
        return tabulate_expressions(program, spec["expressions"], spec["hasQuotes"])
    return tabulate_value(program.evaluate(spec["value"]), spec["hasQuotes"])


def create_figure(spec: Json) -> Json:
    default_columns, rows = create_table(spec)
    columns = spec.get("columns", default_columns)
    lengths = [len(row) for row in [columns, *rows] if row]
    if not rows or len(set(lengths)) != 1:
        raise ValueError(f"Expected columns and rows of one length, got lengths {lengths}")
    return {
        "columns": columns,
        "rows": rows,
        "isCode": spec["hasQuotes"] and "rows" not in spec,
        "hasIndexes": spec["hasIndexes"],
        # Indexing a range resolves a negative index and rejects one that is out of range.
        "highlightRows": [range(len(rows))[index] for index in spec["highlightRows"]],
        "highlightColumns": [range(lengths[0])[index] for index in spec["highlightColumns"]],
    }
