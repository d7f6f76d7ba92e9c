- code: |
    age = input("Age? ")
    print(age + 1)
  stdin:
    - '31'
  expected:
    title: Text plus a number
    message:
      '`age` holds the text `"31"`, because `input()` always gives text. Turn it into a number
      with `int(age)`.'
    line: 2
    entryId: addition

- code: |
    age = 31
    print("Age: " + age)
  expected:
    title: Text plus a number
    message:
      '`age` holds the number `31`, and `+` only joins text to other text. Write `str(age)`, or
      use an f-string.'
    line: 2
    entryId: addition

- code: |
    code = "1234"
    print(code[2] + 1)
  expected:
    title: Text plus a number
    message: '`code[2]` holds the text `"3"`. Turn it into a number with `int(code[2])`.'
    line: 2
    entryId: addition

- code: |
    total = 0
    for i in range(2):
        total += input()
  stdin:
    - '1'
    - '2'
  expected:
    title: Text plus a number
    message: '`input()` gives text. Turn it into a number with `int(input())`.'
    line: 3
    entryId: addition

- code: |
    age = input()
    if age > 18:
        print("adult")
  stdin:
    - '20'
  expected:
    title: Text compared with number
    message:
      '`age` holds the text `"20"`, because `input()` always gives text. Turn it into a number
      with `int(age)`.'
    line: 2
    entryId: type-conversion

- code: |
    name = "al"
    if name > 5:
        pass
  expected:
    title: Text compared with number
    message: '`name` holds the text `"al"`. This needs a number, so check that it is the value you
      meant, or use its length: `len(name)`.'
    line: 2
    entryId: type-conversion

- code: |
    print("-" * (10 / 2))
  expected:
    title: Repeating a fractional amount
    message: '`10 / 2` is a decimal number, and `*` can only repeat something a whole number of
      times. Use `int()`, or divide with `//` instead of `/`.'
    line: 1
    entryId: multiplication

- code: |
    price = input()
    print(price * 1.2)
  stdin:
    - '2.5'
  expected:
    title: Maths with text
    message:
      '`price` holds the text `"2.5"`, because `input()` always gives text. Turn it into a number
      with `float(price)`.'
    line: 2
    entryId: type-conversion

- code: |
    a = input()
    b = input()
    print(a * b)
  stdin:
    - '2'
    - '3'
  expected:
    title: Maths with text
    message:
      Both sides of `*` are text, because `input()` always gives text. Turn each into a number
      with `int()` or `float()`.
    line: 3
    entryId: type-conversion

- code: |
    price = "4.50"
    print("Total", price * 2.0)
  expected:
    title: Maths with text
    message: '`price` holds the text `"4.50"`. Turn it into a number with `float(price)`.'
    line: 2
    entryId: type-conversion

- code: |
    a = 1
    b = 2
    print("Diff: " + str(a) - str(b))
  expected:
    title: Maths with text
    message: Both sides of `-` are text. Turn each into a number with `int()` or `float()`.
    line: 3
    entryId: type-conversion

- code: |
    name = "al"
    print(name - "a")
  expected:
    title: Maths with text
    message: Text cannot be subtracted. To remove part of it, use `.replace(part, "")`.
    line: 2
    entryId: str-replace

- code: |
    name = "al"
    print(name / 2)
  expected:
    title: Maths with text
    message: '`name` holds the text `"al"`. This needs a number, so check that it is the value you
      meant, or use its length: `len(name)`.'
    line: 2
    entryId: type-conversion

- code: |
    name = "al"
    print(name * "3")
  expected:
    title: Repeat count is text
    message: '`"3"` is text. Remove the quotes to make it a number.'
    line: 2
    entryId: multiplication

- code: |
    print(pow("a", 2))
  expected:
    title: Maths with text
    message: '`"a"` is text. This needs a number, so check that it is the value you meant, or use
      its length: `len("a")`.'
    line: 1
    entryId: type-conversion

- code: |
    n = input()
    print(n % 2)
  stdin:
    - '4'
  expected:
    title: Maths with text
    message:
      '`n` holds the text `"4"`, because `input()` always gives text. Turn it into a number with
      `int(n)`.'
    line: 2
    entryId: type-conversion

- code: |
    from pathlib import Path
    print("a" / "b")
  expected:
    title: Text is not a path
    message: '`/` only joins parts when one of them is a path, and both of these are text. Write
      `Path("a") / "b"`.'
    line: 2
    entryId: pathlib-path

- code: |
    title = "Menu"
    print("-" * title)
  expected:
    title: Repeat count is text
    message:
      '`title` holds the text `"Menu"`, but `*` needs to know how many times to repeat `"-"`. For
      one per character, write `len(title)`.'
    line: 2
    entryId: multiplication

- code: |
    code = "AB"
    print(code + 1)
  expected:
    title: Text plus a number
    message:
      '`code` holds the text `"AB"`, so `1` cannot be added to it. Check that `code` is the value
      you meant, or write `"1"` to join the two as text.'
    line: 2
    entryId: addition

- code: |
    weeks = "3"
    print(weeks * 7 + 2)
  expected:
    title: Text plus a number
    message: '`weeks` holds the text `"3"`. Turn it into a number with `int(weeks)`.'
    line: 2
    entryId: addition

- code: |
    weeks = "3"
    print(2 + (weeks * 7))
  expected:
    title: Text plus a number
    message: '`weeks` holds the text `"3"`. Turn it into a number with `int(weeks)`.'
    line: 2
    entryId: addition

- code: |
    town = "Hull"
    print(town - 2)
  expected:
    title: Maths with text
    message: '`town` holds the text `"Hull"`. For its length, write `len(town)`; to leave out
      characters, use a slice such as `town[1:]`.'
    line: 2
    entryId: type-conversion

- code: |
    town = "Hull"
    print(f"{town>12}")
  expected:
    title: Format needs a colon
    message: In an f-string, a colon comes before the format. Write `{town:>12}`.
    line: 2
    entryId: format-spec

- code: |
    kept = 0
    for letter in "tea":
        kept += letter
  expected:
    title: Text plus a number
    message:
      '`letter` holds the text `"t"`, but `kept` is a number. To collect text, start with `kept =
      ""`; to count, add `1`.'
    line: 3
    entryId: addition

- code: |
    print("=" * "8")
  expected:
    title: Repeat count is text
    message: '`"8"` is text. Remove the quotes to make it a number.'
    line: 1
    entryId: multiplication

- code: |
    miles = "3"
    print(miles * 1.6)
  expected:
    title: Maths with text
    message: '`miles` holds the text `"3"`. Turn it into a number with `float(miles)`.'
    line: 2
    entryId: type-conversion

- code: |
    name = "Al"
    name.replace("A", "a")
    print(name + 1)
  expected:
    title: Text plus a number
    message:
      '`name` holds the text `"Al"`, so `1` cannot be added to it. Check that `name` is the value
      you meant, or write `"1"` to join the two as text.'
    line: 3
    entryId: addition

- code: |
    start = "2025-03-01"
    end = "2025-03-09"
    print(end - start)
  expected:
    title: Maths with text
    message: These dates are still text, which cannot be subtracted. Convert each one with
      `date.fromisoformat()` first.
    line: 3
    entryId: type-conversion

- code: |
    code = "40721"
    print(code > 4)
  expected:
    title: Text compared with number
    message: '`code` holds the text `"40721"`. Turn it into a number with `int(code)`. If you meant its length, use `len(code)`.'
    line: 2
    entryId: type-conversion

- code: |
    pi = "3.14"
    r = 2.5
    print(pi * r ** 2)
  expected:
    title: Maths with text
    message: '`pi` holds the text `"3.14"`. Turn it into a number with `float(pi)`.'
    line: 3
    entryId: type-conversion

- code: |
    pi = "3.14"
    r = 2.5
    print(r ** 2 * pi)
  expected:
    title: Maths with text
    message: '`pi` holds the text `"3.14"`. Turn it into a number with `float(pi)`.'
    line: 3
    entryId: type-conversion

- code: |
    low, x, high = 1, 5, "9"
    print(low <= x <= high)
  expected:
    title: Text compared with number
    message: '`high` holds the text `"9"`. Turn it into a number with `int(high)`.'
    line: 2
    entryId: type-conversion

- code: |
    low, x, high = "1", 5, 9
    if low <= x <= high:
        pass
  expected:
    title: Text compared with number
    message: '`low` holds the text `"1"`. Turn it into a number with `int(low)`.'
    line: 2
    entryId: type-conversion

- code: |
    low, x, high = 1, 5, "9"
    while 0 < low < x <= high:
        x += 1
  expected:
    title: Text compared with number
    message: '`high` holds the text `"9"`. Turn it into a number with `int(high)`.'
    line: 2
    entryId: type-conversion
