"""Parses one statement of a program whose other statements may be invalid."""

import ast
import re
import tokenize
from itertools import islice
from typing import NamedTuple

MAX_STATEMENT_LINES = 200

# The code that must precede a clause for it to parse.
CLAUSE_PREFIXES = {
    "elif": "if 0: pass\n",
    "else": "if 0: pass\n",
    "except": "try: pass\n",
    "finally": "try: pass\n",
    "case": "match 0:\n ",
}
# The code that completes a simple statement, a header, `try`, `match` and a decorator.
SUFFIXES = ("", "\n  pass", "\n  pass\nfinally: pass", "\n case _: pass", "\ndef _(): pass")


class ParsedStatement(NamedTuple):
    tree: ast.Module
    last_line_number: int


def parse_statement(lines: list[str], line_number: int) -> ParsedStatement | None:
    """Returns None unless a valid logical line starts on the one-based `line_number`."""
    statement_lines = list(islice(lines, line_number - 1, line_number + MAX_STATEMENT_LINES))
    line_count = _count_statement_lines(statement_lines)
    if line_count is None:
        return None
    source = "\n".join(statement_lines[:line_count]).lstrip()
    prefix = CLAUSE_PREFIXES.get(re.split(r"\W", source, maxsplit=1)[0], "")
    for suffix in SUFFIXES:
        try:
            tree = ast.parse(prefix + source + suffix)
        except SyntaxError, ValueError:
            continue
        return ParsedStatement(tree, line_number + line_count - 1)
    return None


def _count_statement_lines(lines: list[str]) -> int | None:
    tokens = tokenize.generate_tokens((f"{line}\n" for line in lines).__next__)
    try:
        return next((token.end[0] for token in tokens if token.type == tokenize.NEWLINE), None)
    except tokenize.TokenError, SyntaxError, ValueError:
        return None
