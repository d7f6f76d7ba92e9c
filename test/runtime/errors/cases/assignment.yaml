- code: |
    prices = {"tea" = 2}
  expected:
    title: Equals sign in dictionary
    message: In a dictionary, a colon joins each key to its value. Write `"tea":` instead of `"tea" =`.
    line: 1
    entryId: dictionary

- code: |
    x = 1
    if x = 1:
        print(x)
  expected:
    title: Single = in comparison
    message: One `=` stores a value, and two compare values. Write `if x == 1:`.
    line: 2
    entryId: equal

- code: |
    def add(a, b):
        return total = a + b
  expected:
    title: Single = in comparison
    message:
      '`return` cannot store a value with `=`. Write `return a + b` to hand it back, or `return
      total == a + b` to compare.'
    line: 2
    entryId: equal

- code: |
    first name = "Ana"
  expected:
    title: Space in a name
    message: A name cannot contain spaces. Write `first_name` instead of `first name`.
    line: 1
    entryId: identifier

- code: |
    first-name = "Ana"
  expected:
    title: Symbol in a name
    message: A name can only have letters, digits and underscores, so Python reads `first-name` as a
      calculation. Try `first_name`.
    line: 1
    entryId: identifier

- code: |
    for 1 in range(3):
        pass
  expected:
    title: Loop needs a name
    message:
      After `for` comes a name that holds each value in turn, so `1` cannot go there. Use a plain
      name, as in `for item in …`.
    line: 1
    entryId: for

- code: |
    a = 1, b = 2
  expected:
    title: Two assignments, one line
    message:
      This line has two assignments. Put each one on a line of its own, or use `==` if you meant
      to compare.
    line: 1
    entryId: assignment

- code: |
    print("Total" = 5)
  expected:
    title: Assignment inside brackets
    message:
      Inside brackets, `=` only works after the plain name of a parameter, as in `end=""`. Use
      `==` to compare, put `=` in quotes to show it, or store the value on a line of its own.
    line: 1
    entryId: assignment

- code: |
    print("a" + end="")
  expected:
    title: Assignment inside brackets
    message: '`end=` is a separate part of the call. Put a comma, and nothing else, in front of it.'
    line: 1
    entryId: assignment

- code: |
    for city size in [("York", 2)]:
        print(size)
  expected:
    title: Missing comma
    message: The names of a loop need commas between them. Write `for city, size in [("York", 2)]:`.
    line: 1
    entryId: comma

- code: |
    x-y = 4
  expected:
    title: Symbol in a name
    message: A name can only have letters, digits and underscores, so Python reads `x-y` as a
      calculation. Try `x_y`.
    line: 1
    entryId: identifier

- code: |
    pass mark = 40
  expected:
    title: Space in a name
    message: A name cannot contain spaces. Write `pass_mark` instead of `pass mark`.
    line: 1
    entryId: identifier

- code: |
    a = b = 0
    a += 1 and b += 2
  expected:
    title: Two assignments, one line
    message:
      This line has two assignments. Put each one on a line of its own, or use `==` if you meant
      to compare.
    line: 2
    entryId: assignment

- code: |
    low and high = 0
  expected:
    title: Two assignments, one line
    message:
      This line has two assignments. Put each one on a line of its own, or use `==` if you meant
      to compare.
    line: 1
    entryId: assignment

- code: |
    sizes = {word = len(word) for word in ["a"]}
  expected:
    title: Equals sign in dictionary
    message: In a dictionary, a colon joins each key to its value. Write `:` instead of `=`.
    line: 1
    entryId: dictionary

- code: |
    low=0 , high=9
  expected:
    title: Two assignments, one line
    message: This line has two assignments. Put each one on a line of its own, or use `==` if you
      meant to compare.
    line: 1
    entryId: assignment

- code: |
    low = 0 ,high = 9
  expected:
    title: Two assignments, one line
    message: This line has two assignments. Put each one on a line of its own, or use `==` if you
      meant to compare.
    line: 1
    entryId: assignment

- code: |
    n = 3
    print(str(n) = "!")
  expected:
    title: Assignment inside brackets
    message: '`=` stores a value, and `+` joins text. Write `print(str(n) + "!")`, or use `==` to
      compare.'
    line: 2
    entryId: multiplication

- code: |
    name = "Ana"
    print("Hello " = name)
  expected:
    title: Assignment inside brackets
    message: '`=` stores a value, and `+` joins text. Write `print("Hello " + name)`, or use `==` to
      compare.'
    line: 2
    entryId: multiplication
