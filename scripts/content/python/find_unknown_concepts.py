"""Prints, as JSON, the names in request.json that the concept detector never reports."""

import builtins
import json
import pkgutil
import sys
from importlib import import_module
from pathlib import Path

# The runtime's archive holds python-runtime/concepts under this name.
name_concepts = import_module("_snakelet.concepts.name_concepts")
syntax_concepts = import_module("_snakelet.concepts.syntax_concepts")

KNOWN_CONCEPTS = {
    *(f"syntax:{name}" for name in syntax_concepts.SYNTAX_CONCEPTS),
    *(name_concepts.get_builtin_concept(name) for name in dir(builtins)),
    *(f"method:{name}" for name in name_concepts.BUILTIN_METHODS),
    *(f"module:{name}" for name in sys.stdlib_module_names),
}


def is_known_concept(concept: str) -> bool:
    category, _, name = concept.partition(":")
    if category != "library":
        return concept in KNOWN_CONCEPTS
    try:
        pkgutil.resolve_name(name)
    except ImportError, AttributeError, ValueError:
        return False
    return True


if __name__ == "__main__":
    concepts = json.loads(Path("request.json").read_text(encoding="utf-8"))
    print(json.dumps([concept for concept in concepts if not is_known_concept(concept)]))
