- code: |
    prices = {"tea": 2}
    for name, price in prices:
        pass
  expected:
    title: Dictionary loop needs items()
    message: This loop gets one thing at a time from the dictionary. To get each key with its value,
      loop over `prices.items()`.
    line: 2
    entryId: dict-items

- code: |
    class Dog:
        def __init__(self, name):
            self,name = name
    Dog("rex")
  expected:
    title: Comma instead of dot
    message: 'A comma makes `self,name` two separate names. Use a dot: `self.name`.'
    line: 3
    entryId: dot-notation

- code: |
    first, last = "Ana".split()
  expected:
    title: Names and values differ
    message: '`first, last` needs 2 values, but got 1. Check the separator, and how many parts
      `"Ana".split()` gives.'
    line: 1
    entryId: unpacking

- code: |
    a = [1, 2, 3]
    b = [3, 4, 5]
    for x, y in a, b:
        pass
  expected:
    title: Names and values differ
    message: '`x, y` needs 2 values, but got 3. To go through the lists side by side, write `zip(a, b)`.'
    line: 3
    entryId: unpacking

- code: |
    def pair():
        return 1, 2
    a, b, c = pair()
  expected:
    title: Names and values differ
    message: '`a, b, c` needs 3 values, but got 2. There must be exactly one value for each name.'
    line: 3
    entryId: unpacking

- code: |
    a, b = input()
  stdin:
    - 1 2
  expected:
    title: Names and values differ
    message:
      '`a, b` needs 2 values, but got more. Text unpacks letter by letter, so use `.split()` to
      get its words.'
    line: 1
    entryId: unpacking

- code: |
    xs = ["ab c", "de f"]
    for i, x in xs:
        pass
  expected:
    title: Names and values differ
    message:
      '`i, x` needs 2 values, but got more. Use one name for each part of an item, `enumerate()`
      to number the items, or `zip()` to pair two lists.'
    line: 2
    entryId: unpacking

- code: |
    items = [1]
    items.remove(2)
  expected:
    title: Item not found
    message: '`items` does not contain `2`. Test first with `if 2 in items:`.'
    line: 2
    entryId: value-error

- code: |
    scores = []
    print(max(scores))
  expected:
    title: Nothing to choose from
    message: '`scores` has too few items for `max()` to work with. Check that it is filled first, or
      handle the empty case with `if`.'
    line: 2
    entryId: value-error

- code: |
    import math
    math.sqrt(-4)
  expected:
    title: Number outside allowed range
    message: '`math.sqrt()` has no answer for `-4.0`. Check the value with `if` before this line.'
    line: 2
    entryId: value-error

- code: |
    "abc".split("")
  expected:
    title: Empty separator
    message: Text cannot be split on `""`. Use `.split()` for words, or `list("abc")` for single characters.
    line: 1
    entryId: str-split

- code: |
    range(1, 5, 0)
  expected:
    title: Step of zero
    message:
      The third number in `range(1, 5, 0)` is the step, and a step of `0` would never move. Use
      `1` to go forwards or `-1` to go backwards.
    line: 1
    entryId: range

- code: |
    import random
    random.randint(6, 1)
  expected:
    title: Random range is empty
    message: '`random.randint(6, 1)` has no numbers to pick from. Put the lower limit first and the
      higher one second.'
    line: 2
    entryId: random

- code: |
    list(zip([1], [], strict=True))
  expected:
    title: Lists differ in length
    message:
      With `strict=True`, `zip()` needs collections of the same length, and these differ. Check
      for a missing or extra item.
    line: 1
    entryId: zip

- code: |
    scores = []
    print(sum(scores) / len(scores))
  expected:
    title: Dividing by zero
    message: '`scores` is empty, so `len(scores)` is `0`, and nothing can be divided by zero. Handle
      that case first with `if not scores:`.'
    line: 2
    entryId: zero-division-error

- code: |
    people = 0
    print(10 / people)
  expected:
    title: Dividing by zero
    message:
      '`people` is `0` here, and nothing can be divided by zero. Check how it gets its value, or
      test first with `if people != 0:`.'
    line: 2
    entryId: zero-division-error

- code: |
    for i in range(3):
        print(6 / i)
  expected:
    title: Dividing by zero
    message: The loop starts `i` at `0`, and nothing can be divided by zero. Start the `range` at `1`.
    line: 2
    entryId: zero-division-error

- code: |
    print(10 / 0)
  expected:
    title: Dividing by zero
    message: '`10 / 0` divides by zero, which has no answer. Use a number other than zero.'
    line: 1
    entryId: zero-division-error

- code: |
    try:
        1 / 0
    except ValueError:
        pass
  expected:
    title: Dividing by zero
    message:
      '`1 / 0` divides by zero, which has no answer. Use a number other than zero. The `try` on
      line 1 only catches `ValueError`, not this `ZeroDivisionError`.'
    line: 2
    entryId: zero-division-error

- code: |
    xs = ["a", "b", "c"]
    ys = [1, 2, 3]
    for x, y in xs, ys:
        print(x)
  expected:
    title: Names and values differ
    message: '`x, y` needs 2 values, but got 3. To go through the lists side by side, write `zip(xs, ys)`.'
    line: 3
    entryId: unpacking

- code: |
    queue = ["Al", "Bo"]
    queue.remove(1)
  expected:
    title: Item not found
    message: '`.remove(1)` looks for that number among the items, not for a position. To remove by
      position, write `queue.pop(1)`.'
    line: 2
    entryId: list-remove

- code: |
    parts = "1:2:3".split(":")
    hour, minute = parts
  expected:
    title: Names and values differ
    message:
      '`hour, minute` needs 2 values, but got 3. Check the separator, and how many parts `parts`
      gives. To collect the extra values in one name, put `*` before that name.'
    line: 2
    entryId: unpacking

- code: |
    from collections import Counter
    letter, count = Counter("aab").most_common(1)
  expected:
    title: Names and values differ
    message:
      '`letter, count` needs 2 values, but got 1. `most_common(1)` gives a list with one pair in
      it, so add `[0]` after it.'
    line: 2
    entryId: unpacking

- code: |
    ages = {"Alan": 3}
    pairs = sorted(ages)
    for name, age in pairs:
        pass
  expected:
    title: Dictionary loop needs items()
    message: This loop gets one thing at a time from the dictionary. To get each key with its value,
      loop over `ages.items()`.
    line: 3
    entryId: dict-items

- code: |
    first, rest = [1, 2, 3]
  expected:
    title: Names and values differ
    message: '`first, rest` needs 2 values, but got 3. There must be exactly one value for each name. To collect the extra values in one name, put `*` before that name.'
    line: 1
    entryId: unpacking
