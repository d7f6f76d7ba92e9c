"""Converts colour arguments to the strings that a turtle stores, and those to `#rrggbb`."""

import re
from functools import lru_cache
from typing import Any

from .color_names import HEX_DIGITS_BY_NAME
from .errors import TurtleGraphicsError

type Color = str | tuple[float, ...]

HEX_COLOR = re.compile(r"#(?:[0-9a-f]{3}){1,4}")


def parse_color(value: Any, color_mode: float) -> str:
    """`value` is a colour string, three components up to `color_mode`, or a 1-tuple of either."""
    if isinstance(value, tuple) and len(value) == 1:
        value = value[0]
    if isinstance(value, str):
        convert_to_hex(value)
        return value
    try:
        red, green, blue = (round(component * (255 / color_mode)) for component in value)
    except TypeError, ValueError:
        raise TurtleGraphicsError(f"bad color arguments: {value}") from None
    if not (0 <= red <= 255 and 0 <= green <= 255 and 0 <= blue <= 255):
        raise TurtleGraphicsError(f"bad color sequence: {value}")
    return f"#{red:02x}{green:02x}{blue:02x}"


@lru_cache(maxsize=1024)
def convert_to_hex(color: str) -> str:
    """Returns `#rrggbb`, or `none` for the empty string, which is transparent."""
    name = "".join(color.split()).lower().replace("grey", "gray")
    if name == "":
        return "none"
    if name in HEX_DIGITS_BY_NAME:
        return f"#{HEX_DIGITS_BY_NAME[name]}"
    if not HEX_COLOR.fullmatch(name):
        raise TurtleGraphicsError(f"bad color string: {color}")
    digit_count = len(name) // 3
    components = (name[start : start + digit_count] for start in range(1, len(name), digit_count))
    return "#" + "".join((component * 2)[:2] for component in components)


def describe_color(color: str, color_mode: float) -> Color:
    """Returns a name unchanged, and any other colour as its components."""
    if not color.startswith("#"):
        return color
    return tuple(byte * color_mode / 255 for byte in bytes.fromhex(convert_to_hex(color)[1:]))
