- code: |
    n = int(input())
  stdin:
    - ''
  expected:
    title: Text is not numeric
    message: '`int()` cannot turn the text `""` into a number. It is blank, like an empty answer or
      line, so check that there is something in it first.'
    line: 1
    entryId: value-error

- code: |
    n = int("3.5")
  expected:
    title: Text is not numeric
    message: '`int()` cannot turn the text `"3.5"` into a number. It only reads whole numbers in
      plain digits, so use `float()` instead.'
    line: 1
    entryId: value-error

- code: |
    n = int(input())
  stdin:
    - ten
  expected:
    title: Text is not numeric
    message: '`int()` cannot turn the text `"ten"` into a number. Answer with digits, or check the
      answer before you convert it.'
    line: 1
    entryId: value-error

- code: |
    n = float("£4.50")
  expected:
    title: Text is not numeric
    message:
      '`float()` cannot turn the text `"£4.50"` into a number. Remove everything that is not part
      of the number first, for example with `.replace()` or `.split()`.'
    line: 1
    entryId: value-error

- code: |
    try:
        int("a")
    except ValueError:
        raise
  expected:
    title: Text is not numeric
    message:
      '`int()` cannot turn the text `"a"` into a number. Check that this is the value you meant,
      and skip any heading or other text.'
    line: 2
    entryId: value-error

- code: |
    a = float(input())
  stdin:
    - 3,5
  expected:
    title: Text is not numeric
    message:
      '`float()` cannot turn the text `"3,5"` into a number. A number cannot contain a comma, so
      remove it, swap it for a dot, or split the text there.'
    line: 1
    entryId: value-error

- code: |
    try:
        x = int(input())
    except TypeError:
        print("no")
  stdin:
    - a
  expected:
    title: Text is not numeric
    message:
      '`int()` cannot turn the text `"a"` into a number. Answer with digits, or check the answer
      before you convert it. The `try` on line 1 only catches `TypeError`, not this `ValueError`.'
    line: 2
    entryId: value-error

- code: |
    n = int("a")
    try:
        print(n)
    except ValueError:
        print("no")
  expected:
    title: Text is not numeric
    message:
      '`int()` cannot turn the text `"a"` into a number. Check that this is the value you meant,
      and skip any heading or other text. This line is outside the `try` on line 2, so its `except`
      cannot catch the error.'
    line: 1
    entryId: value-error

- code: |
    a, b = int(input()).split()
  stdin:
    - 1 2
  expected:
    title: Text is not numeric
    message: '`int()` cannot turn the text `"1 2"` into a number. It holds several numbers, so
      `.split()` it and convert each part.'
    line: 1
    entryId: value-error

- code: |
    int("12", 2)
  expected:
    title: Wrong digit for base
    message:
      The second value of `int()` is a number base, and `"12"` is not a number in base 2. For an
      ordinary number, leave the base out.
    line: 1
    entryId: int

- code: |
    price = "2.5"
    print(f"{price:.2f}")
  expected:
    title: Format does not fit
    message:
      '`price` holds the text `"2.5"`, which the format `f` does not fit. Turn it into a number
      first with `float(price)` or `int(price)`.'
    line: 2
    entryId: format-spec

- code: |
    n = 5.5
    print(f"{n:d}")
  expected:
    title: Format does not fit
    message:
      '`n` holds the decimal number `5.5`, which the format `d` does not fit. Use a format such
      as `.0f` or `.2f`.'
    line: 2
    entryId: format-spec

- code: |
    price = 2.5
    print(f"{price:2.f}")
  expected:
    title: Format written incorrectly
    message: 'Python cannot read the format in `{price:2.f}`. After the colon come alignment, width,
      comma and decimals, in that order: `{price:>8,.2f}`.'
    line: 2
    entryId: format-spec

- code: |
    int("2e3")
  expected:
    title: Text is not numeric
    message: '`int()` cannot turn the text `"2e3"` into a number. It only reads whole numbers in
      plain digits, so use `float()` instead.'
    line: 1
    entryId: value-error

- code: |
    room = 4
    print(int("Room ") + room)
  expected:
    title: Text is not numeric
    message:
      '`int()` cannot turn the text `"Room "` into a number. To join it to a number, leave out
      `int()` and convert the number with `str()`.'
    line: 2
    entryId: value-error

- code: |
    age = "ten"
    if int(age):
        print("A number")
  expected:
    title: Conversion used as test
    message: '`int()` does not answer yes or no: it stops with an error on `"ten"`. To test for digits, use `age.isdigit()`.'
    line: 2
    entryId: str-isdigit

- code: |
    age = int(input())
  stdin:
    - ten
  isTestRun: true
  expected:
    title: Text is not numeric
    message: '`int()` cannot turn the text `"ten"` into a number. The test supplies this input, so
      your program must handle it. Check the answer before you convert it.'
    line: 1
    entryId: value-error

- code: |
    answer = input()
    price = float(answer)
  stdin:
    - quit
  isTestRun: true
  expected:
    title: Text is not numeric
    message: '`float()` cannot turn the text `"quit"` into a number. The test supplies this input,
      so your program must handle it. Check the answer before you convert it.'
    line: 2
    entryId: value-error
