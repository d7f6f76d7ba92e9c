"""Reads Tk font descriptions."""

import re
from typing import Any, TypedDict

from .canvas import round_pixels

DEFAULT_SIZE_POINTS = 10
MAX_SIZE_PIXELS = 1_000
PIXELS_PER_POINT = 4 / 3
# The advance of the app's monospaced font, and about the average of its proportional one.
CHARACTER_WIDTH_EMS = 0.6


class Font(TypedDict):
    size: float
    isBold: bool
    isItalic: bool
    isMonospaced: bool


def parse_font(font: Any) -> Font:
    """Accepts `("Arial", 12, "bold")` and `"Arial 12 bold"`. A negative size is in pixels."""
    parts = font if isinstance(font, tuple | list) else [font]
    description = " ".join(map(str, parts)).lower()
    size_match = re.search(r" (-?\d+)", description)
    size = (int(size_match[1]) if size_match else 0) or DEFAULT_SIZE_POINTS
    return {
        "size": round_pixels(min(-size if size < 0 else size * PIXELS_PER_POINT, MAX_SIZE_PIXELS)),
        "isBold": "bold" in description,
        "isItalic": "italic" in description,
        "isMonospaced": re.search("courier|mono|consol|menlo", description) is not None,
    }


def estimate_text_width(text: str, font: Font) -> float:
    return max(map(len, text.split("\n"))) * font["size"] * CHARACTER_WIDTH_EMS
