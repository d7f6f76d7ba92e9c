id: try-and-except
items:
  - id: catch-a-bad-age
    format: fill-gaps
    body: Print a message instead of crashing.
    code: |
      ____:
          age = int("ten")
      ____ ____:
          print("Digits, please")
    answer: [try, except, ValueError]
    distractors: [catch, TypeError]
    expectedOutput: Digits, please
    explanation: '`int()` raises a `ValueError` for text that it can''t convert, and `except` must name that class to catch it.'

  - id: stops-at-the-exception
    format: order-lines
    body: Only `Paying` should appear before the card is refused.
    code: |
      try:
          print("Paying")
          pin = int("12x4")
          print("Paid")
    trailingCode: |
      except ValueError:
          print("Refused")
    expectedOutput: |
      Paying
      Refused
    explanation: Lines before the exception run as usual. The rest of the `try` block is skipped.

  - id: wrong-exception-named
    format: select-line
    body: A missing room should print `Unknown`.
    code: |
      rooms = {"Ana": 12}
      try:
          print(rooms["Raj"])
      except ValueError:
          print("Unknown")
    expectedOutput: Unknown
    actualOutput: KeyError
    corrections:
      - {line: 4, code: 'except KeyError:'}
      - {line: 3, code: '    print(rooms.get("Raj", "Unknown"))'}
    explanation: 'A missing key raises a `KeyError`, and `except ValueError` lets that through.'

  - id: caught-or-not
    format: match-pairs
    code: |
      def read_int(text):
          try:
              return int(text)
          except ValueError:
              return 0
    pairs:
      - [read_int("4"), '4']
      - [read_int("4.0"), '0']
      - ['read_int([4])', TypeError]
    explanation: '`"4.0"` raises a `ValueError`, which is caught. A list raises a `TypeError`, which this `except` lets through.'
