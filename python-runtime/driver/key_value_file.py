"""The part of `dbm` that `shelve` needs. Pyodide omits that package.

The file format is that of `dbm.sqlite3`, a computer's default.
"""

import os
import sqlite3
from collections.abc import Iterator, MutableMapping
from typing import Self

FLAGS = ("r", "w", "c", "n")


class KeyValueFile(MutableMapping[str | bytes, str | bytes]):
    """The object that `dbm.open` returns. Text is stored, and returned, as UTF-8 bytes."""

    def __init__(self, file: str | os.PathLike[str], flag: str = "r", mode: int = 0o666) -> None:
        if flag not in FLAGS:
            raise ValueError(f"Flag must be one of 'r', 'w', 'c', or 'n', not {flag!r}")
        if flag in ("c", "n"):
            os.close(
                os.open(file, os.O_RDWR | os.O_CREAT | (os.O_TRUNC if flag == "n" else 0), mode)
            )
        elif not os.path.exists(file):
            raise OSError("db file doesn't exist; use 'c' or 'n' flag to create a new db")
        self._connection = sqlite3.connect(file, autocommit=True)
        self._execute(
            "CREATE TABLE IF NOT EXISTS Dict (key BLOB UNIQUE NOT NULL, value BLOB NOT NULL)"
        )
        if flag == "r":
            self._execute("PRAGMA query_only = ON")

    def __getitem__(self, key: str | bytes) -> bytes:
        row = self._execute("SELECT value FROM Dict WHERE key = CAST(? AS BLOB)", key).fetchone()
        if row is None:
            raise KeyError(key)
        return row[0]

    def __setitem__(self, key: str | bytes, value: str | bytes) -> None:
        self._execute("REPLACE INTO Dict VALUES (CAST(? AS BLOB), CAST(? AS BLOB))", key, value)

    def __delitem__(self, key: str | bytes) -> None:
        if self._execute("DELETE FROM Dict WHERE key = CAST(? AS BLOB)", key).rowcount == 0:
            raise KeyError(key)

    def __iter__(self) -> Iterator[bytes]:
        return (key for (key,) in self._execute("SELECT key FROM Dict").fetchall())

    def __len__(self) -> int:
        return self._execute("SELECT COUNT(*) FROM Dict").fetchone()[0]

    def __enter__(self) -> Self:
        return self

    def __exit__(self, *_exception: object) -> None:
        self.close()

    def close(self) -> None:
        self._connection.close()

    def _execute(self, statement: str, *parameters: object) -> sqlite3.Cursor:
        try:
            return self._connection.execute(statement, parameters)
        except sqlite3.Error as error:
            raise OSError(str(error)) from None
