"""Prints, as JSON, the object or keyword parameters that each query names and Python lacks."""

import ast
import builtins
import inspect
import json
import pkgutil
from contextlib import suppress
from pathlib import Path
from typing import Any

KEYWORD_KINDS = (inspect.Parameter.POSITIONAL_OR_KEYWORD, inspect.Parameter.KEYWORD_ONLY)


def list_keywords(function: Any, name: str, example_code: str) -> set[str | None]:
    """Some C functions have no signature. The example, which is run, proves their keywords."""
    keywords: set[str | None] = set()
    with suppress(SyntaxError):
        for node in ast.walk(ast.parse(example_code)):
            if isinstance(node, ast.Call) and ast.unparse(node.func).split(".")[-1] == name:
                keywords.update(keyword.arg for keyword in node.keywords)
    with suppress(TypeError, ValueError):
        parameters = inspect.signature(function).parameters.values()
        keywords.update(item.name for item in parameters if item.kind in KEYWORD_KINDS)
    return keywords


def find_unknown_names(qualified_name: str, keywords: list[str], example_code: str) -> list[str]:
    names = qualified_name.split(".")
    prefix = "builtins:" if hasattr(builtins, names[0]) else ""
    try:
        value = pkgutil.resolve_name(prefix + qualified_name)
    except ImportError, AttributeError:
        return [qualified_name]
    known_keywords = list_keywords(value, names[-1], example_code) if keywords else set()
    return [f"{qualified_name}({name}=)" for name in keywords if name not in known_keywords]


def main() -> None:
    queries = json.loads(Path("request.json").read_text(encoding="utf-8"))
    results = [
        find_unknown_names(query["qualifiedName"], query["keywords"], query["exampleCode"])
        for query in queries
    ]
    print(json.dumps(results))


if __name__ == "__main__":
    main()
