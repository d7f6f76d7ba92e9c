"""The screen methods that need a window on a computer: dialogs, events and the main loop."""

from math import inf, isfinite
from typing import Self

from .notes import IMAGES_NOTE, KEYS_NOTE, MOUSE_NOTE, TIMERS_NOTE, TKINTER_NOTE, print_note_once


class AbsentCanvas:
    """Ignores any chain of Tk calls, such as `canvas.winfo_toplevel().lift()`."""

    def __getattr__(self, name: str) -> Self:
        if name.startswith("__"):
            raise AttributeError(name)
        return self

    def __call__(self, *arguments: object, **keywords: object) -> Self:
        return self

    def __repr__(self) -> str:
        return "<no Tk canvas>"


class ScreenWindow:
    def textinput(self, title: str, prompt: str) -> str | None:
        """Asks in the console. The end of input counts as Cancel."""
        try:
            return input(f"{str(prompt or title).rstrip()} ")
        except EOFError:
            return None

    def numinput(
        self,
        title: str,
        prompt: str,
        default: float | None = None,
        minval: float | None = None,
        maxval: float | None = None,
    ) -> float | None:
        """Asks until the answer is a number within the limits. An empty one gives `default`."""
        question = prompt if default is None else f"{str(prompt).rstrip()} [{default}]"
        while (answer := self.textinput(title, question)) is not None:
            if answer.strip() == "":
                return None if default is None else float(default)
            try:
                number = float(answer)
            except ValueError:
                number = inf
            if not isfinite(number):
                print("Type a number, such as 5 or 2.5.")
            elif minval is not None and number < minval:
                print(f"The smallest allowed number is {minval}.")
            elif maxval is not None and number > maxval:
                print(f"The largest allowed number is {maxval}.")
            else:
                return number
        return None

    def mainloop(self) -> None:
        """Returns at once: the drawing stays on view after the program ends."""

    def title(self, titlestring: str) -> None:
        """Does nothing, because a drawing has no title bar."""

    def listen(self, xdummy: object = None, ydummy: object = None) -> None:
        print_note_once(KEYS_NOTE)

    def onkey(self, fun: object, key: str | None = None) -> None:
        print_note_once(KEYS_NOTE)

    def onclick(self, fun: object, btn: int = 1, add: bool | None = None) -> None:
        print_note_once(MOUSE_NOTE)

    def ontimer(self, fun: object, t: int = 0) -> None:
        print_note_once(TIMERS_NOTE)

    def bgpic(self, picname: str | None = None) -> str | None:
        if picname is None:
            return "nopic"
        if picname != "nopic":
            print_note_once(IMAGES_NOTE)
        return None

    def save(self, filename: str, *, overwrite: bool = False) -> None:
        print_note_once(IMAGES_NOTE)

    def getcanvas(self) -> AbsentCanvas:
        print_note_once(TKINTER_NOTE)
        return AbsentCanvas()

    done = exitonclick = bye = mainloop
    onkeypress = onkeyrelease = onkey
    onscreenclick = onclick
