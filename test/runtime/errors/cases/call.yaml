- code: |
    print["hi"]
  expected:
    title: Square brackets on function
    message: '`print` is called with round brackets, not square ones. Write `print("hi")`.'
    line: 1
    entryId: brackets

- code: |
    def f(xs):
        return tuple(filter(xs, lambda x: x > 1))
  testCode: f([1])
  expected:
    title: Function in wrong position
    message: '`filter()` takes the function first and the items second. Write `filter(lambda x: x >
      1, xs)`.'
    line: 2
    entryId: map

- code: |
    for n in [1]:
        sum += n
  expected:
    title: Built-in used as variable
    message: "`sum` has no starting value, so here it is still Python's own `sum()`. Give it one
      earlier, preferably under another name, such as `total = 0`."
    line: 2
    entryId: shadowing

- code: |
    name = input
    print("Hi " + name)
  expected:
    title: Function not called
    message: 'Without brackets, `input` on line 1 is the function itself, not its result. Call it:
      `input()`. Python noticed it on line 2.'
    line: 1
    entryId: function

- code: |
    def get_total():
        return 1
    print(get_total + 1)
  expected:
    title: Function not called
    message: 'Without brackets, `get_total` is the function itself, not its result. Call it: `get_total()`.'
    line: 3
    entryId: function

- code: |
    text = "a b"
    words = text.split
    print(len(words))
  expected:
    title: Function not called
    message: 'Without brackets, `text.split` on line 2 is the function itself, not its result. Call
      it: `text.split()`. Python noticed it on line 3.'
    line: 2
    entryId: function

- code: |
    xs = [1]
    print(xs.copy[:])
  expected:
    title: Square brackets on function
    message: '`xs.copy` is called with round brackets, not square ones. Write `xs.copy()[:]`.'
    line: 2
    entryId: brackets

- code: |
    print(max(["a", "bc"], len))
  expected:
    title: Function in wrong position
    message: Without `key=`, `max()` treats the function as one more value to compare. Write
      `max(["a", "bc"], key=len)`.
    line: 1
    entryId: max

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
    title: Not a function
    message: '`2` is a whole number, so round brackets cannot call it. To multiply, write `2 * (3 +
      4)`.'
    line: 1
    entryId: brackets

- code: |
    items = [1]
    print(items(0))
  expected:
    title: Not a function
    message:
      '`items` holds the list `[1]`, so round brackets cannot call it. To get an item, use square
      brackets: `items[0]`.'
    line: 2
    entryId: brackets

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
    entryId: brackets

- code: |
    def sort_age(lst):
        return sorted(lst, key=lst[1])
  testCode: sort_age([("M", 2), ("F", 3)])
  expected:
    title: Not a function
    message: A function is needed here, but it was given a tuple. Pass the function's name without
      brackets, or a `lambda`.
    line: 2
    entryId: brackets

- code: |
    pairs = [(1, 2) (3, 4)]
  expected:
    title: Not a function
    message:
      '`(1, 2)` is a tuple, so round brackets cannot call it. A comma or an operator is missing
      before `(3, 4)`.'
    line: 1
    entryId: brackets

- code: |
    list.append(5)
  expected:
    title: Class used as object
    message: '`list` is the name of the type, not one of your values. Put your own variable before
      `.append()`, and create it with brackets: `list()`.'
    line: 1
    entryId: class

- code: |
    sizes = [1]
    rest = []
    while len(sizes) > 0:
        sizes = rest.copy
  expected:
    title: Function not called
    message:
      'Without brackets, `rest.copy` on line 4 is the function itself, not its result. Call it:
      `rest.copy()`. Python noticed it on line 3.'
    line: 4
    entryId: function
