- code: |
    items = [2, 1]
    items = items.sort()
    print(items[0])
  expected:
    title: The value is None
    message:
      '`items` is `None`, which means "no value". `sort()` on line 2 changes `items` itself and
      gives nothing back. Write `items.sort()` on a line of its own.'
    line: 3
    entryId: none

- code: |
    def add(a, b):
        print(a + b)
    total = add(1, 2)
    print(total * 2)
  expected:
    title: The value is None
    message:
      '`total` is `None`, which means "no value". `add` prints its result but does not hand it
      back. Use `return` in it.'
    line: 4
    entryId: none

- code: |
    print("Total: ") + 5
  expected:
    title: The value is None
    message:
      '`print("Total: ")` gives `None`, which means "no value". `print()` shows a value but gives
      nothing back. Work out the whole value inside its brackets.'
    line: 1
    entryId: none

- code: |
    import re
    print(re.search("x", "abc").group())
  expected:
    title: The value is None
    message:
      '`re.search("x", "abc")` gives `None`, which means "no value". `re.search()` found nothing.
      Check its result with `if` before you use it.'
    line: 2
    entryId: none

- code: |
    def price(n):
        if n > 5:
            return n * 2
    print(price(1) + 3)
  expected:
    title: The value is None
    message:
      '`price(1)` gives `None`, which means "no value". `price` ended without returning a value
      this time. Make sure that every path through it reaches a `return` with a value.'
    line: 4
    entryId: none

- code: |
    def double(n):
        print(n * 2)
    print(double(double(2)))
  expected:
    title: The value is None
    message:
      '`n` is `None`, which means "no value". That often comes from a function without `return`,
      or from a method such as `.sort()`. Check where this value is made.'
    line: 2
    entryId: none

- code: |
    def area(w, h):
        w * h
    print("Area: " + area(3, 4))
  expected:
    title: The value is None
    message:
      '`area(3, 4)` gives `None`, which means "no value". `area` does not return a value. End it
      with `return` and the result.'
    line: 3
    entryId: none

- code: |
    def biggest(xs):
        best = None
        for x in xs:
            if x > best:
                best = x
    biggest([1])
  expected:
    title: The value is None
    message:
      '`best` is `None`, which means "no value". It was set to `None` on line 2. Give it a real
      value first, or check it with `is None`.'
    line: 4
    entryId: none

- code: |
    nums = [3, 1]
    print(nums.sort()[0])
  expected:
    title: The value is None
    message: '`nums.sort()` gives `None`, which means "no value". `sort()` changes `nums` itself and
      gives nothing back. Write `nums.sort()` on a line of its own.'
    line: 2
    entryId: none

- code: |
    x = print("Name?")
    print("Hi " + x)
  expected:
    title: The value is None
    message:
      '`x` is `None`, which means "no value". `print()` on line 1 shows a value but gives nothing
      back. Store the value itself, or use `input()` to ask for one.'
    line: 2
    entryId: none

- code: |
    import random
    x = random.shuffle([1, 2])
    print(x[0])
  expected:
    title: The value is None
    message:
      '`x` is `None`, which means "no value". `shuffle()` on line 2 changes the list itself and
      gives nothing back. Write `random.shuffle([1, 2])` on a line of its own.'
    line: 3
    entryId: none

- code: |
    d = {"a": 1}
    print(d.get("b") + 1)
  expected:
    title: The value is None
    message: '`d.get("b")` gives `None`, which means "no value". `.get()` gives `None` for a missing
      key. Pass it a default, as in `.get(key, 0)`.'
    line: 2
    entryId: none

- code: |
    ages = [1]
    ages += ages.append(2)
  expected:
    title: The value is None
    message:
      '`ages.append(2)` gives `None`, which means "no value". `append()` changes `ages` itself
      and gives nothing back. Write `ages.append(2)` on a line of its own.'
    line: 2
    entryId: none

- code: |
    teams = {}
    teams.setdefault("red")
    teams["red"].append("Bo")
  expected:
    title: The value is None
    message: '`teams["red"]` is `None`, which means "no value". `.setdefault()` on line 2 has no starting value to store. Add one after the key, such as `[]` or `0`.'
    line: 3
    entryId: none

- code: |
    sizes = [1, 2, 2]
    print([1] + sizes[1:].remove(2))
  expected:
    title: The value is None
    message:
      '`sizes[1:].remove(2)` gives `None`, which means "no value". `remove()` gives nothing back.
      Store `sizes[1:]` in a variable, call `.remove()` on that, and then use the variable.'
    line: 2
    entryId: none
