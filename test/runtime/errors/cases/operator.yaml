- code: |
    print(range("1", 5))
  expected:
    title: Number in quotes
    message: The quotes make `"1"` text, and a number is needed here. Write `1` without them.
    line: 1
    lessonId: types-of-values

- code: |
    print(sum(["1", "2"]))
  expected:
    title: Items cannot be added
    message:
      '`sum()` adds numbers, but an item of `["1", "2"]` is text. Convert each item with `int()`
      or `float()` first, or use `"".join()` to join text.'
    line: 1
    lessonId: searching-and-summing

- code: |
    def avg(*nums):
        return sum(nums) / len(nums)
    print(avg([1, 2]))
  expected:
    title: Items cannot be added
    message:
      '`sum()` adds numbers, but an item of `nums` is a list. Pick out the number from each item
      first.'
    line: 2
    lessonId: searching-and-summing

- code: |
    d = {"a": 1}
    print(sum(d))
  expected:
    title: Items cannot be added
    message: "`sum(d)` goes through the dictionary's keys. To add its values, write `sum(d.values())`."
    line: 2
    lessonId: searching-and-summing

- code: |
    print(sorted([1, "2"]))
  expected:
    title: Items cannot be compared
    message:
      '`sorted()` met both text and a whole number, and cannot tell which is bigger. Convert all
      the values to one type first.'
    line: 1
    lessonId: sorting

- code: |
    class P:
        def __init__(self, n):
            self.n = n
    print(max([P(1), P(2)]))
  expected:
    title: Items cannot be compared
    message:
      '`max()` does not know how to compare a `P` object with another. Tell it what to compare
      with `key=`, as in `key=lambda item: …`.'
    line: 4
    lessonId: sorting

- code: |
    rows = [{"a": 1}, {"a": 2}]
    ordered = sorted(
        rows,
        reverse=True,
    )
  expected:
    title: Items cannot be compared
    message:
      '`sorted()` does not know how to compare a dictionary with another. Tell it what to compare
      with `key=`, as in `key=lambda item: …`.'
    line: 2
    lessonId: sorting

- code: |
    print(2.5 ^ 2)
  expected:
    title: Symbol means something else
    message: In Python, `^` does not mean "to the power of". Use `**`, as in `side ** 2`.
    line: 1
    lessonId: powers-and-precedence

- code: |
    a = "y"
    if a == "y" | a == "yes":
        print("ok")
  expected:
    title: Symbol means something else
    message:
      '`|` works on the bits of whole numbers, before any comparison. To join conditions, write
      `or`.'
    line: 2
    lessonId: and-or-not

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
    lessonId: converting-types

- code: |
    age = 31
    print("Age: " + age)
  expected:
    title: Text plus a number
    message:
      '`age` holds the number `31`, and `+` only joins text to other text. Write `str(age)`, or
      use an f-string.'
    line: 2
    lessonId: converting-types

- code: |
    code = "1234"
    print(code[2] + 1)
  expected:
    title: Text plus a number
    message: '`code[2]` is text, but `1` is a number. Use `int(code[2])` to add them, or `str(1)` to
      join them.'
    line: 2
    lessonId: converting-types

- code: |
    x = int("5" + 5)
  expected:
    title: Text plus a number
    message: '`"5"` is text. Remove the quotes to make it a number.'
    line: 1
    lessonId: converting-types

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
    lessonId: converting-types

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
    lessonId: converting-types

- code: |
    pw = input()
    if len(pw < 8):
        print("short")
  stdin:
    - a
  expected:
    title: Text compared with number
    message:
      '`pw` holds the text `"a"`, because `input()` always gives text. This needs a number, so
      check that it is the value you meant, or compare `len(pw)`.'
    line: 2
    lessonId: converting-types

- code: |
    name = "al"
    if name > 5:
        pass
  expected:
    title: Text compared with number
    message: '`name` holds the text `"al"`. This needs a number, so check that it is the value you
      meant, or compare `len(name)`.'
    line: 2
    lessonId: converting-types

- code: |
    print("-" * (10 / 2))
  expected:
    title: Repeating a fractional amount
    message:
      '`(10 / 2)` is a decimal number, and `*` can only repeat something a whole number of times.
      Use `int()`, or divide with `//` instead of `/`.'
    line: 1
    lessonId: joining-and-repeating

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
    lessonId: converting-types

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
    lessonId: converting-types

- code: |
    price = "4.50"
    print("Total", price * 2.0)
  expected:
    title: Maths with text
    message: '`price` holds the text `"4.50"`. Turn it into a number with `float(price)`.'
    line: 2
    lessonId: converting-types

- code: |
    a = 1
    b = 2
    print("Diff: " + str(a) - str(b))
  expected:
    title: Maths with text
    message: Both sides of `-` are text. Turn each into a number with `int()` or `float()`.
    line: 3
    lessonId: converting-types

- code: |
    name = "al"
    print(name - "a")
  expected:
    title: Maths with text
    message: Text cannot be subtracted. To remove part of it, use `.replace(part, "")`.
    line: 2
    lessonId: finding-and-replacing

- code: |
    name = "al"
    print(name / 2)
  expected:
    title: Maths with text
    message: '`name` holds the text `"al"`. This needs a number, so check that it is the value you meant.'
    line: 2
    lessonId: converting-types

- code: |
    name = "al"
    print(name * "3")
  expected:
    title: Maths with text
    message:
      Both sides of `*` are text. Turn the one that should be a number into one with `int()` or
      `float()`.
    line: 2
    lessonId: converting-types

- code: |
    print(pow("a", 2))
  expected:
    title: Maths with text
    message: One value here is text. Turn it into a number with `int()` or `float()`.
    line: 1
    lessonId: converting-types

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
    lessonId: converting-types
