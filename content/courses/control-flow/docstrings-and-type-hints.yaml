id: docstrings-and-type-hints
title: Docstrings and type hints
xp: 10
introducedConcepts: [syntax:annotation]
steps:
  - id: label-the-jar
    kind: code
    title: A note for next month
    body: |
      In a month, will you remember whether this function works in miles or
      kilometres?

      A **docstring** is a description in triple quotes, placed first in the
      body. Say what the function does, and mention whatever the name can't,
      such as units.

      Unlike a comment, it stays attached to the function, so code editors can
      show it. You can read it through `.__doc__`, with two underscores on
      each side.
    code: |
      def get_pace(minutes, distance):
          """Return minutes per km."""
          return minutes / distance

      print(get_pace(30, 5))
      print(get_pace.__doc__)
    expectedOutput: |
      6.0
      Return minutes per km.

  - id: most-useful-docstring
    kind: quiz
    title: Which docstring helps most?
    body: A cook wants to use this function without reading its body.
    code: |
      def get_roasting_time(weight):
          """____"""
          return weight * 45 + 20
    choices:
      - Multiply weight by 45 and then add 20 to it.
      - This function gets the roasting time.
      - Return oven minutes for weight in kg.
      - Written by Callum, and tested at Christmas.
    correctIndex: 2
    explanation: It tells the caller what to pass in and what comes back, including the units, which the code alone can't.
    choiceExplanations:
      - That repeats the code. Is the weight in grams? Is the answer in hours?
      - The name already says that much.
      - ''
      - Good to know, but it doesn't help anyone to call the function.

  - id: place-the-docstring
    kind: quiz
    format: order-lines
    title: Place the docstring
    body: Build the function so that Python can find its description.
    code: |
      def get_tip(bill):
          """Return 10% of bill."""
          tip = bill / 10
          return tip
    trailingCode: |
      print(get_tip(40))
      print(get_tip.__doc__)
    expectedOutput: |
      4.0
      Return 10% of bill.
    explanation: A string is a docstring only when it comes first in the body. Anywhere else, `__doc__` is `None`.

  - id: comment-to-docstring
    kind: exercise
    title: Keep the promise
    body: |
      Programmers often write the description first and the code second. Turn
      this comment into a docstring, in any words you like. Then replace `pass`
      with code that does what it says.

      `count_boxes(20)` returns `3`, because two eggs don't fill a fourth box.
    starterCode: |
      def count_boxes(eggs):
          # Count full boxes of 6 eggs.
          pass
    solution: |
      def count_boxes(eggs):
          """Count full boxes of 6 eggs."""
          return eggs // 6
    incorrectSolutions:
      - |
        def count_boxes(eggs):
            # Count full boxes of 6 eggs.
            return eggs // 6
      - |
        def count_boxes(eggs):
            """Count full boxes of 6 eggs."""
            return round(eggs / 6)
    tests:
      - { testCode: 'print(count_boxes(20))', expectedStdout: '3' }
      - testCode: |
          text = count_boxes.__doc__
          print("Docstring:", bool(text))
        expectedStdout: 'Docstring: True'
      - { testCode: 'print(count_boxes(5))', expectedStdout: '0', hidden: true }
      - { testCode: 'print(count_boxes(12))', expectedStdout: '2', hidden: true }
    hints:
      - A docstring is a string, so it has quotes and no `#`.
      - Put `"""` at both ends of the sentence. For the body, you need whole division.
      - Under the docstring, write `return eggs // ...`.

  - id: type-hints
    kind: code
    title: What goes in, what comes out
    body: |
      A **type hint** says what type of value is expected. After a parameter,
      write a colon and a type such as `str`, `int`, `float` or `bool`.

      For the return value, put an arrow, `->`, and a type before the final
      colon. Type the arrow as a minus sign and a greater-than sign.

      Line 1 now reads: "give me a whole number, and I'll give you a string".
    code: |
      def make_stars(count: int) -> str:
          return "*" * count

      print(make_stars(4))
    expectedOutput: |
      ****

  - id: hints-are-notes
    kind: text
    title: Notes, not guards
    body: |
      Python itself doesn't act on hints when it runs your code. They are for
      people, and for tools on a computer that look for mistakes before a
      program runs.

      Two more forms you will meet: a default value goes **after** the hint,
      and a function that returns nothing is marked `-> None`.

      ```python
      def ring_bell(times: int = 1) -> None:
          print("Ding! " * times)

      ring_bell()
      ```

      ```output
      Ding!
      ```

  - id: hint-ignored
    kind: quiz
    title: What does this print?
    body: The caller has ignored the hint.
    code: |
      def double_order(size: int) -> int:
          return size * 2

      print(double_order("12"))
    isOutputPrediction: true
    choices: ['24', '1212', 'TypeError', 'None']
    correctIndex: 1
    explanation: A hint neither converts nor rejects a value. `size` is still the string `"12"`, and multiplying a string repeats it.
    choiceExplanations:
      - That would need a call to `int()`. Does a hint change the value?
      - ''
      - A checking tool would complain, but does Python itself enforce hints?
      - The function does reach its `return`, so a value comes back.

  - id: add-the-hints
    kind: exercise
    title: Add the type hints
    body: |
      This function works: `is_long("hello")` returns `False`, because the
      text fits in one 160-character message.

      Add a type hint for the parameter and another for the return value. Keep
      the names and the body as they are. **Check** reads your type hints as
      well as calling the function.
    starterCode: |
      def is_long(text):
          return len(text) > 160
    solution: |
      def is_long(text: str) -> bool:
          return len(text) > 160
    incorrectSolutions:
      - |
        def is_long(text: str) -> int:
            return len(text) > 160
      - |
        def is_long(text: str):
            return len(text) > 160
    tests:
      - { testCode: 'print(is_long("hello"))', expectedStdout: 'False' }
      - testCode: |
          # Read the type hint of text.
          hints = is_long.__annotations__
          print(hints.get("text"))
        expectedStdout: "<class 'str'>"
      - testCode: |
          # Read the return type hint.
          hints = is_long.__annotations__
          print(hints.get("return"))
        expectedStdout: "<class 'bool'>"
      - testCode: |
          print(is_long("a" * 160))
          print(is_long("a" * 161))
        expectedStdout: "False\nTrue"
        hidden: true
    hints:
      - What type is `"hello"`? And what type does a comparison produce?
      - The parameter's type follows a colon. The return type follows `->`, after the closing bracket.
      - 'Line 1 becomes `def is_long(text: str) -> ...:`.'

cards:
  - id: docstring-position
    stepId: label-the-jar
    front: Where does a function's docstring go?
    back: First in the body, straight under the `def` line, in triple quotes.
  - id: arrow
    stepId: type-hints
    front: What does `-> float` mean in a `def` line?
    back: It is a type hint, saying that the function is meant to return a float.
  - id: not-enforced
    stepId: hint-ignored
    front: Does Python stop you from passing a string to a parameter that is hinted as `int`?
    back: No. Type hints guide people and checking tools. Python doesn't enforce them.
