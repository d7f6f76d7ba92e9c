- code: |
    items = []
    items[0] = 1
  expected:
    title: No slot to fill
    message:
      '`items[0]` does not exist yet, and `=` can only replace an item that does. To add an item,
      use `items.append(…)`.'
    line: 2
    entryId: list-append

- code: |
    items = []
    print(items[0])
  expected:
    title: Nothing in it
    message: '`items` is empty here, so there is no item to get. Fill it first, or test it with `if
      items:`.'
    line: 2
    entryId: index-error

- code: |
    items = [1, 2, 3]
    print(items[3])
  expected:
    title: Position past the end
    message: '`items` has 3 items, counted from `0`, so the last position is `2` and `3` is out of
      reach. Check the position against `len(items)` first.'
    line: 2
    entryId: index-error

- code: |
    items = [1, 2]
    for i in range(len(items)):
        print(items[i + 1])
  expected:
    title: Position past the end
    message:
      '`items` has 2 items, counted from `0`, so the last position is `1` and `i + 1` is out of
      reach. To look one item ahead, stop the loop one step earlier.'
    line: 3
    entryId: index-error

- code: |
    msg = input()
    print(msg[len(msg)])
  stdin:
    - abc
  expected:
    title: Position past the end
    message:
      '`msg` has 3 characters, counted from `0`, so the last position is `2` and `len(msg)` is
      out of reach. For the last item, write `msg[-1]`.'
    line: 2
    entryId: index-error

- code: |
    xs = [1, 2, 3]
    for i in range(1, len(xs) + 1):
        print(xs[i])
  expected:
    title: Position past the end
    message:
      '`xs` has 3 items, counted from `0`, so the last position is `2` and `i`, which is `3`, is
      out of reach. Keep the loop within `range(len(xs))`.'
    line: 3
    entryId: index-error

- code: |
    xs = [1, 2, 3]
    i = 0
    while i <= len(xs):
        print(xs[i])
        i += 1
  expected:
    title: Position past the end
    message:
      '`xs` has 3 items, counted from `0`, so the last position is `2` and `i`, which is `3`, is
      out of reach. Use `<` instead of `<=` on line 3.'
    line: 4
    entryId: index-error

- code: |
    word = input()
    for i in range(len(word) + 1):
        print(word[i])
  stdin:
    - ab
  expected:
    title: Position past the end
    message:
      '`word` has 2 characters, counted from `0`, so the last position is `1` and `i`, which is
      `2`, is out of reach. Keep the loop within `range(len(word))`.'
    line: 3
    entryId: index-error

- code: |
    word = "abc"
    print(word[-4])
  expected:
    title: Position past the end
    message:
      Counting from the end, `word` only goes back to `-3`, so `-4` is out of reach. Check the
      position against `len(word)` first.
    line: 2
    entryId: index-error

- code: |
    nums = input().split(",")
    print(int(nums[1]))
  stdin:
    - 1 2
  expected:
    title: Position past the end
    message:
      '`nums` has 1 item, counted from `0`, so the last position is `0` and `1` is out of reach.
      `input().split(",")` gave fewer parts than that, so check the position and the separator.'
    line: 2
    entryId: index-error

- code: |
    def search(x, seq):
        for i in seq:
            if x <= seq[i]:
                return i
  testCode: search(42, (-5, 1, 3, 5, 7, 10))
  expected:
    title: Item used as position
    message: '`for i in seq` gives you the items themselves, not their positions. Use `i` on its own
      for the item, or get the positions with `for i in range(len(seq)):`.'
    line: 3
    entryId: enumerate

- code: |
    def search(x, seq):
        i = 0
        while x > seq[i]:
            i += 1
        return i
  testCode: search(42, (1, 3))
  expected:
    title: Position past the end
    message:
      '`seq` has 2 items, counted from `0`, so the last position is `1` and `i`, which is `2`, is
      out of reach. Check the position against `len(seq)` first.'
    line: 3
    entryId: index-error

- code: |
    def remove_extras(lst):
        for i in range(len(lst)):
            for j in range(i + 1, len(lst)):
                if lst[i] == lst[j]:
                    lst.pop(j)
        return lst
  testCode: remove_extras([1, 1, 1, 2])
  expected:
    title: Position past the end
    message:
      '`lst` has 3 items, counted from `0`, so the last position is `2` and `j`, which is `3`, is
      out of reach. It gets shorter as the loop removes items, so build a new list instead.'
    line: 4
    entryId: index-error

- code: |
    def top_k(lst, k):
        lst.pop(max(lst))
  testCode: top_k([9, 1], 2)
  expected:
    title: Position past the end
    message:
      '`lst` has 2 items, counted from `0`, so the last position is `1` and `max(lst)` is out of
      reach. `.pop()` takes a position; to remove by value, use `.remove()`.'
    line: 2
    entryId: index-error

- code: |
    def f(xs):
        return xs[len(xs)]
  testCode: f([1])
  expected:
    title: Position past the end
    message: '`xs` has 1 item, counted from `0`, so the last position is `0` and `len(xs)` is out of
      reach. For the last item, write `xs[-1]`.'
    line: 2
    entryId: index-error

- code: |
    days = ["Mon", "Tue"]
    day = 2
    print(days[day])
  expected:
    title: Position past the end
    message:
      '`days` has 2 items, counted from `0`, so the last position is `1` and `day`, which is `2`,
      is out of reach. If `day` counts from 1, write `days[day - 1]`.'
    line: 3
    entryId: index-error

- code: |
    ages = [30, 40]
    for age in ages:
        print(ages[age + 1])
  expected:
    title: Item used as position
    message: '`for age in ages` gives you the items themselves, not their positions. Use `age` on
      its own for the item, or get the positions with `for age in range(len(ages)):`.'
    line: 3
    entryId: enumerate

- code: |
    ages = [30, 40]
    while ages:
        ages.pop(max(ages))
  expected:
    title: Position past the end
    message:
      '`ages` has 2 items, counted from `0`, so the last position is `1` and `max(ages)` is out
      of reach. `.pop()` takes a position; to remove by value, use `.remove()`.'
    line: 3
    entryId: index-error

- code: |
    prices = [40, 75]
    for price in prices:
        prices[price] = price * 2
  expected:
    title: Item used as position
    message: '`for price in prices` gives you the items themselves, not their positions. Use `price`
      on its own for the item, or get the positions with `for price in range(len(prices)):`.'
    line: 3
    entryId: enumerate

- code: |
    items = list(range(100))
    print(items[100])
  expected:
    title: Position past the end
    message: '`items` has 100 items, counted from `0`, so the last position is `99` and `100` is out
      of reach. Check the position against `len(items)` first.'
    line: 2
    entryId: index-error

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
    entryId: key-error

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

- code: |
    seen = []
    sizes = [1, 0]
    for size in sizes:
        print(seen[sizes[size]])
  expected:
    title: Nothing in it
    message: '`seen` is empty here, so there is no item to get. Fill it first, or test it with `if seen:`.'
    line: 4
    entryId: index-error
