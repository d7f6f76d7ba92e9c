- code: |
    This program adds two numbers
  expected:
    title: Sentence read as code
    message:
      Python tries to run these words as code. Start the line with `#` if it is a note, or put it
      in `print("…")` to show it.
    line: 1
    entryId: comment

- code: |
    print("She said "hello" to me")
  expected:
    title: Quote ends text early
    message:
      The `"` before `hello` ends your text. To keep it as part of the text, write `\"`, or put
      the other kind of quotes around the whole text.
    line: 1
    entryId: string-literal

- code: |
    names = ["Al, "Bo, "Cy"]
  expected:
    title: Quote ends text early
    message: A quote is missing on this line, so text and code have swapped places. Check that each
      piece of text has a quote at both ends.
    line: 1
    entryId: string-literal

- code: |
    x = lambda a, b a + b
  expected:
    title: lambda written incorrectly
    message: 'A `lambda` lists its parameters without brackets, then a colon, then the result. For
      example: `lambda a, b: a + b`.'
    line: 1
    entryId: lambda

- code: |
    x = [1, 2, 3]
    print(x.0)
  expected:
    title: Number after a dot
    message:
      A dot cannot be followed by a number. To get an item, write `x[0]`; to separate two values,
      use a comma.
    line: 2
    entryId: index

- code: |
    print("Line 1" /n "Line 2")
  expected:
    title: Slash instead of backslash
    message: 'A new line is written `\n`, with a backslash, and goes inside the quotes. For example:
      `"one\ntwo"`.'
    line: 1
    entryId: escape-sequence

- code: |
    version = 1.2.3
  expected:
    title: Number written incorrectly
    message:
      A number cannot contain spaces or more than one dot. Write `1.2.3` without them, or put it
      in quotes as text.
    line: 1
    entryId: number-literal

- code: |
    area = 3 x 4
  expected:
    title: Word instead of operator
    message: Python writes `x` as `*`. Try `area = 3 * 4`.
    line: 1
    entryId: equal

- code: |
    temp = 20
    if temp between 10 and 20:
        print("mild")
  expected:
    title: Word instead of operator
    message: Python has no `between`. Chain two comparisons instead, as in `10 <= age <= 20`.
    line: 2
    entryId: equal

- code: |
    a = "y"
    if a contains "y":
        print("ok")
  expected:
    title: Word instead of operator
    message: Python tests this with `in`, and the part comes first. Write `"y" in a`.
    line: 2
    entryId: equal

- code: |
    x = 1
    if x is greater than 5:
        pass
  expected:
    title: Word instead of operator
    message: Python compares with symbols, not words. Use `>`, `<`, `>=`, `<=`, `==` or `!=`.
    line: 2
    entryId: equal

- code: |
    w = "abc"
    print("-" x 10)
  expected:
    title: Word instead of operator
    message: Python writes `x` as `*`. Try `print("-" * 10)`.
    line: 2
    entryId: equal

- code: |
    def f(a):
        Returns the double of a
        return a
  expected:
    title: Sentence read as code
    message:
      Python tries to run these words as code. Start the line with `#` if it is a note, or put it
      in `print("…")` to show it.
    line: 2
    entryId: comment

- code: |
    size = 3
    if size instanceof int:
        pass
  expected:
    title: Word instead of operator
    message: '`isinstance` is a function, so both values go in its brackets. Write `isinstance(size, int)`.'
    line: 2
    entryId: equal

- code: |
    size = 3
    if size is above 2:
        pass
  expected:
    title: Word instead of operator
    message: Python compares with symbols, not words. Use `>`, `<`, `>=`, `<=`, `==` or `!=`.
    line: 2
    entryId: equal

- code: |
    if 1 to 5:
        pass
  expected:
    title: Word instead of operator
    message: Python has no `to`. Chain two comparisons instead, as in `10 <= age <= 20`.
    line: 1
    entryId: equal

- code: |
    total = 0
    add 5 to total
  expected:
    title: Sentence read as code
    message:
      Python tries to run these words as code. Start the line with `#` if it is a note, or put it
      in `print("…")` to show it.
    line: 2
    entryId: comment

- code: |
    def greet():
        ""Say hello""
  expected:
    title: Quote ends text early
    message:
      Two quotes in a row open and close an empty text. Use a single `"` at each end, or three
      for a docstring.
    line: 2
    entryId: string-literal
