id: asking-for-help
items:
  - id: follow-the-signature
    format: fill-gaps
    body: '`help()` shows `round(number, ndigits=None)`. Round to one decimal place.'
    code: |
      print(round(7.86, ____=____))
    answer: [ndigits, '1']
    distractors: [number, None, places]
    expectedOutput: '7.9'
    explanation: A signature gives each parameter's exact name. One with a default, like `ndigits`, is optional.

  - id: find-the-upper-methods
    format: order-lines
    body: Show the string methods whose names end in `upper`.
    code: |
      value = "tea"
      for name in dir(value):
          if name.endswith("upper"):
              print(name)
    expectedOutput: |
      isupper
      upper
    explanation: "`dir()` gives the names that can follow a value's dot, and a loop can search them."

  - id: not-by-name
    format: select-line
    body: '`help()` shows `zfill(width, /)`. This should pad the room number.'
    code: |
      room = str(9)
      label = room.zfill(width=3)
      print(label)
    expectedOutput: '009'
    actualOutput: TypeError
    corrections:
      - { line: 2, code: label = room.zfill(3) }
    explanation: Parameters before a `/` in a signature can't be passed by name.

  - id: new-string-methods
    format: match-pairs
    body: The signatures are `zfill(width, /)` and `center(width, fillchar=' ', /)`.
    code: |
      n = "5"
    pairs:
      - [n.zfill(3), '"005"']
      - ['n.center(3, "0")', '"050"']
      - [n.zfill(1), '"5"']
      - [n.zfill(), TypeError]
    explanation: '`width` is the length of the whole result. It has no default, so it must be given.'
