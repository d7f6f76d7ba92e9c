id: validating-input
items:
  - id: ask-until-digits
    format: fill-gaps
    body: Keep asking until the answer is digits. Someone types `six`, `6.0`, then `6`.
    code: |
      age = input("Age? ")
      ____ ____ age.isdigit():
          age = input("Again: ")
    stdin: "six\n6.0\n6"
    answer: [while, not]
    distractors: [if, until]
    expectedOutput: "Age? six\nAgain: 6.0\nAgain: 6"
    explanation: '`while` checks every new answer. An `if` would ask again only once, and let `6.0` through.'

  - id: convert-when-safe
    format: order-lines
    body: Get a valid number and double it. Someone types `two`, then `2`.
    code: |
      text = input("Pairs? ")
      while not text.isdigit():
          text = input("Digits: ")
      print(int(text) * 2)
    stdin: "two\n2"
    expectedOutput: "Pairs? two\nDigits: 2\n4"
    explanation: Only a good answer gets past the loop, so that is where `int()` is safe.

  - id: guard-on-the-wrong-side
    format: select-line
    body: This should accept a number up to 8, and turn down anything else.
    code: |
      text = "lots"
      is_number = text.isdigit()
      if int(text) <= 8 and is_number:
          print("Booked")
      else:
          print("Try again")
    expectedOutput: Try again
    actualOutput: ValueError
    corrections:
      - { line: 3, code: 'if is_number and int(text) <= 8:' }
    explanation: Python reads `and` from left to right, and stops at a false side. Put the safe check first, so that `int()` never sees a word.

  - id: which-side-runs
    format: match-pairs
    code: |
      s = "ten"
      ok = s.isdigit()
    pairs:
      - ['ok and int(s) > 0', 'False']
      - ['int(s) > 0 and ok', ValueError]
      - ['not ok', 'True']
    explanation: When the left side of `and` is false, the right side never runs. Swap the sides, and `int()` meets the word first.
