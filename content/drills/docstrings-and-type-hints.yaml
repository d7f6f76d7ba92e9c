id: docstrings-and-type-hints
items:
  - id: hint-punctuation
    format: fill-gaps
    body: 'Add hints: the function takes a string and returns an integer.'
    code: |
      def count_letters(
          word____ str
      ) ____ int:
          return len(word)

      print(count_letters("plum"))
    answer: [':', '->']
    distractors: ['=>', return, is]
    expectedOutput: '4'
    explanation: A parameter's hint follows a colon. The hint for the return value follows an arrow, `->`.

  - id: docstring-goes-first
    format: order-lines
    body: Give the function a docstring, then show it.
    code: |
      def get_km(miles: float) -> float:
          """Convert miles to km."""
          km = miles * 1.6
    trailingCode: |2
          return km
      print(get_km.__doc__)
    expectedOutput: Convert miles to km.
    explanation: A string counts as a docstring only when it comes first in the body.

  - id: comment-is-no-docstring
    format: select-line
    body: This should show the function's description.
    code: |
      def get_hours(days: int) -> int:
          # Convert days to hours.
          return days * 24

      print(get_hours.__doc__)
    expectedOutput: Convert days to hours.
    actualOutput: None
    corrections:
      - { line: 2, code: '    """Convert days to hours."""' }
    explanation: Python throws comments away. A docstring, in triple quotes, stays attached to the function.

  - id: hints-convert-nothing
    format: match-pairs
    code: |
      def triple_size(n: int) -> int:
          """Return n times 3."""
          return n * 3
    pairs:
      - ['triple_size(2)', '6']
      - ['triple_size("2")', '"222"']
      - ['triple_size(2.5)', '7.5']
      - ['triple_size()', TypeError]
    explanation: Hints are for readers and tools. Python neither checks nor converts a value because of one, but it still needs the argument.
