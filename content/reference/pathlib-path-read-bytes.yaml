id: pathlib-path-read-bytes
kind: method
topic: Files
name: read_bytes
owner: pathlib.Path
signature: path.read_bytes()
summary: Reads a whole file as bytes, without decoding it.
example:
  code: |
    from pathlib import Path
    print(Path("note.txt").read_bytes())
  inputFiles:
    note.txt: Feed the cat
  expectedOutput: b'Feed the cat'
relatedIds: [pathlib-path-read-text, bytes-decode]
stepId: composing-email/attachments
aliases: [read a binary file, readAllBytes]
