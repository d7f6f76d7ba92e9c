- code: |
    a, b = 0
  expected:
    title: Only one value
    message: '`a, b` expects several values, but gets only a whole number. Give one value for each name.'
    line: 1
    entryId: unpacking

- code: |
    d = {"a": 1}
    for k, v in d.values():
        pass
  expected:
    title: Dictionary loop needs items()
    message: This loop gets one thing at a time from the dictionary. To get each key with its value,
      loop over `d.items()`.
    line: 2
    entryId: dict-items

- code: |
    for i in 5:
        print(i)
  expected:
    title: Nothing to go through
    message: '`5` is a whole number, which has no items to go through. To count, write `range(5)`.'
    line: 1
    entryId: iterable

- code: |
    xs = [1, 2, 3]
    xs.extend(4)
  expected:
    title: Nothing to go through
    message:
      '`4` is a whole number, which has no items to go through. To add one item to a list, use
      `.append(4)`.'
    line: 2
    entryId: iterable

- code: |
    n = 5.5
    print(max(n))
  expected:
    title: Nothing to go through
    message:
      '`max()` was given only one number, `n`, so it has nothing to compare. Give it a list, or
      several values with commas between them.'
    line: 2
    entryId: iterable

- code: |
    print(sum(1, 2))
  expected:
    title: Nothing to go through
    message: '`1` is a whole number, which has no items to go through. Put the values in a list:
      `sum([1, 2])`.'
    line: 1
    entryId: iterable

- code: |
    print(reversed({1}))
  expected:
    title: Nothing to go through
    message: '`{1}` is a set, which has no order of items to reverse. Use a list or some text here.'
    line: 1
    entryId: iterable

- code: |
    print(1 in 123)
  expected:
    title: Nothing to search in
    message:
      '`123` is a whole number, but `in` needs text or a collection on its right. Make that value
      a list, or use `==` to compare two values.'
    line: 1
    entryId: in

- code: |
    next([1])
  expected:
    title: Not an iterator
    message:
      '`[1]` is a list, but `next()` needs an iterator. Make one with `iter()` first, and call
      `next()` on that.'
    line: 1
    entryId: next

- code: |
    seen = {[1, 2]: 3}
  expected:
    title: Changeable value as key
    message:
      A key must be a value that cannot change, so it cannot be a list. Use a single item from
      it, or a tuple.
    line: 1
    entryId: hashable

- code: |
    a = {1, 2}
    a.add([3])
  expected:
    title: Changeable value as key
    message:
      An item of a set must be a value that cannot change, so it cannot be a list. Use a single
      item from it, or a tuple.
    line: 2
    entryId: hashable

- code: |
    dict(["tea", "jam"])
  expected:
    title: Dictionary needs pairs
    message: 'A dictionary is built from pairs of a key and a value, and these items are not pairs.
      Write `{key: value}`, or pair two lists with `dict(zip(keys, values))`.'
    line: 1
    entryId: dict

- code: |
    print(*5)
  expected:
    title: Several values needed
    message: '`*` spreads out a list, but here it is in front of a whole number. Remove the `*`, or
      change the value.'
    line: 1
    entryId: argument-unpacking

- code: |
    print(all("abc".islower()))
  expected:
    title: Nothing to go through
    message:
      '`"abc".islower()` gives a true-or-false value, which has no items to go through. `all()`
      needs one test for each item, as in `all(item > 0 for item in items)`.'
    line: 1
    entryId: iterable

- code: |
    xs = [1]
    for i, x in range(len(xs)):
        print(i)
  expected:
    title: Only one value
    message: '`i, x` expects several values, but gets only a whole number. Use one loop variable, or
      `enumerate(xs)` to get pairs.'
    line: 2
    entryId: unpacking

- code: |
    print(sum(3 + 4))
  expected:
    title: Nothing to go through
    message:
      '`3 + 4` is a whole number, which has no items to go through. Give `sum()` a whole list, or
      leave it out and add with `+`.'
    line: 1
    entryId: iterable

- code: |
    age = 4
    if age in 1-9:
        pass
  expected:
    title: Dash instead of range
    message: '`1-9` is a subtraction, not a range of numbers. Write `1 <= age <= 9`.'
    line: 2
    entryId: chained-comparison

- code: |
    wins = []
    wins += 1
  expected:
    title: Nothing to go through
    message: '`wins` starts as a list, so `1` cannot be added to it. To count, start with `wins = 0`.'
    line: 2
    entryId: iterable
