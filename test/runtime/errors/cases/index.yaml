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
    title: Position past the end
    message:
      '`seq` has 6 items, counted from `0`, so the last position is `5` and `i`, which is `7`, is
      out of reach. The loop already gives you the items, so use `i` on its own.'
    line: 3
    entryId: index-error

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
    title: Position past the end
    message:
      '`ages` has 2 items, counted from `0`, so the last position is `1` and `age + 1` is out of
      reach. The loop gives you the items, not their positions, so loop over `range(len(ages))`
      instead.'
    line: 3
    entryId: index-error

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
    message: '`price` is an item of `prices`, not its position. Loop with `for position, price in enumerate(prices):` and assign to `prices[position]`.'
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
