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
    entryId: precedence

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
    entryId: and

- code: |
    town = "Hull"
    print("To " & town)
  expected:
    title: Symbol means something else
    message: Python joins text with `+`, not `&`. Write `"To " + town`.
    line: 2
    entryId: multiplication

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
