"""Describes the failing `ast` node and the values around it, without running learner code."""

import ast
import linecache
from contextlib import suppress
from opcode import opname
from traceback import FrameSummary
from types import TracebackType
from typing import Any, cast

from .error_values import describe_named_value
from .value_text import get_attributes

MAX_EXPRESSIONS = 50
MAX_SOURCE_LENGTH = 1_000
COMPARISON_OPCODES = ("COMPARE_OP", "CONTAINS_OP", "IS_OP")
BUILTIN_RESULT_TYPES = {"input": "str", "str": "str", "int": "int", "len": "int", "float": "float"}

type Namespace = dict[str, object]


def describe_failure(
    entry: FrameSummary, traceback: TracebackType, namespace: Namespace
) -> dict[str, object]:
    """Returns the fields `node` and `expressions` of a `PythonError` (types/python.ts)."""
    source = "".join(linecache.getlines(entry.filename)).removeprefix("\ufeff")
    lines = source.encode().splitlines()
    tree = ast.parse(source)
    nodes = _list_nearby_nodes(tree, entry.lineno or 0)
    location = (entry.lineno, entry.colno, entry.end_lineno, entry.end_colno)
    matches = [node for node in nodes if _get_location(node) == location]
    facts: dict[str, object] = {}
    operands = _list_operands(matches[-1], tree, traceback) if matches else []
    if matches:
        facts["node"] = {
            "source": _get_source(matches[-1], lines),
            "operands": [
                {"source": _get_source(node, lines), "typeName": _get_type_name(node, namespace)}
                for node in operands
            ],
        } | {role: _get_source(node, lines) for role, node in _get_parts(matches[-1]).items()}
    lookups = [node for node in nodes if isinstance(node, (ast.Attribute, ast.Subscript))]
    # The source of an f-string's text has no quotes, so it would pass for a variable's name.
    fragments = {part for node in nodes if isinstance(node, ast.JoinedStr) for part in node.values}
    literals = [node for node in nodes if isinstance(node, ast.Constant) and node not in fragments]
    values: Namespace = {}
    for node in [*operands, *lookups, *literals][:MAX_EXPRESSIONS]:
        if not isinstance(node, ast.Name):
            with suppress(LookupError):
                values[_get_source(node, lines)] = _evaluate_node(node, namespace)
    facts["expressions"] = [describe_named_value(*item) for item in values.items()]
    return facts


def _list_nearby_nodes(tree: ast.Module, line: int) -> list[ast.expr | ast.AugAssign]:
    """Lists the operations of the top-level statement at `line`, nearest and outermost first."""
    nodes = [
        node
        for statement in tree.body
        if statement.lineno <= line <= (statement.end_lineno or 0)
        for node in ast.walk(statement)
        if isinstance(node, (ast.expr, ast.AugAssign))
    ]
    return sorted(nodes, key=lambda node: abs(node.lineno - line))


def _get_location(node: ast.expr | ast.stmt) -> tuple[int | None, ...]:
    return node.lineno, node.col_offset, node.end_lineno, node.end_col_offset


def _get_source(node: ast.expr | ast.stmt, lines: list[bytes]) -> str:
    # ast.get_source_segment would split the whole file again for each node.
    segment = lines[node.lineno - 1 : node.end_lineno]
    segment[-1] = segment[-1][: node.end_col_offset]
    segment[0] = segment[0][node.col_offset :]
    return b"\n".join(segment).decode(errors="replace")[:MAX_SOURCE_LENGTH]


def _get_parts(node: ast.AST) -> dict[str, ast.expr]:
    """Returns the fields `callee`, `target` and `argument` of a `FailingNode` that `node` has."""
    match node:
        case ast.Attribute(owner):
            return {"target": owner}
        case ast.Subscript(container, index):
            return {"target": container, "argument": index}
        case ast.Call(callee, arguments):
            parts = _get_parts(callee) if isinstance(callee, ast.Attribute) else {}
            return parts | {"callee": callee} | ({"argument": arguments[0]} if arguments else {})
        case _:
            return {}


def _list_operands(node: ast.AST, tree: ast.Module, traceback: TracebackType) -> list[ast.expr]:
    opcode_name = opname[traceback.tb_frame.f_code.co_code[traceback.tb_lasti]]
    match node:
        # The start of a loop has the location of its iterable.
        case ast.expr() if opcode_name == "GET_ITER":
            return [node]
        case ast.Tuple(ctx=ast.Store()):
            return _list_unpacked_values(node, tree)
        case ast.BinOp(left, _, right) | ast.AugAssign(left, _, right) | ast.Subscript(left, right):
            return [left, right]
        case ast.Compare(left, operators, comparators):
            # The compiler may emit a loop's condition twice.
            index = _count_earlier_comparisons(traceback) % len(operators)
            return [left, *comparators][index : index + 2]
        case ast.UnaryOp(_, operand) | ast.Attribute(operand) | ast.FormattedValue(operand):
            return [operand]
        case ast.Call(_, arguments, keywords):
            return [*arguments, *(keyword.value for keyword in keywords)][:MAX_EXPRESSIONS]
        case _:
            return []


def _list_unpacked_values(names: ast.Tuple, tree: ast.Module) -> list[ast.expr]:
    """Returns the assigned value, or the loop's iterable, that supplies `names`."""
    for node in ast.walk(tree):
        if isinstance(node, ast.Assign) and names in node.targets:
            return [node.value]
        if isinstance(node, (ast.For, ast.comprehension)) and names is node.target:
            return [node.iter]
    return []


def _count_earlier_comparisons(traceback: TracebackType) -> int:
    """The comparisons of `a < b < c` share a location, so only the bytecode tells them apart."""
    code = traceback.tb_frame.f_code
    positions = list(code.co_positions())
    return sum(
        opname[opcode] in COMPARISON_OPCODES and position == positions[traceback.tb_lasti // 2]
        for opcode, position in zip(code.co_code[: traceback.tb_lasti : 2], positions, strict=False)
    )


def _get_type_name(node: ast.expr, namespace: Namespace) -> str | None:
    match node:
        case ast.Call(ast.Name(name)) if name not in namespace:
            return BUILTIN_RESULT_TYPES.get(name)
        case _:
            try:
                return type(_evaluate_node(node, namespace)).__name__
            except LookupError:
                return None


def _evaluate_node(node: ast.expr, namespace: Namespace) -> object:
    """Raises LookupError when `node` has no value, or only learner code could compute it."""
    match node:
        case ast.Constant(value):
            return value
        case ast.UnaryOp(ast.USub(), ast.Constant(int(number) | float(number))):
            return -number
        case ast.Name(name):
            return namespace[name]
        case ast.List(items):
            return [_evaluate_node(item, namespace) for item in items]
        case ast.Tuple(items):
            return tuple(_evaluate_node(item, namespace) for item in items)
        case ast.Attribute(owner, name):
            return get_attributes(_evaluate_node(owner, namespace))[name]
        case ast.Subscript(container, key):
            return _get_item(_evaluate_node(container, namespace), _evaluate_node(key, namespace))
        case _:
            raise LookupError(f"Cannot evaluate a node of type {type(node).__name__}")


def _get_item(container: Any, key: object) -> object:
    if type(container) in (list, tuple, str) and type(key) is int:
        return container[key]
    if type(container) is dict and type(key) in (str, int):
        # A hash lookup could call the __eq__ of a learner-defined key.
        for candidate, item in cast(dict[object, object], container).items():
            if type(candidate) is type(key) and candidate == key:
                return item
    raise LookupError("container has no item that can be read without running learner code")
