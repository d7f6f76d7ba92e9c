- code: |
    word = "hello"
    print(word[1, 3])
  expected:
    title: Comma and square brackets
    message: A slice has a colon between its positions, not a comma. Write `word[1:3]`.
    line: 2
    entryId: slicing

- code: |
    grid = [[1, 2] [3, 4]]
  expected:
    title: Comma and square brackets
    message: A comma is missing between `[1, 2]` and `[3, 4]`. Add one so that they are two separate lists.
    line: 1
    entryId: grid

- code: |
    names = ["a"]
    for name in names:
        print(names[name])
  expected:
    title: Item used as position
    message: '`for name in names` gives you the items themselves, not their positions. Use `name` on
      its own for the item, or get the positions with `for name in range(len(names)):`.'
    line: 3
    entryId: enumerate

- code: |
    items = [1, 2]
    print(items[len(items) / 2])
  expected:
    title: Position must be whole
    message:
      '`len(items) / 2` is a decimal number, but a position must be a whole number. Divide with
      `//` instead of `/`, or use `int()`.'
    line: 2
    entryId: index

- code: |
    import json
    d = json.dumps({"a": 1})
    print(d["a"])
  expected:
    title: JSON is still text
    message: '`d` looks like JSON, but it is still plain text, which has no keys. Turn it into data
      first with `json.loads(d)`.'
    line: 3
    entryId: json-loads

- code: |
    people = [{"name": "Al"}]
    print(people["name"])
  expected:
    title: Position must be whole
    message:
      "`people` holds the list `[{'name': 'Al'}]`, which has numbered positions, not keys like a
      dictionary. Use a position such as `[0]` to get an item first."
    line: 2
    entryId: index

- code: |
    p = {"name": "Al"}
    for x in p:
        print(x["name"])
  expected:
    title: Loop gives only keys
    message: Looping over `p` gives its keys, so `x` is text. Use `p[x]` for the value, or loop over
      `p.values()`.
    line: 3
    entryId: dict-items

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
    entryId: index

- code: |
    word = "abcd"
    print(word[:len(word) / 2])
  expected:
    title: Slice needs whole numbers
    message:
      The positions in `word[:len(word) / 2]` must be whole numbers. Divide with `//` instead of
      `/`, and convert text with `int()`.
    line: 2
    entryId: slicing

- code: |
    name = "al"
    print(name.startswith("a", "b"))
  expected:
    title: Slice needs whole numbers
    message:
      In `name.startswith("a", "b")`, any value after the first is read as a position. Look for
      one thing at a time.
    line: 2
    entryId: slicing

- code: |
    word = "cat"
    word[0] = "b"
  expected:
    title: Value cannot be changed
    message:
      '`word` holds the text `"cat"`, and text cannot be changed once it is made. Build new text
      instead, with slices and `+` or with `.replace()`.'
    line: 2
    entryId: immutable

- code: |
    p = (1, 2)
    p[0] += 1
  expected:
    title: Value cannot be changed
    message:
      '`p` holds the tuple `(1, 2)`, and a tuple cannot be changed once it is made. Use a list if
      the items need to change.'
    line: 2
    entryId: immutable

- code: |
    import random
    random.shuffle("abc")
  expected:
    title: Value cannot be changed
    message:
      '`"abc"` is text, and text cannot be changed once it is made. Use a list if the items need
      to change.'
    line: 2
    entryId: immutable

- code: |
    n = 123
    print(n[0])
  expected:
    title: Value has no positions
    message:
      '`n` holds the number `123`, which has no positions to pick from. Check whether it should
      be a list, or use `str(n)` to get at its digits.'
    line: 2
    entryId: index

- code: |
    d = {"a": 1}
    print(d.keys()[0])
  expected:
    title: Value has no positions
    message:
      "`d.keys()` gives a view of a dictionary's keys, which has no positions to pick from. Turn
      it into a list first with `list(d.keys())`."
    line: 2
    entryId: index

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
    entryId: index

- code: |
    print(zip([1], [2])[0])
  expected:
    title: Value has no positions
    message:
      '`zip([1], [2])` gives a `zip` object, which has no positions to pick from. Turn it into a
      list first with `list(zip([1], [2]))`.'
    line: 1
    entryId: index

- code: |
    seats = [[1, 2], [3, 4]]
    print(seats[0, 1])
  expected:
    title: Comma and square brackets
    message: Each position needs its own square brackets. Write `seats[0][1]`.
    line: 2
    entryId: grid

- code: |
    sizes = [1, 2, 3]
    print(sizes[0, 2])
  expected:
    title: Comma and square brackets
    message: A slice has a colon between its positions, not a comma. Write `sizes[0:2]`, or
      `sizes[0][2]` for an item inside an item.
    line: 2
    entryId: slicing

- code: |
    email = "al@b.org"
    print(email[:"@"])
  expected:
    title: Slice needs whole numbers
    message: '`"@"` is text, but a slice needs positions. Get its position with `email.index("@")`.'
    line: 2
    entryId: slicing

- code: |
    stop = "2"
    print("tea"[:stop])
  expected:
    title: Slice needs whole numbers
    message: '`stop` holds the text `"2"`, but a slice needs positions. Convert it with `int(stop)`.'
    line: 2
    entryId: slicing

- code: |
    import csv
    for row in csv.reader(["name,age"]):
        print(row["age"])
  expected:
    title: Position must be whole
    message:
      '`csv.reader` gives each row as a list, so `row` has no column names. Use `csv.DictReader`
      instead, or a position such as `[0]`.'
    line: 3
    entryId: csv-dict-reader

- code: |
    towns = ["Hull"]
    town = "Hull"
    print(towns[town])
  expected:
    title: Position must be whole
    message:
      '`town` holds the text `"Hull"`, but a position must be a whole number. To find where that
      item is, write `towns.index(town)`.'
    line: 3
    entryId: index

- code: |
    profile = '{"age": 30}'
    profile["age"] = 31
  expected:
    title: JSON is still text
    message: '`profile` looks like JSON, but it is still plain text, which has no keys. Turn it into
      data first with `json.loads(profile)`.'
    line: 2
    entryId: json-loads
