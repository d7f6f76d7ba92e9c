- code: |
    word = "hello"
    print(word[1, 3])
  expected:
    title: Comma and square brackets
    message: A comma does not work between these square brackets. Write `word[1:3]` for a slice, or
      `word[1][3]` for an item inside an item.
    line: 2
    lessonId: slicing-strings

- code: |
    grid = [[1, 2] [3, 4]]
  expected:
    title: Comma and square brackets
    message: A comma is missing between `[1, 2]` and `[3, 4]`. Add one so that they are two separate lists.
    line: 1
    lessonId: grids

- code: |
    names = ["a"]
    for name in names:
        print(names[name])
  expected:
    title: Position must be whole
    message:
      '`for name in names` gives you the items themselves, not their positions. Use `name` on its
      own instead of `names[name]`.'
    line: 3
    lessonId: looping-with-enumerate

- code: |
    items = [1, 2]
    print(items[len(items) / 2])
  expected:
    title: Position must be whole
    message:
      '`len(items) / 2` is a decimal number, but a position must be a whole number. Divide with
      `//` instead of `/`, or use `int()`.'
    line: 2
    lessonId: length-and-indexing

- code: |
    import json
    d = json.dumps({"a": 1})
    print(d["a"])
  expected:
    title: Position must be whole
    message: '`d` holds the text `''{"a": 1}''`, which has numbered positions, not keys like a
      dictionary. Use a position such as `[0]`, or check that this is the value you meant.'
    line: 3
    lessonId: nested-data

- code: |
    people = [{"name": "Al"}]
    print(people["name"])
  expected:
    title: Position must be whole
    message:
      "`people` holds the list `[{'name': 'Al'}]`, which has numbered positions, not keys like a
      dictionary. Use a position such as `[0]` to get an item first."
    line: 2
    lessonId: nested-data

- code: |
    p = {"name": "Al"}
    for x in p:
        print(x["name"])
  expected:
    title: Position must be whole
    message: Looping over `p` gives its keys, so `x` is only text. Use `p[x]` for the value, or loop
      over `p.values()`.
    line: 3
    lessonId: looping-over-items

- code: |
    xs = [1, 2]
    i = input()
    print(xs[i])
  stdin:
    - '1'
  expected:
    title: Position must be whole
    message: '`i` holds the text `"1"`, but a position must be a whole number. Write `xs[int(i)]`.'
    line: 3
    lessonId: length-and-indexing

- code: |
    word = "abcd"
    print(word[:len(word) / 2])
  expected:
    title: Slice needs whole numbers
    message:
      The positions in `word[:len(word) / 2]` must be whole numbers. Divide with `//` instead of
      `/`, and convert text with `int()`.
    line: 2
    lessonId: slicing-strings

- code: |
    name = "al"
    print(name.startswith("a", "b"))
  expected:
    title: Slice needs whole numbers
    message:
      In `name.startswith("a", "b")`, any value after the first is read as a position. Look for
      one thing at a time.
    line: 2
    lessonId: slicing-strings

- code: |
    word = "cat"
    word[0] = "b"
  expected:
    title: Value cannot be changed
    message:
      '`word` holds the text `"cat"`, and text cannot be changed once it is made. Build new text
      instead, with slices and `+` or with `.replace()`.'
    line: 2
    lessonId: slicing-strings

- code: |
    p = (1, 2)
    p[0] += 1
  expected:
    title: Value cannot be changed
    message:
      '`p` holds the tuple `(1, 2)`, and a tuple cannot be changed once it is made. Use a list if
      the items need to change.'
    line: 2
    lessonId: tuples

- code: |
    import random
    random.shuffle("abc")
  expected:
    title: Value cannot be changed
    message:
      '`"abc"` is text, and text cannot be changed once it is made. Use a list if the items need
      to change.'
    line: 2
    lessonId: tuples

- code: |
    n = 123
    print(n[0])
  expected:
    title: Value has no positions
    message:
      '`n` holds the number `123`, which has no positions to pick from. Check whether it should
      be a list, or use `str(n)` to get at its digits.'
    line: 2
    lessonId: length-and-indexing

- code: |
    d = {"a": 1}
    print(d.keys()[0])
  expected:
    title: Value has no positions
    message:
      "`d.keys()` gives a view of a dictionary's keys, which has no positions to pick from. Turn
      it into a list first with `list(d.keys())`."
    line: 2
    lessonId: lists

- code: |
    def g():
        yield 1
    g()[0]
  expected:
    title: Value has no positions
    message:
      '`g()` gives a generator, which has no positions to pick from. Turn it into a list first
      with `list(g())`.'
    line: 3
    lessonId: lists

- code: |
    print(zip([1], [2])[0])
  expected:
    title: Value has no positions
    message:
      '`zip([1], [2])` gives a `zip` object, which has no positions to pick from. Turn it into a
      list first with `list(zip([1], [2]))`.'
    line: 1
    lessonId: lists

- code: |
    a, b = 0
  expected:
    title: Only one value
    message: '`a, b` expects several values, but gets only a whole number. Give one value for each name.'
    line: 1
    lessonId: unpacking

- code: |
    d = {"a": 1}
    for k, v in d.values():
        pass
  expected:
    title: Only one value
    message: '`k, v` expects several values, but gets only a whole number. Use one loop variable, or
      `d.items()` to get pairs.'
    line: 2
    lessonId: unpacking

- code: |
    for i in 5:
        print(i)
  expected:
    title: Nothing to go through
    message: '`5` is a whole number, which has no items to go through. To count, write `range(5)`.'
    line: 1
    lessonId: for-and-range

- code: |
    xs = [1, 2, 3]
    xs.extend(4)
  expected:
    title: Nothing to go through
    message:
      '`4` is a whole number, which has no items to go through. To add one item to a list, use
      `.append(4)`.'
    line: 2
    lessonId: changing-a-list

- code: |
    n = 5.5
    print(max(n))
  expected:
    title: Nothing to go through
    message:
      '`n` holds the decimal number `5.5`, which has no items to go through. Use a list or some
      text here.'
    line: 2
    lessonId: lists

- code: |
    print(sum(1, 2))
  expected:
    title: Nothing to go through
    message: '`1` is a whole number, which has no items to go through. Put the values in a list:
      `sum([1, 2])`.'
    line: 1
    lessonId: lists

- code: |
    print(reversed({1}))
  expected:
    title: Nothing to go through
    message: '`{1}` is a set, which has no order of items to reverse. Use a list or some text here.'
    line: 1
    lessonId: lists

- code: |
    print(1 in 123)
  expected:
    title: Nothing to search in
    message:
      '`123` is a whole number, but `in` needs text or a collection on its right. To compare two
      values, use `==`.'
    line: 1
    lessonId: testing-text

- code: |
    next([1])
  expected:
    title: Not an iterator
    message:
      '`[1]` is a list, but `next()` needs an iterator. Make one with `iter()` first, and call
      `next()` on that.'
    line: 1
    lessonId: iterators-and-generators

- code: |
    seen = {[1, 2]: 3}
  expected:
    title: Changeable value as key
    message:
      A key must be a value that cannot change, so it cannot be a list. Use a single item from
      it, or a tuple.
    line: 1
    lessonId: choosing-a-structure

- code: |
    a = {1, 2}
    a.add([3])
  expected:
    title: Changeable value as key
    message:
      An item of a set must be a value that cannot change, so it cannot be a list. Use a single
      item from it, or a tuple.
    line: 2
    lessonId: choosing-a-structure

- code: |
    dict(["tea", "jam"])
  expected:
    title: Dictionary needs pairs
    message: 'A dictionary is built from pairs of a key and a value, and these items are not pairs.
      Write `{key: value}`, or pair two lists with `dict(zip(keys, values))`.'
    line: 1
    lessonId: dictionaries

- code: |
    print(*5)
  expected:
    title: Several values needed
    message: '`*` spreads out a list, but here it is in front of a whole number. Remove the `*`, or
      change the value.'
    line: 1
    lessonId: unpacking
