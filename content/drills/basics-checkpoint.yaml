id: basics-checkpoint
items:
  - id: minutes-from-text
    format: fill-gaps
    body: Turn the typed minutes into hours and minutes.
    code: |
      total = ____("135")
      hours = total ____ 60
      rest = total ____ 60
      print(f"{hours}h {rest}m")
    answer: [int, '//', '%']
    distractors: [float, '/']
    expectedOutput: '2h 15m'
    explanation: '`int` makes a whole number from the text. `//` counts the full hours, and `%` gives the minutes left over.'

  - id: read-calculate-print
    format: order-lines
    body: Stamps cost 1.50 each. Someone types `3`.
    code: |
      count = input("Stamps? ")
      count = int(count)
      cost = count * 1.5
      print(f"Pay {cost:.2f}")
    stdin: '3'
    expectedOutput: "Stamps? 3\nPay 4.50"
    explanation: Read, convert, calculate, print. The answer is a string until `int` converts it, so the sum must wait.

  - id: luggage-tag
    format: select-line
    body: A luggage tag is the city's first three letters in capitals, then the number of bags.
    code: |
      city = " madrid".rstrip()
      code = city[:3].upper()
      bags = int("2")
      print(f"[{code}-{bags}]")
    expectedOutput: '[MAD-2]'
    actualOutput: '[ MA-2]'
    corrections:
      - { line: 1, code: 'city = " madrid".strip()' }
      - { line: 2, code: 'code = city.strip()[:3].upper()' }
    explanation: '`rstrip()` trims only the right end. The space on the left stayed, and counted as one of the three characters.'

  - id: text-or-number
    format: match-pairs
    code: |
      size = "12"
    pairs:
      - ['size * 2', '"1212"']
      - ['int(size) * 2', '24']
      - ['len(size) * 2', '4']
      - ['size[1] * 2', '"22"']
    explanation: '`*` repeats a string but multiplies a number. `int` and `len` return numbers, while an index gives a string.'
