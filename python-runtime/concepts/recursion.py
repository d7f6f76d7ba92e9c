"""Detects direct and mutual recursion. Functions and methods are matched by name alone."""

import ast
from graphlib import CycleError, TopologicalSorter


def find_referenced_names(function: ast.FunctionDef) -> set[str]:
    """Return the non-local names that `function` reads, and `.name` for each method it calls."""
    names: set[str] = set()
    local_names: set[str] = set()
    # The decorators are skipped: `@price.setter` does not call `price`.
    for root in (function.args, *function.body):
        for node in ast.walk(root):
            match node:
                case ast.Name(id=name, ctx=ast.Store()) | ast.arg(arg=name):
                    local_names.add(name)
                case ast.Name(id=name):
                    names.add(name)
                case ast.Call(func=ast.Attribute(value=ast.Call(func=ast.Name(id="super")))):
                    pass
                case ast.Call(func=ast.Attribute(attr=name)):
                    names.add(f".{name}")
                case _:
                    pass
    return names - local_names


def has_recursion(tree: ast.AST) -> bool:
    call_graph: TopologicalSorter[str] = TopologicalSorter()
    for parent in ast.walk(tree):
        prefix = "." if isinstance(parent, ast.ClassDef) else ""
        for node in ast.iter_child_nodes(parent):
            if isinstance(node, ast.FunctionDef):
                call_graph.add(prefix + node.name, *find_referenced_names(node))
    try:
        call_graph.prepare()
    except CycleError:
        return True
    return False
