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
    title: Function must come first
    message:
      '`filter()` takes the function first and the items second. Write `filter(lambda x: x > 1,
      xs)`.'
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
    title: Function needs key=
    message:
      Without `key=`, `max()` treats the function as one more value to compare. Write `max(["a",
      "bc"], key=len)`.
    line: 1
    entryId: sorted
