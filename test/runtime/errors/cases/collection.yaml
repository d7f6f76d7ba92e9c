- code: |
    d = ["a": 1, "b": 2]
  expected:
    title: Dictionary needs curly brackets
    message: 'A `key: value` pair only works between curly brackets. Write `{"a": …}`.'
    line: 1
    lessonId: dictionaries

- code: |
    word = "abc"
    print(word(1:))
  expected:
    title: Slice needs square brackets
    message: A slice goes in square brackets, not round ones. Write `word[1:]`.
    line: 2
    lessonId: slicing-strings

- code: |
    x = [1, 2, 3]
    print(x[])
  expected:
    title: Empty square brackets
    message:
      '`x[]` has nothing between its brackets. Put a position or a key there, or leave them out;
      an empty list is made with `= []`.'
    line: 2
    lessonId: lists

- code: |
    x = [for n in range(3)]
  expected:
    title: Comprehension out of order
    message: A comprehension starts with the value to keep, before any `for` or `if`. Write it as
      `[value for item in items if condition]`.
    line: 1
    lessonId: list-comprehensions

- code: |
    x = [n for n in range(3): n > 1]
  expected:
    title: Comprehension out of order
    message:
      A comprehension has no commas or colons between or after its parts. Write it as `[value for
      item in items if condition]`.
    line: 1
    lessonId: list-comprehensions

- code: |
    x = [n for n in range(3) where n > 1]
  expected:
    title: Comprehension out of order
    message:
      A comprehension filters with `if`, not `where`. Write it as `[value for item in items if
      condition]`.
    line: 1
    lessonId: list-comprehensions

- code: |
    lengths = [word: len(word) for word in ["a"]]
  expected:
    title: Dictionary needs curly brackets
    message: 'A comprehension of `key: value` pairs makes a dictionary, so it needs `{ }` around it.'
    line: 1
    lessonId: dict-and-set-comprehensions

- code: |
    w = "abc"
    print(w.title[])
  expected:
    title: Square brackets on function
    message: '`title` is called with round brackets, not square ones. Write `.title()`.'
    line: 2
    lessonId: defining-a-function

- code: |
    xs = [1]
    ys = x * 2 for x in xs
  expected:
    title: Comprehension needs brackets
    message: A comprehension goes between square brackets. Write `ys = [x * 2 for x in xs]`.
    line: 2
    lessonId: list-comprehensions

- code: |
    xs = [1]
    def f():
        return x for x in xs
  expected:
    title: Comprehension needs brackets
    message: A comprehension goes between square brackets. Write `return [x for x in xs]`.
    line: 3
    lessonId: list-comprehensions

- code: |
    print(max[n for n in range(3)])
  expected:
    title: Square brackets on function
    message: '`max` is called with round brackets, not square ones. Write `max(…)`.'
    line: 1
    lessonId: defining-a-function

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
    lessonId: list-comprehensions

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
    lessonId: dictionaries

- code: |
    name, price = "tea", 2
    menu = (name: price)
  expected:
    title: Dictionary needs curly brackets
    message: 'A `key: value` pair only works between curly brackets. Write `{name: …}`.'
    line: 2
    lessonId: dictionaries

- code: |
    menu = ("tea": 2, "cake": 3)
  expected:
    title: Dictionary needs curly brackets
    message: 'A `key: value` pair only works between curly brackets. Write `{"tea": …}`.'
    line: 1
    lessonId: dictionaries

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
    word = "tea"
    print(word[1;len(word) - 1])
  expected:
    title: Slice needs a colon
    message: A slice has a colon between its positions, and ends just before the second one. Write
      `print(word[1:len(word) - 1])`.
    line: 2
    lessonId: slicing-strings
