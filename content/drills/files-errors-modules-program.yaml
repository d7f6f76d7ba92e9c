id: files-errors-modules-program
items:
  - id: skip-a-bad-date
    format: fill-gaps
    code: |
      from datetime import date
      for text in ["May", "2026-05-09"]:
          try:
              due = date.fromisoformat(text)
          except ____:
              ____
          print(due.day)
    answer: [ValueError, continue]
    distractors: [KeyError, pass, break]
    expectedOutput: '9'
    explanation: '`continue` moves on to the next row. With `pass`, the program would try to use a date that it never got.'

  - id: load-change-save
    format: order-lines
    body: '`done.json` holds `[1]`. Add job 2 for next time.'
    inputFiles:
      done.json: '[1]'
    leadingCode: |
      import json, pathlib
      path = pathlib.Path("done.json")
    code: |
      done = json.loads(path.read_text())
      done.append(2)
      path.write_text(json.dumps(done))
      print(path.read_text())
    expectedOutput: '[1, 2]'
    explanation: Load, change, save. A change that is made after saving is lost when the program ends.

  - id: due-today-is-not-late
    format: select-line
    body: A bill is late only after the day on which it is due.
    code: |
      from datetime import date
      due = date.fromisoformat("2026-03-01")
      for day in [1, 2]:
          late = date(2026, 3, day) >= due
          print(day, late)
    expectedOutput: "1 False\n2 True"
    actualOutput: "1 True\n2 True"
    corrections:
      - { line: 4, code: '    late = date(2026, 3, day) > due' }
    explanation: Dates compare like numbers, so the same care is needed on the boundary.

  - id: text-until-converted
    format: match-pairs
    body: These two amounts have just been read from a CSV file.
    code: |
      a, b = "90", "450"
    pairs:
      - [a > b, 'True']
      - [int(a) > int(b), 'False']
      - [a + b, '"90450"']
      - [a > 50, TypeError]
    explanation: Text compares and adds without complaint, but wrongly. Convert each value once, as you load it.
