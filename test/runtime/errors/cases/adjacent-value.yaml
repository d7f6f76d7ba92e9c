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
    message: Python writes `x` as `*`. Write `area = 3 * 4`.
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
    message: Python writes `x` as `*`. Write `print("-" * 10)`.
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

- code: |
    prices = {
        "tea": 2
        "jam": 3
    }
  expected:
    title: Missing comma or operator
    message: '`2` and `"jam"` have nothing between them. Add a comma at the end of line 2.'
    line: 2
    entryId: comma

- code: |
    prices = {"tea": 2, "jam" 3}
  expected:
    title: Key without a value
    message:
      'Each entry of a dictionary needs a key, a colon and a value, as in `{"tea": 2, "jam": 3}`.
      One entry here lacks its colon or its value.'
    line: 1
    entryId: dictionary

- code: |
    name = "al"
    print(name upper())
  expected:
    title: Missing dot
    message: A dot joins `upper` to what it belongs to. Write `print(name.upper())`.
    line: 2
    entryId: dot-notation

- code: |
    age = 5
    print("Age:" age)
  expected:
    title: Missing comma or operator
    message:
      '`"Age:"` and `age` have nothing between them. Add a comma, as in `print("Age:", age)`, or
      an operator such as `+`.'
    line: 2
    entryId: comma

- code: |
    items = [1, 2 3]
  expected:
    title: Missing comma or operator
    message: '`2` and `3` have nothing between them. Add a comma, as in `items = [1, 2, 3]`, or an
      operator such as `+`.'
    line: 1
    entryId: comma

- code: |
    x = 1
    if x 5:
        pass
  expected:
    title: Missing comma or operator
    message: '`x` and `5` have nothing between them. Add a comparison such as `==`, or join two
      conditions with `and` or `or`.'
    line: 2
    entryId: equal

- code: |
    name = John Smith
  expected:
    title: Missing comma or operator
    message: '`John` and `Smith` have nothing between them. Add an operator such as `+` or `*`, put
      quotes around text, or put `#` before a note.'
    line: 1
    entryId: comma

- code: |
    price = 5 dollars
  expected:
    title: Missing comma or operator
    message: '`5` and `dollars` have nothing between them. Add an operator such as `+` or `*`, put
      quotes around text, or put `#` before a note.'
    line: 1
    entryId: comma

- code: |
    x = (1 + 2)3
  expected:
    title: Missing comma or operator
    message: '`(1 + 2)` and `3` have nothing between them. Add an operator such as `+` or `*`.'
    line: 1
    entryId: comma

- code: |
    x = 5
    print(x) print(x)
  expected:
    title: Two instructions, one line
    message: This line holds two instructions. Start a new line before `print`.
    line: 2
    entryId: statement

- code: |
    n = 3
    print(
        "Total:",
        n
        "items",
    )
  expected:
    title: Missing comma or operator
    message: '`n` and `"items"` have nothing between them. Add a comma at the end of line 4. Python
      noticed it on line 5.'
    line: 4
    entryId: comma

- code: |
    print("Hello")print("there")
  expected:
    title: Two instructions, one line
    message: This line holds two instructions. Start a new line before `print`.
    line: 1
    entryId: statement

- code: |
    a = "y"
    if a endswith ".a":
        print(a)
  expected:
    title: Missing dot
    message: '`endswith` is a method, so it needs a dot and brackets. Write `a.endswith(".a")`.'
    line: 2
    entryId: dot-notation

- code: |
    first_name = "Al"
    print(1, first name)
  expected:
    title: Space in a name
    message: A name cannot contain spaces. Write `first_name`.
    line: 2
    entryId: identifier

- code: |
    cost = 4
    print("Cost") cost
  expected:
    title: Missing comma or operator
    message:
      '`print("Cost")` and `cost` have nothing between them. To show both, put them inside the
      brackets with a comma between them.'
    line: 2
    entryId: comma

- code: |
    cost = 4
    print(cost pounds)
  expected:
    title: Missing comma or operator
    message: '`cost` and `pounds` have nothing between them. Put a comma or an operator between two
      values, and quotes around any words that are text.'
    line: 2
    entryId: comma

- code: |
    name = "Al"
    if name ends with "l":
        pass
  expected:
    title: Missing dot
    message: '`endswith` is a method, so it needs a dot and brackets. Write `name.endswith("l")`.'
    line: 2
    entryId: dot-notation

- code: |
    for n in range(9): n % 3 print n
  expected:
    title: Two instructions, one line
    message: This line holds two instructions. Start a new line before `print`.
    line: 1
    entryId: statement

- code: |
    match = 5 print(match)
  expected:
    title: Two instructions, one line
    message: This line holds two instructions. Start a new line before `print`.
    line: 1
    entryId: statement

- code: |
    match["score"] = 5 print(match)
  expected:
    title: Two instructions, one line
    message: This line holds two instructions. Start a new line before `print`.
    line: 1
    entryId: statement

- code: |
    case //= 2 print(case)
  expected:
    title: Two instructions, one line
    message: This line holds two instructions. Start a new line before `print`.
    line: 1
    entryId: statement
