"""Notes, in the learner's words, for errors caused by a feature that this interpreter lacks."""

import errno
import sys
from types import ModuleType

WINDOWS_NOTE = "Programs in Snakelet cannot open windows. Try this one on a computer."
PACKAGES_NOTE = "Snakelet has Python's standard library only, so packages cannot be installed."
MODULE_NOTE = "This part of Python is not included in Snakelet. Try this program on a computer."
NETWORK_NOTE = "Programs in Snakelet run offline, so they cannot use the internet."
THREADS_NOTE = "Programs in Snakelet do one thing at a time, so they cannot start threads."
PROCESSES_NOTE = "Programs in Snakelet cannot start other programs."
TIME_ZONES_NOTE = "Snakelet has no list of time zones. Use datetime.timezone with an offset."

ABSENT_FUNCTIONS = ("hashlib.scrypt", "signal.alarm", "time.thread_time")
MODULE_NAMES_BY_NOTE = {
    WINDOWS_NOTE: ("tkinter", "_tkinter"),
    PROCESSES_NOTE: ("_multiprocessing", "_posixshmem"),
    TIME_ZONES_NOTE: ("tzdata",),
    PACKAGES_NOTE: (
        *("pip", "ensurepip", "venv", "micropip", "setuptools", "pytest"),
        *("numpy", "pandas", "matplotlib", "scipy", "sklearn", "torch", "tensorflow"),
        *("requests", "bs4", "flask", "django", "pygame", "PIL", "openpyxl", "yaml", "pytz"),
    ),
}


def explain_absent_feature(error: BaseException) -> str | None:
    if isinstance(error, ModuleNotFoundError):
        return _explain_absent_module(error.name)
    if isinstance(error, OSError):
        return _explain_os_error(error)
    if type(error) is RuntimeError and error.args == ("can't start new thread",):
        return THREADS_NOTE
    if isinstance(error, AttributeError) and isinstance(error.obj, ModuleType):
        return MODULE_NOTE if f"{error.obj.__name__}.{error.name}" in ABSENT_FUNCTIONS else None
    if type(error).__name__ == "ZoneInfoNotFoundError":
        return TIME_ZONES_NOTE
    return None


def _explain_absent_module(module_name: str | None) -> str | None:
    for note, module_names in MODULE_NAMES_BY_NOTE.items():
        if module_name in module_names:
            return note
    return MODULE_NOTE if module_name in sys.stdlib_module_names else None


def _explain_os_error(error: OSError) -> str | None:
    if error.errno == errno.ENETUNREACH or type(error).__name__ == "URLError":
        return NETWORK_NOTE
    if error.strerror == "emscripten does not support processes.":
        return PROCESSES_NOTE
    return None
