- code: |
    from datetime import date
    print(date(2025, 1, 1) + 7)
  expected:
    title: Dates need date values
    message: '`+` cannot combine a date with a whole number. Give the number a unit, as in
      `timedelta(days=7)`, or work with a part such as `.year`.'
    line: 2
    entryId: datetime-timedelta

- code: |
    items = [1]
    items = items + 2
  expected:
    title: Adding to a collection
    message:
      '`items` holds the list `[1]`, and `+` can only join it to another list. Use `.append(2)`
      to add an item, or pick out one item to work with.'
    line: 2
    entryId: addition

- code: |
    s = {1, 2}
    print(s + {3})
  expected:
    title: Adding to a collection
    message:
      '`s` holds the set `{1, 2}`, and `+` does not work on sets. Use `.add()` for one item, or
      `|` to combine two sets.'
    line: 2
    entryId: addition

- code: |
    def pair():
        return 1, 2
    x = pair()
    print(x + 1)
  expected:
    title: Adding to a collection
    message:
      '`x` holds the tuple `(1, 2)`, and `+` can only join it to another tuple. Pick out one item
      to work with, or make a one-item tuple with a comma: `(1,)`.'
    line: 4
    entryId: addition

- code: |
    items = [1]
    print("Items: " + items)
  expected:
    title: Text plus another type
    message: '`items` holds the list `[1]`, and `+` only joins text to other text. Pick out the text
      that you need from it, or write `str(items)`.'
    line: 2
    entryId: str

- code: |
    items = [1]
    if items > 3:
        pass
  expected:
    title: Whole collection, not item
    message:
      '`items` holds the list `[1]`, and `>` does not work between that and a whole number. Use
      one item, loop over the items, or use `len(items)` if you meant how many there are.'
    line: 2
    entryId: type-error

- code: |
    a = {1, 2}
    b = [2]
    print(a & b)
  expected:
    title: Whole collection, not item
    message: '`a` holds the set `{1, 2}`, and `&` does not work between that and a list. Work on the
      items one by one in a loop, or turn both into sets with `set()`.'
    line: 3
    entryId: type-error

- code: |
    xs = [1, 2]
    print(xs * 1.1)
  expected:
    title: Whole collection, not item
    message:
      '`xs` holds the list `[1, 2]`, and `*` does not work between that and a decimal number. Use
      one item, loop over the items, or use `len(xs)` if you meant how many there are.'
    line: 2
    entryId: type-error

- code: |
    print({1} < [1])
  expected:
    title: Whole collection, not item
    message:
      '`{1}` is a set, and `<` does not work between that and a list. Work on the items one by
      one in a loop.'
    line: 1
    entryId: type-error

- code: |
    print({} < {})
  expected:
    title: Whole collection, not item
    message: '`{}` is a dictionary, and `<` does not work between that and a dictionary. Work on the
      items one by one in a loop.'
    line: 1
    entryId: type-error

- code: |
    print(range(3) + range(3))
  expected:
    title: Whole collection, not item
    message: '`range(3)` gives a range, and `+` does not work between that and a range. Work on the
      items one by one in a loop.'
    line: 1
    entryId: type-error

- code: |
    class Money:
        pass
    print(Money() + Money())
  expected:
    title: Class lacks this operator
    message: Python does not know what `+` means for two `Money` objects. Use one of its attributes
      instead, or give the class a `__add__` method.
    line: 3
    entryId: dunder-method

- code: |
    from pathlib import Path
    Path("a") + "b"
  expected:
    title: Path needs a slash
    message: Parts of a path are joined with `/`, as in `folder / "notes.txt"`. To use a path as
      text, wrap it in `str()`.
    line: 2
    entryId: pathlib-path

- code: |
    data = b"a"
    print(data - 1)
  expected:
    title: Types do not combine
    message:
      '`data` is raw bytes and `1` is a whole number, and `-` does not work between them. Convert
      one to a type that fits the other.'
    line: 2
    entryId: type-error

- code: |
    print(1j < 2)
  expected:
    title: Types do not combine
    message:
      '`1j` is a `complex` object and `2` is a whole number, and `<` does not work between them.
      Convert one to a type that fits the other.'
    line: 1
    entryId: type-error

- code: |
    name = "Al"
    print("Hi", + name)
  expected:
    title: Sign before a non-number
    message: There is both a comma and a `+` between these values. Keep only one of them.
    line: 2
    entryId: type-error

- code: |
    print("Name:" + + "Al")
  expected:
    title: Sign before a non-number
    message:
      '`"Al"` is text, and a `+` with nothing on its left only works on a number. Remove the `+`,
      or convert the value.'
    line: 1
    entryId: type-error

- code: |
    class Box:
        def __ad__(self, other):
            return 1
    Box() + Box()
  expected:
    title: Class lacks this operator
    message: '`+` does not find the method on line 2. It must be called exactly `__add__` and be
      indented directly inside the class. Python noticed it on line 4.'
    line: 2
    entryId: dunder-method

- code: |
    for i in range(1, 3) + 1:
        print(i)
  expected:
    title: Whole collection, not item
    message:
      '`range(1, 3)` gives a range, and `+` does not work between that and a whole number. Move
      it inside the brackets: `range(1, 3 + 1)`.'
    line: 1
    entryId: type-error

- code: |
    xs = ["a"]
    xs - "a"
  expected:
    title: Whole collection, not item
    message: '`xs` holds the list `[''a'']`, and `-` does not work between that and text. To take an
      item out, write `xs.remove("a")`.'
    line: 2
    entryId: type-error

- code: |
    words = ["a", "b"]
    print("Words: " + words)
  expected:
    title: Text plus another type
    message:
      '`words` holds the list `[''a'', ''b'']`, and `+` only joins text to other text. Pick out
      the text that you need from it, or write `" ".join(words)`.'
    line: 2
    entryId: str

- code: |
    class Rope:
        def __init__(self):
            self.cm = 5
        def __add__(self, other):
            return self.cm + other
    Rope() + Rope()
  expected:
    title: Class lacks this operator
    message: '`other` is a whole `Rope` object, but `self.cm` is one attribute. Write `other.cm`.'
    line: 5
    entryId: dunder-method

- code: |
    ages = {"Al": 3}
    ages += 1
  expected:
    title: Whole collection, not item
    message:
      "`ages` holds the dictionary `{'Al': 3}`, and `+` does not work between that and a whole
      number. Pick one value by its key, as in `ages[key]`."
    line: 2
    entryId: type-error

- code: |
    print(range("1", 5))
  expected:
    title: Number in quotes
    message: The quotes make `"1"` text, and a number is needed here. Write `1` without them.
    line: 1
    entryId: number-literal

- code: |
    print(sum(["1", "2"]))
  expected:
    title: Items cannot be added
    message:
      '`sum()` adds numbers, but an item of `["1", "2"]` is text. Convert each item with `int()`
      or `float()` first, or use `"".join()` to join text.'
    line: 1
    entryId: sum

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
    entryId: sum

- code: |
    d = {"a": 1}
    print(sum(d))
  expected:
    title: Items cannot be added
    message: "`sum(d)` goes through the dictionary's keys. To add its values, write `sum(d.values())`."
    line: 2
    entryId: sum

- code: |
    print(sorted([1, "2"]))
  expected:
    title: Items cannot be compared
    message:
      '`sorted()` met both text and a whole number, and cannot tell which is bigger. Convert all
      the values to one type first.'
    line: 1
    entryId: sorted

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
    entryId: sorted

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
    entryId: sorted

- code: |
    print(2.5 ^ 2)
  expected:
    title: Symbol means something else
    message: In Python, `^` does not mean "to the power of". Use `**`, as in `side ** 2`.
    line: 1
    entryId: power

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
    entryId: or

- code: |
    town = "Hull"
    print("To " & town)
  expected:
    title: Symbol means something else
    message: Python joins text with `+`, not `&`. Write `"To " + town`.
    line: 2
    entryId: addition

- code: |
    width = 3
    print("width" / 2)
  expected:
    title: Variable in quotes
    message: 'The quotes make `"width"` text. To use the variable, leave them out: `width`.'
    line: 2
    entryId: variable

- code: |
    cost = 2.345
    print(round("cost", 1))
  expected:
    title: Variable in quotes
    message: 'The quotes make `"cost"` text. To use the variable, leave them out: `cost`.'
    line: 2
    entryId: variable
