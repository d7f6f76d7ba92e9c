- code: |
    name = "Al"
    print(f "Hi {name}")
  expected:
    title: Space before the quote
    message: The `f` must touch the opening quote. Write `print(f"Hi {name}")`.
    line: 2
    lessonId: f-strings

- code: |
    w = "abc"
    print(w[0-2:])
    print(w[1;2])
  expected:
    title: Slice needs a colon
    message: A slice has a colon between its positions, and ends just before the second one. Write
      `print(w[1:2])`.
    line: 3
    lessonId: slicing-strings

- code: |
    print("a", "b"), sep="-"
  expected:
    title: Setting outside the brackets
    message: '`sep="-"` is part of the call, so it goes inside the brackets. Write `print("a", "b",
      sep="-")`.'
    line: 1
    lessonId: printing-several-things

- code: |
    x = "5"
    y = (int)x
  expected:
    title: Conversion written incorrectly
    message: The brackets go around the value, not around `int`. Write `y = int(x)`.
    line: 2
    lessonId: converting-types

- code: |
    x = 2.5
    print(f{x})
  expected:
    title: f-string written incorrectly
    message: An f-string still needs its quotes. Write `print(f"{x}")`.
    line: 2
    lessonId: f-strings

- code: |
    x = 2.5
    print("Total {x}"f)
  expected:
    title: f-string written incorrectly
    message: The `f` goes before the opening quote. Write `print(f"Total {x}")`.
    line: 2
    lessonId: f-strings

- code: |
    w = "abc"
    print(w[0..2])
  expected:
    title: Slice needs a colon
    message: A slice has a colon between its positions, and ends just before the second one. Write
      `print(w[0:2])`.
    line: 2
    lessonId: slicing-strings

- code: |
    w = "abc"
    print(w[0 to 2])
  expected:
    title: Slice needs a colon
    message: A slice has a colon between its positions, and ends just before the second one. Write
      `print(w[0:2])`.
    line: 2
    lessonId: slicing-strings

- code: |
    w = "abc"
    print(w.replace("a" with "b"))
  expected:
    title: Word instead of comma
    message: '`replace()` takes the old text and the new text with a comma between them, not `with`.
      Write `print(w.replace("a", "b"))`.'
    line: 2
    lessonId: finding-and-replacing

- code: |
    def f(a int):
        return a
  expected:
    title: Type hint needs colon
    message: 'A colon joins a parameter to its type. Write `a: int`.'
    line: 1
    lessonId: docstrings-and-type-hints

- code: |
    def f(a -> int):
        return a
  expected:
    title: Type hint needs colon
    message: 'A colon joins a parameter to its type. Write `a: int`.'
    line: 1
    lessonId: docstrings-and-type-hints

- code: |
    from dataclasses import dataclass
    @dataclass
    class P:
        x: int,
        y: int
  expected:
    title: Comma after a field
    message: 'Each field has a line of its own, with no comma after it. Write `x: int`.'
    line: 4
    lessonId: dataclasses

- code: |
    digits = r "\d+"
  expected:
    title: Space before the quote
    message: The `r` must touch the opening quote. Write `digits = r"\d+"`.
    line: 1
    lessonId: regular-expressions

- code: |
    word = "tea"
    print(word[1;len(word) - 1])
  expected:
    title: Slice needs a colon
    message: A slice has a colon between its positions, and ends just before the second one. Write
      `print(word[1:len(word) - 1])`.
    line: 2
    lessonId: slicing-strings

- code: |
    for n, word in enumerate(["a"]), start=1:
        pass
  expected:
    title: Setting outside the brackets
    message: '`start=1` is part of the call, so it goes inside the brackets. Write `for n, word in
      enumerate(["a"], start=1):`.'
    line: 1
    lessonId: printing-several-things

- code: |
    age = 4
    fee = if age < 5 0 else 3
  expected:
    title: Choice in wrong order
    message: 'To choose between two values, put the first one before the `if`: `fee = a if condition
      else b`.'
    line: 2
    lessonId: else-and-elif
