- code: |
    d = ["a": 1, "b": 2]
  expected:
    title: Dictionary needs curly brackets
    message: 'A `key: value` pair only works between curly brackets. Write `{"a": …}`.'
    line: 1
    entryId: dictionary

- code: |
    word = "abc"
    print(word(1:))
  expected:
    title: Slice needs square brackets
    message: A slice goes in square brackets, not round ones. Write `word[1:]`.
    line: 2
    entryId: slicing

- code: |
    x = [1, 2, 3]
    print(x[])
  expected:
    title: Empty square brackets
    message:
      '`x[]` has nothing between its brackets. Put a position or a key there, or leave them out;
      an empty list is made with `= []`.'
    line: 2
    entryId: brackets

- code: |
    x = [for n in range(3)]
  expected:
    title: Comprehension out of order
    message: A comprehension starts with the value to keep, before any `for` or `if`. Write it as
      `[value for item in items if condition]`.
    line: 1
    entryId: list-comprehension

- code: |
    x = [n for n in range(3): n > 1]
  expected:
    title: Comprehension out of order
    message:
      A comprehension has no commas or colons between or after its parts. Write it as `[value for
      item in items if condition]`.
    line: 1
    entryId: list-comprehension

- code: |
    x = [n for n in range(3) where n > 1]
  expected:
    title: Comprehension out of order
    message:
      A comprehension filters with `if`, not `where`. Write it as `[value for item in items if
      condition]`.
    line: 1
    entryId: list-comprehension

- code: |
    lengths = [word: len(word) for word in ["a"]]
  expected:
    title: Dictionary needs curly brackets
    message: 'A comprehension of `key: value` pairs needs `{ }` around it.'
    line: 1
    entryId: dict-comprehension

- code: |
    w = "abc"
    print(w.title[])
  expected:
    title: Square brackets on function
    message: '`title` is called with round brackets, not square ones. Write `.title()`.'
    line: 2
    entryId: brackets

- code: |
    xs = [1]
    ys = x * 2 for x in xs
  expected:
    title: Comprehension needs brackets
    message: A comprehension goes between square brackets. Write `ys = [x * 2 for x in xs]`.
    line: 2
    entryId: list-comprehension

- code: |
    xs = [1]
    def f():
        return x for x in xs
  expected:
    title: Comprehension needs brackets
    message: A comprehension goes between square brackets. Write `return [x for x in xs]`.
    line: 3
    entryId: list-comprehension

- code: |
    print(max[n for n in range(3)])
  expected:
    title: Square brackets on function
    message: '`max` is called with round brackets, not square ones. Write `max(…)`.'
    line: 1
    entryId: brackets

- code: |
    squares = [
        n * n
        for n in range(4):
    ]
  expected:
    title: Comprehension out of order
    message:
      A comprehension has no commas or colons between or after its parts. Write it as `[value for
      item in items if condition]`.
    line: 3
    entryId: list-comprehension

- code: |
    ages = {}
    name = "Al"
    ages.update(name: 30)
  expected:
    title: Dictionary needs curly brackets
    message:
      'A `key: value` pair only works between curly brackets. To add one entry, write `ages[name]
      = 30`.'
    line: 3
    entryId: dictionary

- code: |
    name, price = "tea", 2
    menu = (name: price)
  expected:
    title: Dictionary needs curly brackets
    message: 'A `key: value` pair only works between curly brackets. Write `{name: …}`.'
    line: 2
    entryId: dictionary

- code: |
    menu = ("tea": 2, "cake": 3)
  expected:
    title: Dictionary needs curly brackets
    message: 'A `key: value` pair only works between curly brackets. Write `{"tea": …}`.'
    line: 1
    entryId: dictionary

- code: |
    w = "abc"
    print(w[0-2:])
    print(w[1;2])
  expected:
    title: Slice needs a colon
    message: A slice has a colon between its positions, and ends just before the second one. Write
      `print(w[1:2])`.
    line: 3
    entryId: slicing

- code: |
    w = "abc"
    print(w[0..2])
  expected:
    title: Slice needs a colon
    message: A slice has a colon between its positions, and ends just before the second one. Write
      `print(w[0:2])`.
    line: 2
    entryId: slicing

- code: |
    w = "abc"
    print(w[0 to 2])
  expected:
    title: Slice needs a colon
    message: A slice has a colon between its positions, and ends just before the second one. Write
      `print(w[0:2])`.
    line: 2
    entryId: slicing

- code: |
    word = "tea"
    print(word[1;len(word) - 1])
  expected:
    title: Slice needs a colon
    message: A slice has a colon between its positions, and ends just before the second one. Write
      `print(word[1:len(word) - 1])`.
    line: 2
    entryId: slicing
