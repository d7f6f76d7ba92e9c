- code: |
    def dubble(n):
        return n * 2
  testCode: print(double(2))
  expected:
    title: Check cannot find name
    message: The check uses `double`, but yours is called `dubble`. Rename it to match the task exactly.
    line: 1
    entryId: name-error

- code: |
    def twice(n):
        return n * 2
  testCode: print(double(2))
  expected:
    title: Check cannot find name
    message: The check uses `double`, but your program only defines `twice`. Define `double` with
      exactly the name in the task.
    line: null
    entryId: name-error

- code: |
    def double(n):
        print(n * 2)
  testCode: print(double(2) + 1)
  expected:
    title: Check received None
    message: '`double` prints its result but does not hand it back. Use `return` in it.'
    line: null
    entryId: return

- code: |
    def order(items):
        return items.sort()
  testCode: print(order([1])[0])
  expected:
    title: Check received None
    message:
      '`order` returns the result of `sort()`, which is always `None`. Call that on its own line
      if you need it, and return the value itself.'
    line: null
    entryId: return

- code: |
    def f(n):
        print(n)
    def g(n):
        return n
  testCode: print(f(1) + 1)
  expected:
    title: Check received None
    message:
      The check needed a value from your code, but got `None`. Make sure that your function hands
      its result back with `return`.
    line: null
    entryId: return

- code: |
    class Dog:
        def area(self):
            return 1
  testCode: print(Dog().area + 1)
  expected:
    title: Check expects a value
    message: The check reads one of your methods as a plain value, without brackets. Put `@property`
      above it, or check that your code calls the method that it returns.
    line: null
    entryId: property

- code: |
    area = 5
  testCode: print(area(2))
  expected:
    title: Check expects a function
    message:
      The check calls a function or method of yours, but finds a whole number under that name.
      Define it with a plain `def`, and give no variable or attribute the same name.
    line: null
    entryId: def

- code: |
    def f(a, b):
        return a + b
  testCode: x, y = f(1, 2)
  expected:
    title: Check received wrong type
    message:
      'The check could not use your result: it got a whole number. Return the kind of value that
      the task describes.'
    line: null
    entryId: return

- code: |
    def f(a):
        return str(a)
  testCode: print(f(1) + 1)
  expected:
    title: Check received wrong type
    message:
      'The check could not use your result: it got text together with a whole number. Return the
      kind of value that the task describes.'
    line: null
    entryId: return

- code: |
    def f(n):
        print(n)
  testCode: print(", ".join(f(1)))
  expected:
    title: Check received wrong type
    message:
      The check needed a list from your code, but did not get one. Make sure that your function
      hands back a list with `return`.
    line: null
    entryId: return
