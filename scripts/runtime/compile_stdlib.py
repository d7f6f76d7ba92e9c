"""Builds the standard library archives. Runs in Pyodide, so that the bytecode matches it."""

import marshal
import py_compile
import zipimport
from pathlib import Path
from zipfile import ZIP_DEFLATED, ZipFile, ZipInfo

STDLIB_PATH = "/lib/python314.zip"
SOURCE_DIRECTORY = Path("/source")
PACKAGE_NAMES_BY_DIRECTORY = {
    "driver": "_snakelet",
    "concepts": "_snakelet/concepts",
    "turtle": "turtle",
}
ARCHIVE_PATH = "/stdlib.zip"
BOOTSTRAP_ARCHIVE_PATH = "/bootstrap.zip"

# Routes to JavaScript, and modules that depend on one.
EXCLUDED_PREFIXES = ("pyodide/", "_pyodide/", "ctypes/", "webbrowser.py", "antigravity.py")
# Rarely imported offline. Leaving out their bytecode shortens the transfer at every start.
SOURCE_ONLY_PREFIXES = (
    *("_pyrepl/", "encodings/", "multiprocessing/", "wsgiref/", "xml/dom/", "xml/sax/"),
    *("email/_header_value_parser", "http/cookie", "http/server"),
    *("xmlrpc/", "_pydatetime", "_pyio", "ftplib", "imaplib", "mailbox", "optparse"),
    *("pickletools", "plistlib", "poplib", "smtplib", "socketserver", "tarfile"),
)
BOOT_PREFIXES = ("encodings/__init__", "encodings/aliases", "encodings/utf_8")
# File name, original text, replacement.
SOURCE_PATCHES = (
    (
        "asyncio/unix_events.py",
        b"SelectorEventLoop = _UnixSelectorEventLoop\n",
        b"from _snakelet.event_loop import TimerEventLoop as SelectorEventLoop\n"
        b"_UnixDefaultEventLoopPolicy._loop_factory = SelectorEventLoop\n",
    ),
    # The C implementation exhausts Chromium's worker stack at about 400 levels of recursion.
    (
        "functools.py",
        b"from _functools import _lru_cache_wrapper",
        b"from _snakelet.cached_call import call_cached_function as _call_cached_function",
    ),
    (
        "functools.py",
        b"user_function(*args, **kwds)",
        b"_call_cached_function(user_function, args, kwds)",
    ),
    (
        "getpass.py",
        b"getpass = unix_getpass",
        b"from _snakelet.terminal import read_secret as getpass",
    ),
    (
        "hashlib.py",
        b"from _hashlib import pbkdf2_hmac",
        b"from _snakelet.key_derivation import pbkdf2_hmac",
    ),
    (
        "subprocess.py",
        b"def list2cmdline(",
        b"from _snakelet.terminal import support_terminal_commands as _wrap\n"
        b"call = _wrap(call, lambda args: 0)\n"
        b"run = _wrap(run, lambda args: CompletedProcess(args, 0))\n"
        b"def list2cmdline(",
    ),
    # This branch of Pyodide's tells the reader to download a package.
    ("zoneinfo/_common.py", b'if "tzdata" not in sys.modules:', b"if False:"),
)
DBM_SOURCE = b"from _snakelet.key_value_file import KeyValueFile as open\nerror = (OSError,)\n"


def read_sources() -> dict[str, bytes]:
    with ZipFile(STDLIB_PATH) as archive:
        sources = {
            name: archive.read(name)
            for name in archive.namelist()
            if name.endswith(".py") and not name.startswith(EXCLUDED_PREFIXES)
        }
    for name, original, replacement in SOURCE_PATCHES:
        if original not in sources[name]:
            raise ValueError(f"Expected {original!r} in {name}")
        sources[name] = sources[name].replace(original, replacement)
    sources["dbm.py"] = DBM_SOURCE
    for directory, package_name in PACKAGE_NAMES_BY_DIRECTORY.items():
        for path in (SOURCE_DIRECTORY / directory).glob("*.py"):
            sources[f"{package_name}/{path.name}"] = path.read_bytes()
    return sources


def compile_source(name: str, source: bytes) -> bytes:
    source_path, bytecode_path = Path("/tmp/module.py"), Path("/tmp/module.pyc")
    source_path.write_bytes(source)
    py_compile.compile(
        str(source_path),
        cfile=str(bytecode_path),
        dfile=f"{STDLIB_PATH}/{name}",
        doraise=True,
        invalidation_mode=py_compile.PycInvalidationMode.UNCHECKED_HASH,
    )
    return bytecode_path.read_bytes()


def write_archive() -> None:
    with ZipFile(ARCHIVE_PATH, "w") as archive:
        for name, source in sorted(read_sources().items()):
            # Sources stay in the archive for tracebacks and inspect.getsource.
            archive.writestr(ZipInfo(name), source, ZIP_DEFLATED)
            if name.startswith(BOOT_PREFIXES) or not name.startswith(SOURCE_ONLY_PREFIXES):
                archive.writestr(ZipInfo(f"{name}c"), compile_source(name, source), ZIP_DEFLATED)


def dump_archive_index() -> bytes:
    """Marshals the directory that `zipimport` would read if the archive were at STDLIB_PATH."""
    entries = vars(zipimport)["_read_directory"](ARCHIVE_PATH)
    # A member's entry starts with its full path, and that of a directory is None.
    return marshal.dumps(
        {name: entry and (f"{STDLIB_PATH}/{name}", *entry[1:]) for name, entry in entries.items()}
    )


def write_bootstrap_archive() -> None:
    """See python-runtime/pyodide-adapter/standard-library.ts."""
    with ZipFile(ARCHIVE_PATH) as archive, ZipFile(BOOTSTRAP_ARCHIVE_PATH, "w") as bootstrap:
        for name in (f"{prefix}.pyc" for prefix in BOOT_PREFIXES):
            bootstrap.writestr(ZipInfo(name), archive.read(name), ZIP_DEFLATED)
        bootstrap.writestr(ZipInfo("index"), dump_archive_index(), ZIP_DEFLATED)


write_archive()
write_bootstrap_archive()
