"""Prints, as JSON, the console text of each program in request.json, or null if it raises.

One run serves all the arrangements of a quiz, of which there can be 120.
"""

import json
import os
import sys
from contextlib import redirect_stdout
from io import StringIO
from pathlib import Path

from iteration_limit import limit_iterations

PROGRAM_FILE_NAME = "<quiz>"
MAX_JUMP_COUNT = 1_000


def enter_directory(directory: Path, input_files: dict[str, str]) -> None:
    """Makes a new `directory` the working directory, with unread copies of `input_files`."""
    directory.mkdir()
    os.chdir(directory)
    sys.path[0] = str(directory)
    for path, text in input_files.items():
        Path(path).parent.mkdir(parents=True, exist_ok=True)
        Path(path).write_text(text, encoding="utf-8")
        sys.modules.pop(path.removesuffix(".py"), None)


def unload_turtle() -> None:
    """The package keeps its default turtle in module state, which the next program must not see."""
    for name in [name for name in sys.modules if name.partition(".")[0] == "turtle"]:
        del sys.modules[name]


def capture_console_text(code: str, stdin_lines: list[str]) -> str | None:
    answers = iter(stdin_lines)

    def read_answer(prompt: object = "") -> str:
        answer = next(answers)
        print(prompt, answer, sep="")
        return answer

    namespace = {"__name__": "__main__", "input": read_answer}
    limit_iterations(PROGRAM_FILE_NAME, MAX_JUMP_COUNT)
    with redirect_stdout(StringIO()) as output:
        try:
            exec(compile(code, PROGRAM_FILE_NAME, "exec"), namespace)
        except BaseException:
            return None
    return output.getvalue()


def main() -> None:
    request = json.loads(Path("request.json").read_text(encoding="utf-8"))
    console_texts: list[str | None] = []
    for index, code in enumerate(request["programs"]):
        enter_directory(Path("/tmp", str(index)), request["inputFiles"])
        unload_turtle()
        console_texts.append(capture_console_text(code, request["stdinLines"]))
    print(json.dumps(console_texts))


if __name__ == "__main__":
    main()
