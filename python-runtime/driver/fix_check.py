"""Answers an `EditCheckRequest` (types/fixes.ts). Edited code is compiled and never executed."""

import ast
import json
import math
import symtable
import sys
import warnings
from typing import NamedTuple, TypedDict

from .fix_plausibility import BUILTIN_NAMES, UNLIKELY, rate_statement
from .fix_statement import parse_statement

# Bounds the time that a long program takes.
MAX_COMPILE_COUNT = 8


class Candidate(TypedDict):
    lineNumber: int
    text: str
    cost: int
    statementLineNumber: int


class Request(TypedDict):
    lines: list[str]
    errorLineNumber: int
    knownNames: list[str]
    candidates: list[Candidate]


class Variant(NamedTuple):
    """The program after one edit that makes the edited statement valid."""

    lines: list[str]
    line_numbers: range
    cost: int
    tree_text: str


def print_verdicts() -> None:
    warnings.simplefilter("ignore")
    request: Request = json.loads(sys.argv[1])
    variants = [_create_variant(request, candidate) for candidate in request["candidates"]]
    program_costs = _rate_best_programs(request, [variant for variant in variants if variant])
    verdicts: list[dict[str, int] | None] = []
    for variant in variants:
        cost = program_costs.get(variant.tree_text) if variant else None
        verdicts.append(
            {"cost": variant.cost + cost, "treeId": hash(variant.tree_text)}
            if variant and cost is not None
            else None
        )
    print(json.dumps(verdicts))


def _create_variant(request: Request, candidate: Candidate) -> Variant | None:
    lines = request["lines"].copy()
    lines[candidate["lineNumber"] - 1] = candidate["text"]
    first_line_number = candidate["statementLineNumber"]
    statement = parse_statement(lines, first_line_number)
    if not statement or statement.last_line_number < candidate["lineNumber"]:
        return None
    indent = _measure_indent(lines[first_line_number - 1])
    return Variant(
        lines,
        range(first_line_number, statement.last_line_number + 1),
        candidate["cost"] + rate_statement(statement.tree, set(request["knownNames"]), lines),
        f"{first_line_number} {indent} {ast.dump(statement.tree)}",
    )


def _rate_best_programs(request: Request, variants: list[Variant]) -> dict[str, int | None]:
    """Compiles whole programs, cheapest first, while one can still be the best.

    Returns the cost of each program by `tree_text`, or nothing when too many are plausible.
    """
    costs: dict[str, int | None] = {}
    best_total_cost = math.inf
    for variant in sorted(variants, key=lambda variant: variant.cost):
        if variant.tree_text in costs:
            continue
        if variant.cost > best_total_cost:
            break
        if len(costs) == MAX_COMPILE_COUNT:
            return {}
        cost = costs[variant.tree_text] = _rate_program(request, variant)
        if cost is not None:
            best_total_cost = min(best_total_cost, variant.cost + cost)
    return costs


def _rate_program(request: Request, variant: Variant) -> int | None:
    """Returns None unless the program compiles, or fails only at a separate mistake."""
    index = variant.line_numbers.start - 1
    is_reindented = variant.lines[index].strip() == request["lines"][index].strip() and (
        variant.lines[index] != request["lines"][index]
    )
    source = "\n".join(variant.lines)
    try:
        compile(source, "<fix>", "exec")
    except SyntaxError as error:
        line_number = error.lineno or 0
        lines_between = variant.lines[variant.line_numbers.stop - 1 : line_number - 1]
        is_same_mistake = (
            line_number == request["errorLineNumber"]
            or line_number in variant.line_numbers
            or (is_reindented and not "".join(lines_between).strip())
            # Only a program that compiles justifies moving a line that Python accepted.
            or (is_reindented and variant.line_numbers.stop <= request["errorLineNumber"])
        )
        # A corrected header on the last line fails on that line, for lack of a body.
        is_body_missing = error.msg.endswith(f" on line {index + 1}") and not is_reindented
        return None if is_same_mistake and not is_body_missing else UNLIKELY
    # Moving a line into or out of a function changes which names it can read.
    return UNLIKELY * _count_unbound_globals(source) if is_reindented else 0


def _count_unbound_globals(source: str) -> int:
    tables = [symtable.symtable(source, "<fix>", "exec")]
    for table in tables:
        tables.extend(table.get_children())
    symbols = [symbol for table in tables for symbol in table.get_symbols() if symbol.is_global()]
    bound_names = {
        symbol.get_name() for symbol in symbols if symbol.is_assigned() or symbol.is_imported()
    }
    return len({symbol.get_name() for symbol in symbols} - bound_names - BUILTIN_NAMES)


def _measure_indent(line: str) -> int:
    return len(line) - len(line.lstrip())
