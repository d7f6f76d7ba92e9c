"""The module's exceptions."""


class TurtleGraphicsError(Exception):
    """An argument names no known colour, shape or mode."""


class DrawingLimitError(Exception):
    """The drawing has more commands or shapes than the app can show."""


class Terminator(Exception):  # noqa: N818
    """Raised on a computer when the window closes. Defined for programs that catch it."""
