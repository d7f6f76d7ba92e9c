"""Gives `time.strftime`, which `datetime` also calls, the directives and flags of glibc.

This build's libc is musl, which returns an empty string for a format with an unknown directive.
"""

import re
from time import localtime, strftime, struct_time

DIRECTIVE = re.compile(r"%([-_0^#]*)([0-9]*)[EO]?(.?)")
MUSL_CODES = frozenset("aAbBcCdDeFgGhHIjmMnprRsStTuUVwWxXyYzZ%")
SPACE_PADDED_CODES = {"k": "H", "l": "I"}


def format_time(time_format: str, time_tuple: struct_time | None = None, /) -> str:
    fields = localtime() if time_tuple is None else time_tuple
    # Raises the built-in's errors for invalid arguments.
    strftime(time_format, fields)
    return DIRECTIVE.sub(lambda directive: _format_directive(directive, fields), time_format)


def _format_directive(directive: re.Match[str], fields: struct_time) -> str:
    flags, width, code = directive.groups()
    if code in MUSL_CODES:
        text = strftime(f"%{code}", fields)
    elif code in SPACE_PADDED_CODES:
        text = strftime(f"%_{SPACE_PADDED_CODES[code]}", fields)
    elif code == "P":
        text = strftime("%p", fields).lower()
    else:
        return directive[0]

    if "#" in flags and code in "pPZ":
        text = text.lower()
    elif "#" in flags or "^" in flags:
        text = text.upper()
    return _pad_field(text, flags, int(width or 0)) if flags or width else text


def _pad_field(text: str, flags: str, width: int) -> str:
    if not text.lstrip().isdigit():
        return text.rjust(width, "0" if "0" in flags else " ")
    number = str(int(text))
    if "-" in flags:
        return number.rjust(width)
    is_space_padded = "_" in flags or (text.startswith(" ") and "0" not in flags)
    return number.rjust(max(width, len(text)), " " if is_space_padded else "0")
