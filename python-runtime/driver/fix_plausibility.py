"""Rates how unlikely it is that a learner meant a statement that is valid Python."""

import ast
import builtins
from collections.abc import Iterator

from .fix_calls import accepts_arguments, infer_kind

# Costs; MAX_FIX_COST in domain/fixes/find-repair.ts is below POINTLESS.
UNUSUAL = 1
UNLIKELY = 3
POINTLESS = 20

BUILTIN_NAMES = frozenset(dir(builtins))
BRACKET_PAIRS = ("()", "[]", "{}")


def rate_statement(tree: ast.Module, known_names: set[str], lines: list[str]) -> int:
    """`known_names` are used elsewhere in the program, whose source is `lines`."""
    nodes = list(ast.walk(tree))
    names = [node for node in nodes if isinstance(node, ast.Name)]
    bound_names = {node.id for node in names if isinstance(node.ctx, ast.Store)}
    bound_names |= {node.arg for node in nodes if isinstance(node, ast.arg)}
    unknown_names = {node.id for node in names} - bound_names - known_names - BUILTIN_NAMES
    node_cost = sum(cost for node in nodes for cost in _list_node_costs(node, lines))
    # A bracket's partner can be in another constant, as in `f"Point({x})"`.
    text = "".join(str(node.value) for node in nodes if isinstance(node, ast.Constant))
    return UNLIKELY * len(unknown_names) + node_cost + UNUSUAL * _has_unpaired_bracket(text)


def _list_node_costs(node: ast.AST, lines: list[str]) -> Iterator[int]:
    if not isinstance(node, (ast.Expr, ast.Lambda)):
        yield from (UNLIKELY for child in ast.iter_child_nodes(node) if infer_kind(child) == "none")
    match node:
        case ast.Expr(ast.Constant(str())):
            yield UNLIKELY
        case ast.Expr(value) if not isinstance(
            value, (ast.Call, ast.Await, ast.Yield, ast.YieldFrom)
        ):
            yield POINTLESS
        case ast.AnnAssign(ast.Name(name), annotation, None) if name == "print" or not isinstance(
            annotation, (ast.Name, ast.Subscript, ast.BinOp)
        ):
            yield POINTLESS
        case ast.Call() if not accepts_arguments(node, lines):
            yield UNLIKELY
        case ast.Attribute(value) | ast.Subscript(value) if infer_kind(value) == "number":
            yield UNLIKELY
        case ast.Attribute(ast.Constant(str()), name) if name not in ("join", "format"):
            yield UNLIKELY
        case ast.Subscript(ast.Constant()):
            yield UNLIKELY
        case ast.For(iter=value) | ast.comprehension(iter=value) if infer_kind(value) == "number":
            yield UNLIKELY
        case ast.Subscript(slice=ast.Compare() | ast.BoolOp() | ast.IfExp()):
            yield UNLIKELY
        case ast.Subscript(slice=ast.Tuple()) | ast.Tuple([_]):
            yield UNUSUAL
        case ast.Tuple([ast.Constant(), *_, ast.Tuple()]):
            yield UNUSUAL
        case ast.List([ast.Constant(), *_, ast.List()]):
            yield UNUSUAL
        case ast.Assign([ast.Name() | ast.Attribute() | ast.Subscript()], ast.Tuple() as value) if (
            value.elts and value.col_offset == value.elts[0].col_offset
        ):
            yield UNLIKELY
        case ast.Set([item]) if not isinstance(item, ast.Constant):
            yield UNLIKELY
        case ast.BinOp() if _has_mismatched_operands(node):
            yield UNLIKELY
        case ast.BoolOp(values=[ast.Constant() | ast.JoinedStr(), *_]):
            yield UNLIKELY
        case ast.JoinedStr([] | [ast.Constant()]) if _is_whole_literal(node):
            yield UNLIKELY
        case _:
            pass


def _has_mismatched_operands(node: ast.BinOp) -> bool:
    kinds = {infer_kind(node.left), infer_kind(node.right)}
    if isinstance(node.op, ast.Add):
        return len(kinds) == 2 and None not in kinds
    return infer_kind(node.left) == "text" and not isinstance(node.op, (ast.Mult, ast.Mod))


def _is_whole_literal(node: ast.JoinedStr) -> bool:
    """False for a format specification, whose text starts one column after its colon."""
    return not node.values or node.values[0].col_offset > node.col_offset + 1


def _has_unpaired_bracket(text: str) -> bool:
    return any(text.count(opening) != text.count(closing) for opening, closing in BRACKET_PAIRS)
