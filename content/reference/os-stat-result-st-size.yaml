id: os-stat-result-st-size
kind: attribute
topic: Files
name: st_size
owner: os.stat_result
signature: facts.st_size
summary: A file's size in bytes, in the result of `stat()`.
example:
  code: |
    from pathlib import Path
    path = Path("note.txt")
    print(path.stat().st_size)
  inputFiles:
    note.txt: Buy stamps
  expectedOutput: '10'
mistake: A folder's `st_size` isn't the size of its contents. Add up its files instead.
relatedIds: [pathlib-path-stat, os-path-getsize]
aliases: [size in bytes]
