- code: |
    prices = {
        "tea": 2
        "jam": 3
    }
  expected:
    title: Missing comma
    message: The entries of a dictionary need commas between them. Add one before `"jam"`.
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
    message:
      '`John` and `Smith` have nothing between them. If they are text, put quotes around them; if
      not, add an operator.'
    line: 1
    entryId: comma

- code: |
    price = 5 dollars
  expected:
    title: Missing comma or operator
    message:
      '`5` and `dollars` have nothing between them. If `dollars` is a unit or a note, remove it
      or put `#` before it; if not, add an operator.'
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
