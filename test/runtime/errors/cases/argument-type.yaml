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
    entryId: type-error

- code: |
    items = [1]
    for i in range(items):
        pass
  expected:
    title: Whole number needed
    message: '`items` holds the list `[1]`, but `range()` needs a whole number there. Use
      `range(len(items))` for the positions, or loop over it without `range`.'
    line: 2
    entryId: type-error

- code: |
    names = ["a", "b"]
    names.pop("a")
  expected:
    title: Whole number needed
    message:
      '`"a"` is text, but `pop()` needs a whole number there. To remove an item by its value, use
      `.remove("a")`.'
    line: 2
    entryId: type-error

- code: |
    for i in range(10 / 2):
        print(i)
  expected:
    title: Whole number needed
    message:
      '`10 / 2` is a decimal number, but `range()` needs a whole number there. Use `int(10 / 2)`,
      or divide with `//` instead of `/`.'
    line: 1
    entryId: type-error

- code: |
    for i in range(0, 1, 0.1):
        print(i)
  expected:
    title: Whole number needed
    message: '`0.1` is a decimal number, but `range()` needs a whole number there. Work in whole
      numbers, and scale the result afterwards if you need decimals.'
    line: 1
    entryId: type-error

- code: |
    name = "al"
    print(name.split(",", " "))
  expected:
    title: Whole number needed
    message:
      '`" "` is text, but `split()` needs a whole number there. That last value is a count, so
      handle one piece of text per call.'
    line: 2
    entryId: type-error

- code: |
    n = 5.5
    print(round(n, 0.1))
  expected:
    title: Whole number needed
    message:
      '`0.1` is a decimal number, but `round()` needs a whole number there. It is the number of
      decimal places, as in `round(price, 2)`.'
    line: 2
    entryId: type-error

- code: |
    print(chr("a"))
  expected:
    title: Whole number needed
    message: '`"a"` is text, but `chr()` needs a whole number there. Check that it is the value you meant.'
    line: 1
    entryId: type-error

- code: |
    from datetime import date
    date("2025-01-01")
  expected:
    title: Whole number needed
    message:
      '`"2025-01-01"` is text, but `date()` needs a whole number there. Give the year, month and
      day as numbers, or read text with `date.fromisoformat()`.'
    line: 2
    entryId: type-error

- code: |
    open("a.txt", "w", "utf-8")
  expected:
    title: Whole number needed
    message: '`"utf-8"` is text, but `open()` needs a whole number there. Name the setting:
      `encoding="utf-8"`.'
    line: 1
    entryId: type-error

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
    title: A list is needed
    message: '`join()` needs a list, and `5` does not give it one. Check what it holds, and use
      square brackets or `list()`.'
    line: 1
    entryId: iterable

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
    entryId: len

- code: |
    board = [["x", "o"]]
    for line in board:
        print("|".join(board))
  expected:
    title: join needs text items
    message: '`join()` only joins text, but the item at position 0 is a list. Join one inner list at a time in a loop: `.join(line)`.'
    line: 3
    entryId: str-join

- code: |
    import json
    json.loads({"a": 1})
  expected:
    title: Wrong json function
    message:
      '`json.loads()` reads text, but was given a dictionary. To turn data into JSON text, use
      `json.dumps()`.'
    line: 2
    entryId: json-loads

- code: |
    open(["a.txt"])
  expected:
    title: File name needed
    message: '`["a.txt"]` is a list, but `open()` needs the name of a file. Give it text, such as
      `"notes.txt"`.'
    line: 1
    entryId: open

- code: |
    open("a.txt", "wb").write("hi")
  expected:
    title: Text and bytes mixed
    message:
      Text and raw bytes cannot be mixed. Convert with `.encode()` or `.decode()`, or leave the
      `b` out of the mode if this is a text file.
    line: 1
    entryId: encoding

- code: |
    price = "2.5"
    print(round(price))
  expected:
    title: Number needed
    message: '`price` holds the text `"2.5"`, but `round()` needs a number. Convert it with `float(price)`.'
    line: 2
    entryId: type-conversion

- code: |
    print(1 in "123")
  expected:
    title: Searching text for non-text
    message: '`1` is a whole number, but `in` can only look for text inside text. Write `str(1)`.'
    line: 1
    entryId: in

- code: |
    score = 5
    open("a.txt", "w").write(score)
  expected:
    title: Text needed
    message: '`score` holds the number `5`, but `write()` needs text. Convert it with `str(score)`.'
    line: 2
    entryId: type-conversion

- code: |
    with open("a.txt", "w") as f:
        f.write(["a", "b"])
  expected:
    title: Text needed
    message:
      '`["a", "b"]` is a list, but `write()` needs text. Pass one item at a time, or `join` the
      items first.'
    line: 2
    entryId: type-conversion

- code: |
    print(ord("ab"))
  expected:
    title: One character needed
    message: '`ord()` needs exactly one character here, and this text has a different length. Pass a
      single character.'
    line: 1
    entryId: ord

- code: |
    print(isinstance(1, "int"))
  expected:
    title: isinstance needs a type
    message:
      '`"int"` is not a type, and `isinstance()` needs one there. Use a bare class name such as
      `int`, or several in round brackets.'
    line: 1
    entryId: isinstance

- code: |
    from collections import defaultdict
    counts = defaultdict(0)
  expected:
    title: Function needed
    message:
      '`defaultdict()` needs a function that makes the value, not the value itself. Pass a name
      without brackets, such as `int` or `list`.'
    line: 2
    entryId: collections-defaultdict

- code: |
    print("%s is %d" % "Al")
  expected:
    title: Percent placeholders mismatch
    message: The `%s` and `%d` placeholders in this text do not match the values after `%`. Give one
      value of the right type for each, in round brackets, or use an f-string.
    line: 1
    entryId: f-string

- code: |
    with open("a.json", "w") as file:
        file.write({"age": 30})
  expected:
    title: Text needed
    message: '`{"age": 30}` is a dictionary, but `write()` needs text. Save it with `json.dump(data,
      file)`, or write one value at a time.'
    line: 2
    entryId: type-conversion

- code: |
    age = 30
    print(isinstance(int, age))
  expected:
    title: isinstance needs a type
    message: The value comes first and the type second. Write `isinstance(age, int)`.
    line: 2
    entryId: isinstance
