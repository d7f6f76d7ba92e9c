"""The turtle methods that draw fills, dots, text and stamps."""

from collections.abc import Generator
from contextlib import contextmanager
from typing import Any, cast

from .canvas import canvas, round_pixels
from .colors import convert_to_hex, parse_color
from .commands import get_command_count, send_command
from .core import TurtleCore, require_number
from .errors import TurtleGraphicsError
from .fonts import estimate_text_width, parse_font

MAX_TEXT_LENGTH = 1_000
# The part of a text's width that lies to the right of the turtle.
RIGHT_FRACTIONS_BY_ALIGNMENT = {"left": 1, "center": 0.5, "right": 0}


class TurtleDrawing:
    _core: TurtleCore

    def filling(self) -> bool:
        return self._core.fill is not None

    def begin_fill(self) -> None:
        self._core.record_undo_entry()
        self._core.begin_fill()

    def end_fill(self) -> None:
        if self._core.has_fill_area():
            self._core.record_undo_entry()
        self._core.end_fill()

    @contextmanager
    def fill(self) -> Generator[None]:
        self.begin_fill()
        try:
            yield
        finally:
            self.end_fill()

    def dot(self, size: Any = None, *color: Any) -> None:
        core = self._core
        if isinstance(size, str | tuple) and not color:
            size, color = None, (size,)
        if size is None or (size == 0 and not color):
            size = max(core.pen.pensize + 4, core.pen.pensize * 2)
        require_number(size)
        dot_color = parse_color(color, canvas.color_mode) if color else core.pen.pencolor
        core.record_undo_entry()
        core.select_stroke("dot", dot_color, cast(float, size))
        send_command({"type": "dot", "id": core.id})

    def write(
        self,
        arg: object,
        move: bool = False,
        align: str = "left",
        font: Any = ("Arial", 8, "normal"),
    ) -> None:
        core = self._core
        align = align.lower()
        if align not in RIGHT_FRACTIONS_BY_ALIGNMENT:
            raise TurtleGraphicsError(f"align must be 'left', 'center' or 'right', not {align!r}")
        text = str(arg)[:MAX_TEXT_LENGTH]
        parsed_font = parse_font(font)
        width = round_pixels(estimate_text_width(text, parsed_font))
        color = convert_to_hex(core.pen.pencolor)
        core.record_undo_entry()
        core.add_shape("text", text=text, color=color, align=align, font=parsed_font, width=width)
        if move:
            x, y = core.position
            core.move_to(x + width * RIGHT_FRACTIONS_BY_ALIGNMENT[align] / canvas.scale[0], y)

    def stamp(self) -> int:
        """Returns the stamp's id, which is the index of its command."""
        core = self._core
        if not core.pen.shown:
            core.send_figure()
        core.record_undo_entry()
        core.stamp_ids.append(get_command_count())
        core.add_shape("stamp")
        return core.stamp_ids[-1]

    def clearstamp(self, stampid: int) -> None:
        if stampid in self._core.stamp_ids:
            self._core.stamp_ids.remove(stampid)
            self._core.erase(stampid, stampid + 1, shape_count=1)

    def clearstamps(self, n: int | None = None) -> None:
        """Removes all stamps, the first `n`, or the last `-n`."""
        stamp_ids = self._core.stamp_ids
        for stamp_id in stamp_ids[n:] if n is not None and n < 0 else stamp_ids[:n]:
            self.clearstamp(stamp_id)
