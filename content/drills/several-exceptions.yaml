id: several-exceptions
items:
  - id: one-block-for-both
    format: fill-gaps
    body: Catch both failures with one block.
    code: |
      for data in [[], {}]:
          try:
              print(data[0])
          except ____ ____ error:
              print("Empty")
    answer: [LookupError, as]
    distractors: [KeyError, IndexError, in]
    expectedOutput: |
      Empty
      Empty
    explanation: '`LookupError` is the parent of `IndexError` and `KeyError`, so it catches both. `as` names the exception object.'

  - id: reply-to-each
    format: order-lines
    body: Give each problem its own reply.
    leadingCode: |
      for text in ["0", "x"]:
          try:
              print(6 / int(text))
    code: |2
          except ValueError:
              print("Not a number")
          except Exception:
              print("Other problem")
    expectedOutput: |
      Other problem
      Not a number
    explanation: Python runs the first `except` that fits. `Exception` fits nearly everything, so it goes last.

  - id: or-is-not-a-tuple
    format: select-line
    body: This should survive both bad text and a missing value.
    code: |
      age = None
      try:
          print(int(age))
      except ValueError or TypeError:
          print("Skipped")
    expectedOutput: Skipped
    actualOutput: TypeError
    corrections:
      - {line: 4, code: 'except (ValueError, TypeError):'}
    explanation: '`or` picks just the first class. To catch several, list them in a tuple.'

  - id: which-block-answers
    format: match-pairs
    code: |
      def cut_pie(text):
          try:
              return 8 // int(text)
          except ValueError:
              return "A"
          except Exception:
              return "B"
    pairs:
      - [cut_pie("4"), '2']
      - [cut_pie("four"), '"A"']
      - [cut_pie("0"), '"B"']
      - [cut_pie("9"), '0']
    explanation: Bad text raises a `ValueError`. Dividing by zero raises something else, which falls through to the general block.
