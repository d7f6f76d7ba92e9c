"""Answers `PythonRunner.analyzeCode` (types/python.ts). The code is parsed and never executed."""

import ast
import json
import sys
from contextlib import redirect_stdout
from pathlib import Path

from .name_concepts import find_name_concepts
from .syntax_concepts import find_syntax_concepts

GAP = "____"
# The gap is a valid name. The other fillers stand for an operator or a keyword.
GAP_FILLERS = (GAP, "", "+", "=", "in", "as", "if", "else", "for", "def", "class")


def find_concepts(code: str, file_paths: list[str]) -> set[str]:
    """Return the concepts that `code` uses whichever filler replaces its gaps."""
    local_modules = {Path(path).parts[0].removesuffix(".py") for path in file_paths}
    concept_sets: list[set[str]] = []
    for variant in {code.replace(GAP, filler) for filler in GAP_FILLERS}:
        try:
            tree = ast.parse(variant)
        except SyntaxError:
            continue
        concept_sets.append(find_syntax_concepts(tree) | find_name_concepts(tree, local_modules))
    return concept_sets[0].intersection(*concept_sets) if concept_sets else set()


def list_literals(code: str) -> list[str]:
    """Return the text of each constant in `code`, apart from docstrings."""
    try:
        tree = ast.parse(code)
    except SyntaxError:
        return []
    return [
        str(node.value)
        for parent in ast.walk(tree)
        if not isinstance(parent, ast.Expr)
        for node in ast.iter_child_nodes(parent)
        if isinstance(node, ast.Constant)
    ]


def print_analyses() -> None:
    # The detector imports the standard modules that the code names, and `this` prints on import.
    with redirect_stdout(None):
        analyses = [
            {
                "concepts": sorted(find_concepts(query["code"], query["filePaths"])),
                "literals": list_literals(query["code"]),
            }
            for query in json.loads(sys.argv[1])
        ]
    print(json.dumps(analyses))
