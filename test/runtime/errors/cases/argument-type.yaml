- code: |
    n = input()
    for i in range(n):
        pass
  stdin:
    - '3'
  expected:
    title: Whole number needed
    message: '`n` holds the text `"3"`, but `range()` needs a whole number there. Convert it with `int(n)`.'
    line: 2
    entryId: int

- code: |
    items = [1]
    for i in range(items):
        pass
  expected:
    title: Whole number needed
    message: '`items` holds the list `[1]`, but `range()` needs a whole number there. Use
      `range(len(items))` for the positions, or loop over it without `range`.'
    line: 2
    entryId: for

- code: |
    names = ["a", "b"]
    names.pop("a")
  expected:
    title: Whole number needed
    message:
      '`"a"` is text, but `pop()` needs a whole number there. To remove an item by its value, use
      `.remove("a")`.'
    line: 2
    entryId: list-append

- code: |
    for i in range(10 / 2):
        print(i)
  expected:
    title: Whole number needed
    message:
      '`10 / 2` is a decimal number, but `range()` needs a whole number there. Use `int(10 / 2)`,
      or divide with `//` instead of `/`.'
    line: 1
    entryId: int

- code: |
    for i in range(0, 1, 0.1):
        print(i)
  expected:
    title: Whole number needed
    message: '`0.1` is a decimal number, but `range()` needs a whole number there. Work in whole
      numbers, and scale the result afterwards if you need decimals.'
    line: 1
    entryId: int

- code: |
    name = "al"
    print(name.split(",", " "))
  expected:
    title: Whole number needed
    message:
      '`" "` is text, but `split()` needs a whole number there. That last value is a count, so
      handle one piece of text per call.'
    line: 2
    entryId: int

- code: |
    n = 5.5
    print(round(n, 0.1))
  expected:
    title: Whole number needed
    message:
      '`0.1` is a decimal number, but `round()` needs a whole number there. It is the number of
      decimal places, as in `round(price, 2)`.'
    line: 2
    entryId: int

- code: |
    print(chr("a"))
  expected:
    title: Whole number needed
    message: '`"a"` is text, but `chr()` needs a whole number there. Check that it is the value you meant.'
    line: 1
    entryId: int

- code: |
    from datetime import date
    date("2025-01-01")
  expected:
    title: Whole number needed
    message:
      '`"2025-01-01"` is text, but `date()` needs a whole number there. Give the year, month and
      day as numbers, or read text with `date.fromisoformat()`.'
    line: 2
    entryId: datetime

- code: |
    open("a.txt", "w", "utf-8")
  expected:
    title: Whole number needed
    message: '`"utf-8"` is text, but `open()` needs a whole number there. Name the setting:
      `encoding="utf-8"`.'
    line: 1
    entryId: int

- code: |
    print(int("1 2".split()))
  expected:
    title: Converting a whole collection
    message: '`"1 2".split()` gives a list, but `int()` converts one piece of text or one number.
      Convert each item: `[int(item) for item in "1 2".split()]`.'
    line: 1
    entryId: type-conversion

- code: |
    print(int(1, 2))
  expected:
    title: Converting two values
    message:
      '`int()` converts one value at a time, and reads a second one as a setting. Convert each
      value in a call of its own.'
    line: 1
    entryId: type-conversion

- code: |
    numbers = [1, 2]
    print(", ".join(numbers))
  expected:
    title: join needs text items
    message:
      '`join()` only joins text, but the item at position 0 is a whole number. Convert the items:
      `.join(str(item) for item in numbers)`.'
    line: 2
    entryId: str-join

- code: |
    print("".join(5))
  expected:
    title: join needs a list
    message: '`join()` needs a list of text, and `5` is not one. Check what it holds, and pass a list.'
    line: 1
    entryId: str-join

- code: |
    n = 123
    print(len(n))
  expected:
    title: Value has no length
    message: '`n` holds the number `123`, which has no length. Use the number as it is, or count its
      digits with `len(str(n))`.'
    line: 2
    entryId: len

- code: |
    import csv
    rows = csv.reader(["a,b"])
    print(len(rows))
  expected:
    title: Value has no length
    message: '`rows` is a `_csv.reader` object, which has no length. Collect its items first:
      `len(list(rows))`.'
    line: 3
    entryId: len

- code: |
    class Dog:
        pass
  testCode: print(len(Dog()))
  expected:
    title: Value has no length
    message:
      One value here is a `Dog` object, which has no length. Give the class a `__len__` method,
      or measure one of its attributes.
    line: null
    entryId: dunder-len

- code: |
    board = [["x", "o"]]
    for line in board:
        print("|".join(board))
  expected:
    title: join needs text items
    message: '`join()` only joins text, but the item at position 0 is a list. Join one inner list at a time in a loop: `.join(line)`.'
    line: 3
    entryId: str-join
