- code: |
    open("notes.txt")
  expected:
    title: File not found
    message:
      There is no file called `"notes.txt"` here, so check its spelling and its ending. If it is
      inside a folder, name that too, as in `"folder/notes.txt"`. If an earlier run wrote it, it was
      not kept; the Playground has Keep for that.
    line: 1
    entryId: file-not-found-error

- code: |
    import os
    os.mkdir("a")
    os.mkdir("a")
  expected:
    title: Name already taken
    message: '`"a"` already exists. Use `Path(…).mkdir(exist_ok=True)` to allow that.'
    line: 3
    entryId: file-exists-error

- code: |
    open(".")
  expected:
    title: File and folder confused
    message: '`"."` is a folder, but a file is needed here. Check the path.'
    line: 1
    entryId: os-error

- code: |
    with open("a.txt", "w") as file:
        pass
    file.write("a")
  expected:
    title: File already closed
    message:
      A file closes when its `with` block ends or `.close()` runs, and this line uses it after
      that. Move the line inside the block, or before `.close()`.
    line: 3
    entryId: with

- code: |
    open("a.txt", "w").read()
  expected:
    title: Wrong file mode
    message: This file was opened for writing only. Open it again with mode `"r"` to read it.
    line: 1
    entryId: file-mode

- code: |
    with open("a.txt", "write") as f:
        pass
  expected:
    title: Wrong file mode
    message:
      Python does not know this file mode. Use `"r"` to read, `"w"` to write or `"a"` to add to
      the end.
    line: 1
    entryId: file-mode

- code: |
    f = open("a.txt", "w")
    f.close()
    f = open("a.txt")
    f.write("a")
  expected:
    title: Wrong file mode
    message:
      This file was opened for reading only. Open it with mode `"w"` to replace its contents, or
      `"a"` to add to them.
    line: 4
    entryId: file-mode

- code: |
    "é".encode("ascii")
  expected:
    title: Wrong text encoding
    message: This text has a character that the `ascii` encoding cannot store. Use `"utf-8"`, which
      covers every language.
    line: 1
    entryId: encoding

- code: |
    open("a.txt", "w", encoding="utf9")
  expected:
    title: Wrong text encoding
    message: Python has no encoding called `utf9`. The usual one is `"utf-8"`.
    line: 1
    entryId: encoding

- code: |
    with open("a.txt" "w") as f:
        f.write("a")
  expected:
    title: File opened for reading
    message: Without a mode, `open()` reads a file that must already exist. To create it, add `"w"`
      after the file name, with a comma between them.
    line: 1
    entryId: file-mode

- code: |
    def f(filename):
        return open("filename").read()
    f("a")
  expected:
    title: File not found
    message: 'The quotes make Python look for a file called `"filename"`. To use the variable, leave
      them out: `filename`.'
    line: 2
    entryId: file-not-found-error

- code: |
    with open("diary.txt") as diary:
        diary.write("Rain")
  expected:
    title: File opened for reading
    message: Without a mode, `open()` reads a file that must already exist. To create it, add `"w"`
      after the file name, with a comma between them.
    line: 1
    entryId: file-mode

- code: |
    open("diary.txt", "utf-8")
  expected:
    title: Wrong text encoding
    message: The second value of `open()` is the mode, so an encoding has to be named. Write
      `encoding="utf-8"`.
    line: 1
    entryId: encoding

- code: |
    import os
    os.mkdir("notes")
    open("notes/a.txt", "w").close()
    for name in os.listdir("notes"):
        open(name)
  expected:
    title: File not found
    message:
      '`listdir()` gives names without their folder, so Python looks for `"a.txt"` in the wrong
      place. Write `os.path.join("notes", name)`.'
    line: 5
    entryId: file-not-found-error

- code: |
    open("notes.txt")
  unkeptPaths: [notes.txt]
  expected:
    title: File was not kept
    message:
      An earlier run wrote `"notes.txt"`, but it was not kept. In the Playground, tap Keep after the
      run that writes it.
    line: 1
    entryId: kept-files
