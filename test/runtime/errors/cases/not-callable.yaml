- code: |
    sum = 0
    print(sum([1, 2]))
  expected:
    title: Variable hides a function
    message: Line 1 uses `sum` as the name for a whole number, which hides the function `sum()`.
      Give your variable another name. Python noticed it on line 2.
    line: 1
    entryId: shadowing

- code: |
    str = "a"
    print(str(5))
  expected:
    title: Variable hides a function
    message: Line 1 uses `str` as the name for text, which hides the function `str()`. Give your
      variable another name. Python noticed it on line 2.
    line: 1
    entryId: shadowing

- code: |
    list = [1]
    print(list("ab"))
  expected:
    title: Variable hides a function
    message: Line 1 uses `list` as the name for a list, which hides the function `list()`. Give your
      variable another name. Python noticed it on line 2.
    line: 1
    entryId: shadowing

- code: |
    class A:
        def __init__(self):
            self.size = 1
        def size(self):
            return 1
    A().size()
  expected:
    title: Variable hides a function
    message:
      This object has both an attribute and a method called `size`, and the attribute hides the
      method. Rename one of them.
    line: 6
    entryId: shadowing

- code: |
    import random
    print(random(1, 6))
  expected:
    title: Module called as function
    message: '`random` is a whole module, not a function. Call something inside it, as in
      `random.randint(…)`.'
    line: 2
    entryId: import

- code: |
    print(2(3 + 4))
  expected:
    title: Missing multiplication sign
    message:
      '`2` is a number, and brackets straight after it mean a call. To multiply, write `2 * (3 +
      4)`.'
    line: 1
    entryId: multiplication

- code: |
    items = [1]
    print(items(0))
  expected:
    title: Not a function
    message:
      '`items` holds the list `[1]`, so round brackets cannot call it. To get an item, use square
      brackets: `items[0]`.'
    line: 2
    entryId: index

- code: |
    class Dog:
        def __init__(self, name):
            self.name = name
    d = Dog("a")
    print(d.name())
  expected:
    title: Not a function
    message: '`d.name` holds the text `"a"`, so round brackets cannot call it. Leave out the `()`.'
    line: 5
    entryId: method

- code: |
    def sort_age(lst):
        return sorted(lst, key=lst[1])
  testCode: sort_age([("M", 2), ("F", 3)])
  expected:
    title: Not a function
    message: A function is needed here, but it was given a tuple. Pass the function's name without
      brackets, or a `lambda`.
    line: 2
    entryId: function

- code: |
    pairs = [(1, 2) (3, 4)]
  expected:
    title: Not a function
    message:
      '`(1, 2)` is a tuple, so round brackets cannot call it. A comma or an operator is missing
      before `(3, 4)`.'
    line: 1
    entryId: comma

- code: |
    list.append(5)
  expected:
    title: Class used as object
    message: '`list` is the name of the type, not one of your values. Put your own variable before
      `.append()`, and create it with brackets: `list()`.'
    line: 1
    entryId: class
