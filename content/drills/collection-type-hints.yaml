id: collection-type-hints
items:
  - id: fit-the-hint
    format: fill-gaps
    body: Give the variable a value that fits its hint.
    code: |
      row: tuple[str, int]
      row = (____, ____)
      print(row[0].upper(), row[1] + 1)
    answer: ['"figs"', '3']
    distractors: ['"3"', '3.0']
    expectedOutput: FIGS 4
    explanation: '`tuple[str, int]` gives the type of each position: first a string, then an integer.'

  - id: check-for-none
    format: order-lines
    body: |
      The hint says that `age` may be missing. Deal with that before you use
      it.
    leadingCode: |
      def show(age: int | None) -> str:
    code: |2
          if age is None:
              return "Unknown"
          months = age * 12
          return f"{months} months"
    trailingCode: |
      print(show(None), show(2))
    expectedOutput: Unknown 24 months
    explanation: '`int | None` is a reminder to handle `None` before treating the value as a number.'

  - id: breaks-the-list-hint
    format: select-line
    body: The hint is right. Find the line that breaks it.
    code: |
      typed = "7"
      laps: list[int] = [4]
      laps.append(typed)
      print(sum(laps))
    expectedOutput: '11'
    actualOutput: TypeError
    corrections:
      - { line: 1, code: typed = 7 }
      - { line: 3, code: laps.append(int(typed)) }
    explanation: Python lets a string into a `list[int]`, and the trouble comes later. Hints don't convert or check anything.

  - id: types-inside
    format: match-pairs
    code: |
      runs: dict[str, list[float]]
      runs = {"Mo": [5.5]}
      def kind(value):
          return type(value).__name__
      mo = runs["Mo"]
    pairs:
      - [kind(runs), '"dict"']
      - [kind(mo), '"list"']
      - ['kind(mo[0])', '"float"']
      - [kind(min(runs)), '"str"']
    explanation: 'Read a hint from the outside in: a dictionary, with string keys, whose values are lists of floats.'
