"""Detects the `syntax:` concepts of a syntax tree."""

import ast
from collections.abc import Iterator

from .recursion import has_recursion

NODE_CONCEPTS: dict[type[ast.AST], str] = {
    ast.Add: "arithmetic",
    ast.Sub: "arithmetic",
    ast.Mult: "arithmetic",
    ast.Div: "arithmetic",
    ast.FloorDiv: "floor-division",
    ast.Mod: "modulo",
    ast.Pow: "power",
    ast.MatMult: "matrix-multiplication",
    ast.BitOr: "set-operator",
    ast.BitAnd: "set-operator",
    ast.BitXor: "set-operator",
    ast.LShift: "bitwise-operator",
    ast.RShift: "bitwise-operator",
    ast.Invert: "bitwise-operator",
    ast.Eq: "comparison",
    ast.NotEq: "comparison",
    ast.Lt: "comparison",
    ast.LtE: "comparison",
    ast.Gt: "comparison",
    ast.GtE: "comparison",
    ast.In: "membership",
    ast.NotIn: "membership",
    ast.Is: "identity",
    ast.IsNot: "identity",
    ast.BoolOp: "boolean-operator",
    ast.Not: "boolean-operator",
    ast.Assign: "assignment",
    ast.AugAssign: "augmented-assignment",
    ast.NamedExpr: "assignment-expression",
    ast.Delete: "del",
    ast.JoinedStr: "f-string",
    ast.TemplateStr: "template-string",
    ast.Subscript: "subscript",
    ast.Slice: "slice",
    ast.If: "if",
    ast.IfExp: "conditional-expression",
    ast.Match: "match",
    ast.For: "for",
    ast.While: "while",
    ast.Break: "break",
    ast.Continue: "continue",
    ast.Pass: "pass",
    ast.FunctionDef: "def",
    ast.arg: "parameter",
    ast.Return: "return",
    ast.Lambda: "lambda",
    ast.Global: "global",
    ast.Nonlocal: "nonlocal",
    ast.Yield: "yield",
    ast.YieldFrom: "yield-from",
    ast.Dict: "dict",
    ast.Set: "set",
    ast.ListComp: "list-comprehension",
    ast.DictComp: "dict-comprehension",
    ast.SetComp: "set-comprehension",
    ast.GeneratorExp: "generator-expression",
    ast.ClassDef: "class",
    ast.Import: "import",
    ast.ImportFrom: "from-import",
    ast.Assert: "assert",
    ast.Try: "try",
    ast.TryStar: "exception-group",
    ast.Raise: "raise",
    ast.With: "with",
    ast.AsyncFunctionDef: "async",
    ast.AsyncFor: "async",
    ast.AsyncWith: "async",
    ast.Await: "async",
    ast.TypeAlias: "type-alias",
    ast.TypeVar: "type-parameter",
    ast.TypeVarTuple: "type-parameter",
    ast.ParamSpec: "type-parameter",
}

# Concepts that apply when the named field of the node is not empty.
FIELD_CONCEPTS: dict[tuple[type[ast.AST], str], str] = {
    (ast.keyword, "arg"): "keyword-argument",
    (ast.FormattedValue, "format_spec"): "format-spec",
    (ast.If, "orelse"): "else",
    (ast.For, "orelse"): "loop-else",
    (ast.While, "orelse"): "loop-else",
    (ast.arguments, "defaults"): "default-parameter",
    (ast.arguments, "vararg"): "variadic",
    (ast.arguments, "kwarg"): "variadic",
    (ast.arguments, "kwonlyargs"): "keyword-only-parameter",
    (ast.arguments, "posonlyargs"): "positional-only-parameter",
    (ast.arg, "annotation"): "annotation",
    (ast.AnnAssign, "annotation"): "annotation",
    (ast.FunctionDef, "returns"): "annotation",
    (ast.FunctionDef, "decorator_list"): "decorator",
    (ast.ClassDef, "decorator_list"): "decorator",
    (ast.ClassDef, "bases"): "inheritance",
    (ast.comprehension, "ifs"): "comprehension-filter",
    # One lesson teaches both optional clauses of `try`.
    (ast.Try, "orelse"): "finally",
    (ast.Try, "finalbody"): "finally",
    (ast.Raise, "cause"): "raise-from",
    (ast.alias, "asname"): "import-alias",
}

SYNTAX_CONCEPTS = {
    *NODE_CONCEPTS.values(),
    *FIELD_CONCEPTS.values(),
    *("boolean", "none", "unpacking", "loop-unpacking", "tuple", "list", "starred-target"),
    *("f-string-conversion", "wildcard-import", "recursion"),
}


def get_node_concept(node: ast.AST, is_loop_target: bool) -> str | None:
    match node:
        case ast.Constant(value=bool()):
            return "boolean"
        case ast.Constant(value=None):
            return "none"
        case ast.Tuple(ctx=ast.Store()) | ast.List(ctx=ast.Store()):
            return "loop-unpacking" if is_loop_target else "unpacking"
        case ast.Tuple():
            return "tuple"
        case ast.List():
            return "list"
        case ast.Starred(ctx=ast.Store()):
            return "starred-target"
        case ast.Starred() | ast.keyword(arg=None):
            return "variadic"
        case ast.Dict(keys=keys) if None in keys:
            return "variadic"
        case ast.FormattedValue(conversion=conversion) if conversion != -1:
            return "f-string-conversion"
        case ast.alias(name="*"):
            return "wildcard-import"
        case _:
            return NODE_CONCEPTS.get(type(node))


def walk_concepts(node: ast.AST, is_loop_target: bool = False) -> Iterator[str | None]:
    yield get_node_concept(node, is_loop_target)
    for field_name, value in ast.iter_fields(node):
        if value:
            yield FIELD_CONCEPTS.get((type(node), field_name))

    # In an annotation, `list[int] | None` is neither a subscript nor a set operator.
    annotation = getattr(node, "annotation", None) or getattr(node, "returns", None)
    loop_target = node.target if isinstance(node, ast.For | ast.comprehension) else None
    for child in ast.iter_child_nodes(node):
        if child is not annotation:
            yield from walk_concepts(child, is_loop_target or child is loop_target)


def find_syntax_concepts(tree: ast.AST) -> set[str]:
    concepts = {f"syntax:{concept}" for concept in walk_concepts(tree) if concept}
    if has_recursion(tree):
        concepts.add("syntax:recursion")
    return concepts
