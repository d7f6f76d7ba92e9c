id: pathlib
items:
  - id: join-and-take-apart
    format: fill-gaps
    body: Build the path, then print its file name without the extension.
    code: |
      from pathlib import Path
      path = Path("job") ____ "cv.pdf"
      print(path.____)
    answer: [/, stem]
    distractors: [+, name, suffix]
    expectedOutput: cv
    explanation: '`/` joins the parts of a path. `stem` is the file''s name without its `suffix`.'

  - id: directory-before-file
    format: order-lines
    body: Save a note in a new directory, then read it back.
    leadingCode: |
      from pathlib import Path
    code: |
      note = Path("notes/a.txt")
      note.parent.mkdir()
      note.write_text("Ring Mum")
      print(note.read_text())
    expectedOutput: Ring Mum
    explanation: A directory has to exist before you can write a file into it.

  - id: no-pdf-found
    format: select-line
    body: This should print only the names of PDF files.
    code: |
      from pathlib import Path
      for name in ["cv.pdf", "me.png"]:
          path = Path(name)
          if path.suffix == "pdf":
              print(path.name)
      print("Done")
    expectedOutput: |
      cv.pdf
      Done
    actualOutput: Done
    corrections:
      - {line: 4, code: '    if path.suffix == ".pdf":'}
    explanation: A `suffix` includes its dot, so it is `".pdf"` and never `"pdf"`.

  - id: parts-of-a-song-path
    format: match-pairs
    code: |
      from pathlib import Path
      path = Path("music") / "song.mp3"
    pairs:
      - [path.name, '"song.mp3"']
      - [path.stem, '"song"']
      - [path.suffix, '".mp3"']
      - [path.parent.name, '"music"']
    explanation: A `name` is the `stem` plus the `suffix`. The `parent` is the directory that holds the file.
