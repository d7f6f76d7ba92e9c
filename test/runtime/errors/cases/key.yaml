- code: |
    print("{} {}".format(1))
  expected:
    title: Placeholder has no value
    message:
      This text has more `{}` placeholders than `.format()` has values. Give one value for each,
      counting from `0`.
    line: 1
    entryId: str-format

- code: |
    print("Hi {name}".format(Name="a"))
  expected:
    title: Placeholder has no value
    message:
      The placeholder `{name}` needs a value with that name in `.format()`. Pass `name=…`, or use
      an f-string.
    line: 1
    entryId: str-format

- code: |
    tags = {"a"}
    tags.remove("b")
  expected:
    title: Item not in set
    message: '`tags` does not contain `"b"`. Use `.discard()`, which does nothing when the item is missing.'
    line: 2
    entryId: set-remove

- code: |
    ages = {"Ana": 3}
    print(ages["ana"])
  expected:
    title: Key written differently
    message:
      '`ages` has the key `"Ana"`, but not `"ana"`. A key must match exactly, including capitals
      and spaces.'
    line: 2
    entryId: key-error

- code: |
    d = {1: "a"}
    print(d[input()])
  stdin:
    - '1'
  expected:
    title: Key written differently
    message:
      '`d` has the key `1`, but not `"1"`. Text and numbers are different keys, so convert with
      `int()` or `str()`.'
    line: 2
    entryId: key-error

- code: |
    counts = {}
    for word in ["a"]:
        counts[word] += 1
  expected:
    title: No starting value
    message: '`counts` has no key `"a"` yet, so there is nothing to add to. Start from a default:
      `counts[word] = counts.get(word, 0) + 1`.'
    line: 3
    entryId: dict-get

- code: |
    d = {"a": [1]}
    d["b"].append(2)
  expected:
    title: No starting value
    message: '`d` has no key `"b"` yet, so there is nothing to add to. Write `d.setdefault("b",
      []).append(2)`.'
    line: 2
    entryId: dict-get

- code: |
    ages = {"Ana": 3}
    print(ages["Bo"])
  expected:
    title: Key not found
    message: '`ages` has no key `"Bo"`, only `"Ana"`. Test first with `if "Bo" in ages:`, or use
      `ages.get("Bo")`.'
    line: 2
    entryId: key-error

- code: |
    d = {"a": {"x": 1}}
    print(d["a", "x"])
  expected:
    title: Key not found
    message:
      The comma makes `"a", "x"` one combined key, which `d` does not have. To go inside a nested
      dictionary, write `d["a"]["x"]`.
    line: 2
    entryId: key-error

- code: |
    import random
    print(random.choice({"a": 1}))
  expected:
    title: Key not found
    message:
      A dictionary has no numbered positions to pick from. Turn its keys into a list first with
      `list()`.
    line: 2
    entryId: key-error

- code: |
    d = {"a": 1}
    print(d[0])
  expected:
    title: Key not found
    message: '`d` has no key `0`. A dictionary is looked up by key, not by position or value, as in
      `d["a"]`.'
    line: 2
    entryId: key-error

- code: |
    d = {"a": 1}
    key = "a"
    print(d["key"])
  expected:
    title: Key not found
    message: '`d` has no key `"key"`. To use the variable, leave out the quotes: `d[key]`.'
    line: 3
    entryId: key-error

- code: |
    d = {}
    d["a": 1]
  expected:
    title: Key not found
    message:
      A dictionary cannot be sliced, so a colon does not work in its square brackets. Put one key
      there, and store a value with `=`.
    line: 2
    entryId: key-error

- code: |
    from enum import Enum
    class C(Enum):
        RED = 1
    C["red"]
  expected:
    title: Key not found
    message: '`C` has no member called `"red"`. The name must match exactly, including capitals.'
    line: 4
    entryId: match

- code: |
    try:
        {}["a"]
    except ValueError or KeyError:
        pass
  expected:
    title: Key not found
    message: '`{}` has no key `"a"`. Test first with `if "a" in {}:`, or use `{}.get("a")`. To catch
      several errors, list them in round brackets after `except`, with commas between them.'
    line: 2
    entryId: key-error

- code: |
    d = {"a": 1}
    print(d["b", 0])
  expected:
    title: Key not found
    message: Square brackets take one key and no default. For a default, write `d.get("b", 0)`.
    line: 2
    entryId: key-error

- code: |
    board = {(0, 0): "x"}
    print(board[1, 2])
  expected:
    title: Key not found
    message:
      '`board` has no key `(1, 2)`, only `(0, 0)`. Test first with `if (1, 2) in board:`, or use
      `board.get((1, 2))`.'
    line: 2
    entryId: key-error
