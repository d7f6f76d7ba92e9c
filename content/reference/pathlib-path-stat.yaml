id: pathlib-path-stat
kind: method
topic: Files
name: stat
owner: pathlib.Path
signature: path.stat()
summary: Gives facts about a file, such as `st_size`, its size in bytes.
example:
  code: |
    from pathlib import Path
    facts = Path("note.txt").stat()
    print(facts.st_size, "bytes")
  inputFiles:
    note.txt: Feed the cat
  expectedOutput: 12 bytes
relatedIds: [os-stat-result-st-size, os-path-getsize, pathlib-path-exists]
aliases: [file size, modified time, st_mtime, file details]
