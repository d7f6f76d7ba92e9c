"""What common functions take and return, for telling where a call's bracket belongs."""

import ast
import math

from .fix_statement import parse_statement


def _index_by_name[Value](values_by_names: dict[str, Value]) -> dict[str, Value]:
    return {name: value for names, value in values_by_names.items() for name in names.split()}


# Keyed as `get_callee_name` returns. The values are the least and most positional arguments.
ARGUMENT_COUNTS = _index_by_name(
    {
        ".upper .lower .title .capitalize .items .keys .values .isdigit .isalpha .sort": (0, 0),
        ".read .readlines .splitlines .copy .close super": (0, 0),
        "input list set tuple dict .strip .lstrip .rstrip": (0, 1),
        "len abs sorted reversed type repr any all ord chr bool str int float sum": (1, 1),
        ".append .extend .add .remove .join .write .startswith .endswith .count .sqrt": (1, 1),
        "round enumerate open next .get .index .find": (1, 2),
        ".split .pop": (0, 2),
        "range": (1, 3),
        "min max": (1, math.inf),
        "isinstance divmod filter .insert .randint .setdefault": (2, 2),
        ".replace pow": (2, 3),
        "zip map": (2, math.inf),
    }
)
RESULT_KINDS = _index_by_name(
    {
        "len int float round sum abs ord .count .index .find": "number",
        "str input repr .upper .lower .title .strip .join .replace .format": "text",
        "list sorted range .split": "list",
        "print .append .extend .sort .insert": "none",
    }
)
KEYWORD_OWNERS = _index_by_name({"sep end": "print", "key reverse default": "sorted min max"})
# The kind of value that a function cannot take as its only argument.
REJECTED_KINDS = _index_by_name(
    {
        "len sum sorted list set min max enumerate .join": "number",
        "int float abs round range": "list",
    }
)


def get_callee_name(call: ast.Call) -> str:
    """Returns `name` for a function, `.name` for a method, and otherwise an empty string."""
    match call.func:
        case ast.Name(name):
            return name
        case ast.Attribute(attr=name):
            return f".{name}"
        case _:
            return ""


def infer_kind(node: ast.AST) -> str | None:
    """Returns "number", "text", "list" or "none", or None when the source does not tell."""
    match node:
        case ast.Constant(str()) | ast.JoinedStr():
            return "text"
        case ast.Constant(int() | float()) | ast.Compare():
            return "number"
        case ast.List() | ast.ListComp() | ast.GeneratorExp():
            return "list"
        case ast.Call():
            return RESULT_KINDS.get(get_callee_name(node))
        case ast.BinOp(left, ast.Add() | ast.Sub() | ast.Div() | ast.FloorDiv(), right):
            return infer_kind(left) or infer_kind(right)
        case _:
            return None


def accepts_arguments(call: ast.Call, lines: list[str]) -> bool:
    """False when `call` would fail, by its callee's definition in `lines` or by the tables."""
    name = get_callee_name(call)
    if any(isinstance(argument, ast.Starred) for argument in call.args):
        return True
    if parameters := _find_parameters(name, lines):
        names = [parameter.arg for parameter in parameters.args]
        most_count = len(set(names) - {"self", "cls"})
        return len(call.args) + len(call.keywords) >= most_count - len(parameters.defaults) and (
            len(call.args) <= most_count or parameters.vararg is not None
        )
    if name not in ARGUMENT_COUNTS and name != "print":
        return name != "" or isinstance(call.func, ast.Subscript)
    if any(name not in KEYWORD_OWNERS.get(item.arg or "", name) for item in call.keywords):
        return name.startswith(".")
    if name in REJECTED_KINDS and [infer_kind(item) for item in call.args] == [
        REJECTED_KINDS[name]
    ]:
        return False
    if name == "int" and all(isinstance(argument, ast.Constant) for argument in call.args):
        # A base is plausible after a literal only, as in `int("ff", 16)`.
        return 1 <= len(call.args) <= 2
    least_count, most_count = ARGUMENT_COUNTS.get(name, (0, math.inf))
    return least_count <= len(call.args) <= most_count


def _find_parameters(callee_name: str, lines: list[str]) -> ast.arguments | None:
    header = f"def {callee_name.removeprefix('.')}("
    line_number = next((index + 1 for index, line in enumerate(lines) if header in line), None)
    statement = parse_statement(lines, line_number) if line_number else None
    definition = statement.tree.body[0] if statement else None
    return definition.args if isinstance(definition, ast.FunctionDef) else None
