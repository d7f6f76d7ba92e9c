id: truthy-values
items:
  - id: no-reply-yet
    format: fill-gaps
    body: Show that there is no value yet.
    code: |
      reply = ____
      if reply ____ None:
          print("Waiting:", reply)
    answer: [None, is]
    distractors: [none, '=', '""']
    expectedOutput: 'Waiting: None'
    explanation: '`None`, with a capital and no quotes, means "no value". Test for it with `is None`.'

  - id: only-spaces
    format: order-lines
    body: Treat a note of nothing but spaces as empty.
    code: |
      note = "   "
      note = note.strip()
      if not note:
          note = "No note"
    trailingCode: |
      print(note)
    expectedOutput: No note
    explanation: Even one space makes a string truthy. Strip it first, and the empty string that is left is falsy.

  - id: ground-floor
    format: select-line
    body: '`floor` is `None` until a button is pressed. Someone has pressed 0.'
    code: |
      floor = 0
      if floor:
          print("Going to", floor)
      else:
          print("Pick a floor")
    expectedOutput: Going to 0
    actualOutput: Pick a floor
    corrections:
      - { line: 2, code: 'if floor is not None:' }
    explanation: Zero is falsy, just like `None`. When 0 is a real answer, test with `is not None`.

  - id: truthy-or-falsy-choice
    format: match-pairs
    pairs:
      - ['1 if "0" else 2', '1']
      - ['1 if 0 else 2', '2']
      - ['3 if " " else 4', '3']
      - ['3 if "" else 4', '4']
    explanation: Zero and the empty string are falsy. A string with any character in it is truthy, even `"0"` or a space.
