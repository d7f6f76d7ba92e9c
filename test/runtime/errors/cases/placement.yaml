- code: |
    return 5
  expected:
    title: Not inside a function
    message:
      '`return` only works inside a function. Put this code under a `def`, or use `print()` to
      show a value.'
    line: 1
    entryId: return

- code: |
    def add(a, b):
        total = a + b
    return total
  expected:
    title: Not inside a function
    message:
      '`return` only works inside a function. If this line belongs to `add`, indent it so that it
      is inside that `def`.'
    line: 3
    entryId: return

- code: |
    if True:
        break
  expected:
    title: Not inside a loop
    message:
      '`break` only works inside a `for` or `while` loop, and an `if` alone is not a loop. Indent
      it so that it is inside one, or remove it.'
    line: 2
    entryId: break

- code: |
    await go()
  expected:
    title: Needs an async function
    message:
      '`await` only works inside a function that starts with `async def`. Move it into one, and
      start that with `asyncio.run()`.'
    line: 1
    entryId: asyncio

- code: |
    x = 1
    def f():
        x = 2
        global x
  expected:
    title: Declared too late
    message:
      '`global x` must come before any use of `x`. Make it the first line of the function that
      changes `x`.'
    line: 4
    entryId: global

- code: |
    def f(x):
        global x
  expected:
    title: Name has two roles
    message:
      '`x` is already a parameter of this function, so it cannot also be `global`. Keep one of
      the two.'
    line: 2
    entryId: global

- code: |
    def f():
        nonlocal x
  expected:
    title: No outer function variable
    message:
      '`nonlocal x` needs a variable of that name in a surrounding function, and there is none.
      For a variable outside every function, use `global`.'
    line: 2
    entryId: nonlocal

- code: |
    def f():
        return [(yield n) for n in range(3)]
  expected:
    title: yield in a comprehension
    message:
      '`yield` cannot be used inside a comprehension. Write an ordinary `for` loop and yield from
      there.'
    line: 2
    entryId: yield

- code: |
    @dataclass Book:
        title: str
  expected:
    title: dataclass is a decorator
    message: 'A dataclass takes two lines. Put `@dataclass` on a line of its own, and `class Book:` under it.'
    line: 1
    entryId: dataclasses-dataclass
