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
