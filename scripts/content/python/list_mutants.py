"""Prints, as JSON, each program that differs from the one in request.json by one small edit."""

import ast
import json
from collections.abc import Iterator
from pathlib import Path

COMPARISON_REPLACEMENTS: dict[type[ast.cmpop], list[type[ast.cmpop]]] = {
    ast.Lt: [ast.LtE, ast.Gt],
    ast.LtE: [ast.Lt, ast.Eq],
    ast.Gt: [ast.GtE, ast.Lt],
    ast.GtE: [ast.Gt, ast.Eq],
    ast.Eq: [ast.NotEq],
    ast.NotEq: [ast.Eq],
    ast.In: [ast.NotIn],
    ast.NotIn: [ast.In],
}
OPERATOR_REPLACEMENTS: dict[type[ast.operator], type[ast.operator]] = {
    ast.Add: ast.Sub,
    ast.Sub: ast.Add,
    ast.Mult: ast.Add,
    ast.Div: ast.FloorDiv,
    ast.FloorDiv: ast.Div,
    ast.Mod: ast.FloorDiv,
    ast.BitAnd: ast.BitOr,
    ast.BitOr: ast.BitAnd,
}
FUNCTION_REPLACEMENTS = {"min": "max", "max": "min", "any": "all", "all": "any", "sorted": "list"}
REMOVABLE_METHODS = {"strip", "lstrip", "rstrip", "lower", "upper", "title", "replace", "copy"}


def mutate_expression(node: ast.expr) -> Iterator[ast.expr]:
    match node:
        case ast.Compare(left, operators, comparators):
            for index, operator in enumerate(operators):
                for replacement in COMPARISON_REPLACEMENTS.get(type(operator), []):
                    mutated = [*operators[:index], replacement(), *operators[index + 1 :]]
                    yield ast.Compare(left, mutated, comparators)
        case ast.BinOp(left, operator, right) if type(operator) in OPERATOR_REPLACEMENTS:
            yield ast.BinOp(left, OPERATOR_REPLACEMENTS[type(operator)](), right)
        case ast.BoolOp(operator, operands):
            for index in range(len(operands)):
                yield ast.BoolOp(operator, operands[:index] + operands[index + 1 :])
        case ast.UnaryOp(operand=operand):
            yield operand
        case ast.IfExp(body=body, orelse=alternative):
            yield from (body, alternative)
        case ast.Constant(bool(value)):
            yield ast.Constant(not value)
        case ast.Constant(int(value) | float(value)):
            yield from (ast.Constant(value + 1), ast.Constant(value - 1))
        case ast.Call(ast.Name(name), arguments, keywords) if name in FUNCTION_REPLACEMENTS:
            yield ast.Call(ast.Name(FUNCTION_REPLACEMENTS[name]), arguments, keywords)
        case ast.Call(ast.Attribute(receiver, name)) if name in REMOVABLE_METHODS:
            yield receiver


def list_replacements(node: ast.expr | ast.stmt) -> list[str]:
    """Returns the source texts that can take the position of `node`."""
    if isinstance(node, ast.expr):
        return [f"({ast.unparse(replacement)})" for replacement in mutate_expression(node)]
    removable_types = (ast.Expr, ast.AugAssign, ast.Break, ast.Continue, ast.Return, ast.Raise)
    return ["pass"] if isinstance(node, removable_types) else []


def replace_node(code: str, node: ast.expr | ast.stmt, replacement: str) -> str:
    # Column offsets count UTF-8 bytes.
    lines = code.encode().splitlines(keepends=True)
    end_line = node.end_lineno or node.lineno
    prefix = [*lines[: node.lineno - 1], lines[node.lineno - 1][: node.col_offset]]
    suffix = [lines[end_line - 1][node.end_col_offset :], *lines[end_line:]]
    return b"".join([*prefix, replacement.encode(), *suffix]).decode()


def list_mutants(code: str) -> list[dict[str, int | str]]:
    try:
        tree = ast.parse(code)
    except SyntaxError:
        return []
    return [
        {"line": node.lineno, "code": replace_node(code, node, replacement)}
        for node in ast.walk(tree)
        if isinstance(node, ast.expr | ast.stmt)
        for replacement in list_replacements(node)
    ]


if __name__ == "__main__":
    print(json.dumps(list_mutants(json.loads(Path("request.json").read_text(encoding="utf-8")))))
