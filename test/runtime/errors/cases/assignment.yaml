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
    title: Space in a name
    message: A name cannot contain spaces. Write `city_size` instead of `city size`, or `city, size`
      for separate names.
    line: 1
    entryId: identifier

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
    entryId: assignment

- code: |
    name = "Ana"
    print("Hello " = name)
  expected:
    title: Assignment inside brackets
    message: '`=` stores a value, and `+` joins text. Write `print("Hello " + name)`, or use `==` to
      compare.'
    line: 2
    entryId: assignment

- code: |
    x = 1
    5 = x
  expected:
    title: Cannot store value there
    message:
      'The left of `=` must be the name that receives the value, and `5` is not a name. Swap the
      sides: `x = 5`.'
    line: 2
    entryId: assignment

- code: |
    a = 1
    a + 1 = b
  expected:
    title: Cannot store value there
    message:
      'The left of `=` must be the name that receives the value, and `a + 1` is not a name. Swap
      the sides: `b = a + 1`.'
    line: 2
    entryId: assignment

- code: |
    items = [1]
    items(0) = 2
  expected:
    title: Cannot store value there
    message:
      'The left of `=` must be the name that receives the value, and `items(0)` is not a name. To
      change an item, use square brackets: `items[0]`.'
    line: 2
    entryId: assignment

- code: |
    "name" = "Ana"
  expected:
    title: Cannot store value there
    message: 'The left of `=` must be the name that receives the value, and `"name"` is not a name.
      Leave out the quotes: `name`.'
    line: 1
    entryId: assignment

- code: |
    d = {}
    d.get("a") += 1
  expected:
    title: Cannot store value there
    message:
      'The left of `=` must be the name that receives the value, and `d.get("a")` is not a name.
      To change an entry, use square brackets: `d["a"]`.'
    line: 2
    entryId: assignment

- code: |
    int(age) = input("Age: ")
  expected:
    title: Cannot store value there
    message:
      'The left of `=` must be the name that receives the value, and `int(age)` is not a name.
      Convert on the right instead: `age = int(input("Age: "))`.'
    line: 1
    entryId: assignment

- code: |
    a, b += 1, 2
  expected:
    title: Cannot store value there
    message: An update such as `+=` changes one variable at a time. Give each variable a line of its own.
    line: 1
    entryId: assignment

- code: |
    __debug__ = 1
  expected:
    title: Cannot store value there
    message: '`__debug__` is set by Python and cannot be changed. Choose another name.'
    line: 1
    entryId: assignment

- code: |
    ... = 1
  expected:
    title: Cannot store value there
    message:
      The left of `=` must be the name that receives the value, and `...` is not a name. Put a
      name there, or use `==` to compare.
    line: 1
    entryId: assignment

- code: |
    def f(n):
        return n += 1
  expected:
    title: Update used as value
    message:
      '`+=` changes a variable and gives no value, so it needs a line of its own. Use `+` here,
      or do the update on the line before.'
    line: 2
    entryId: augmented-assignment

- code: |
    x := 5
  expected:
    title: Colon before equals sign
    message: '`:=` cannot be used here. Store the value with a plain `=` on a line of its own.'
    line: 1
    entryId: assignment

- code: |
    items = [1]
    del items(0)
  expected:
    title: Cannot delete that
    message:
      '`del` removes a variable or an item, and `items(0)` is neither. For an item, use square
      brackets, as in `del items[0]`.'
    line: 2
    entryId: del

- code: |
    x = 2
    x =* 3
  expected:
    title: Star in wrong place
    message: The star goes before the equals sign. Write `x *= 3`.
    line: 2
    entryId: starred-target

- code: |
    a = {**x for x in y}
  expected:
    title: Star in wrong place
    message: A `*` with no value on its left unpacks a collection, which is not possible here. To
      multiply, put a value on both sides; to unpack, use one star, as in `first, *rest = items`.
    line: 1
    entryId: starred-target

- code: |
    total: = 3
  expected:
    title: Colon before equals sign
    message: '`:=` cannot be used here. Store the value with a plain `=` on a line of its own.'
    line: 1
    entryId: assignment

- code: |
    print("Age: ", end "")
  expected:
    title: Missing equals sign
    message: 'A named setting needs `=` before its value. Write `print("Age: ", end="")`.'
    line: 1
    entryId: assignment

- code: |
    name input("Name: ")
  expected:
    title: Missing equals sign
    message: 'To store a value, put `=` after the name. Write `name = input("Name: ")`.'
    line: 1
    entryId: assignment

- code: |
    for [3, 5] in range(9):
        pass
  expected:
    title: Loop needs a name
    message: After `for` comes a name that holds each value in turn, so `3` cannot go there. Use a
      plain name, as in `for item in …`.
    line: 1
    entryId: for

- code: |
    free = [
        n for n in range(3)
        if n = 1
    ]
  expected:
    title: Single = in comparison
    message: One `=` stores a value, and two compare values. Write `if n == 1`.
    line: 3
    entryId: equal
