"""Prints, as JSON, the concepts that each program in request.json uses."""

import ast
import json
from pathlib import Path

from name_concepts import find_name_concepts
from syntax_concepts import find_syntax_concepts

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


def main() -> None:
    queries = json.loads(Path("request.json").read_text(encoding="utf-8"))
    results = [find_concepts(query["code"], query["filePaths"]) for query in queries]
    print(json.dumps([sorted(concepts) for concepts in results]))


if __name__ == "__main__":
    main()
