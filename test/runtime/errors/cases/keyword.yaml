- code: |
    class = "maths"
  expected:
    title: Keyword used as name
    message:
      "`class` is one of Python's own words, so it cannot be used as a name. Choose another, such
      as `my_class`."
    line: 1
    entryId: keyword

- code: |
    nums = [3, 1]
    nums.del(0)
  expected:
    title: Keyword used as name
    message: There is no `.del` method. Remove an item with `.pop()`, `.remove()` or `del items[0]`.
    line: 2
    entryId: del

- code: |
    a = 1
    if a > 0 AND a < 5:
        print(a)
  expected:
    title: Keyword spelt differently
    message: Python only knows `and` in small letters, not `AND`. Write `if a > 0 and a < 5:`.
    line: 2
    entryId: keyword

- code: |
    raise ValueError("a") form e
  expected:
    title: Keyword spelt differently
    message: '`form` looks like a misspelling of `from`. Write `raise ValueError("a") from e`.'
    line: 1
    entryId: keyword

- code: |
    import sqrt from math
  expected:
    title: Import written incorrectly
    message: The module comes first. Write `from math import sqrt`.
    line: 1
    entryId: import

- code: |
    def f():
        from math import *
  expected:
    title: Import in wrong place
    message:
      '`from math import *` only works at the top of the program. Move it to the first line, with
      no indentation.'
    line: 2
    entryId: import

- code: |
    import "math"
  expected:
    title: Import written incorrectly
    message: A module's name needs no quotes or brackets. Write `import math`.
    line: 1
    entryId: import

- code: |
    from math
  expected:
    title: Import written incorrectly
    message: An import is either `import math` or `from math import sqrt, pi`. Use plain names, with
      commas between them.
    line: 1
    entryId: import

- code: |
    from __future__ import braces
  expected:
    title: Import written incorrectly
    message: Python has no such feature in `__future__`. Check its spelling, or remove the line.
    line: 1
    entryId: import

- code: |
    x = 1
    y = return x
  expected:
    title: Statement used as value
    message:
      '`return` starts an instruction of its own, so it cannot be in the middle of another one or
      be a name. Put it at the start of a new line.'
    line: 2
    entryId: statement

- code: |
    def add(a, b):
        return = a + b
  expected:
    title: Extra symbol after return
    message: '`return` is followed directly by its value, with no `=`. Write `return a + b`.'
    line: 2
    entryId: return

- code: |
    while True:
        break()
  expected:
    title: Word must stand alone
    message: '`break` is a whole instruction by itself. Remove everything after it.'
    line: 2
    entryId: break

- code: |
    def f():
        global x = 5
  expected:
    title: global with a value
    message: '`global` only names the variable. Write `global x`, and `x = 5` on the next line.'
    line: 2
    entryId: global

- code: |
    x = 1
    if x > 1 and if x < 5:
        pass
  expected:
    title: Keyword written twice
    message:
      A condition needs only the keyword at its start, so leave out the inner `if`. Write `if x >
      1 and x < 5:`.
    line: 2
    entryId: keyword

- code: |
    def class Dog:
        pass
  expected:
    title: Keyword written twice
    message: A class starts with `class` alone, without `def`. Write `class Dog:`.
    line: 1
    entryId: keyword

- code: |
    async f():
        pass
  expected:
    title: Keyword needs something more
    message: '`async` needs `def` after it. Write `async def f():`.'
    line: 1
    entryId: keyword

- code: |
    del
  expected:
    title: Keyword needs something more
    message: '`del` cannot stand alone. Add the name or value that it should work on.'
    line: 1
    entryId: keyword

- code: |
    raise from e
  expected:
    title: Keyword needs something more
    message: '`raise` needs an exception before `from`, as in `raise ValueError("…") from error`.'
    line: 1
    entryId: keyword

- code: |
    f = lambda x: return x
  expected:
    title: lambda written incorrectly
    message: 'A `lambda` needs no `return`. Write `f = lambda x: x`.'
    line: 1
    entryId: lambda

- code: |
    w = "abc"
    print(w.replace("a" with "b"))
  expected:
    title: Word instead of comma
    message: '`replace()` takes the old text and the new text with a comma between them, not `with`.
      Write `print(w.replace("a", "b"))`.'
    line: 2
    entryId: comma

- code: |
    raise ValueError, "bad"
  expected:
    title: raise written incorrectly
    message: The message goes in brackets after the exception's name. Write `raise ValueError("bad")`.
    line: 1
    entryId: raise

- code: |
    raise ValueError = ("too big")
  expected:
    title: raise written incorrectly
    message: The message goes in brackets after the exception's name. Write `raise ValueError("too big")`.
    line: 1
    entryId: raise

- code: |
    If 1 > 0:
        print(1)
  expected:
    title: Keyword spelt differently
    message: Python only knows `if` in small letters, not `If`. Write `if 1 > 0:`.
    line: 1
    entryId: keyword

- code: |
    whille True:
        break
  expected:
    title: Keyword spelt differently
    message: '`whille` looks like a misspelling of `while`. Write `while True:`.'
    line: 1
    entryId: keyword

- code: |
    def f():
        retrun 5
  expected:
    title: Keyword spelt differently
    message: '`retrun` looks like a misspelling of `return`. Write `return 5`.'
    line: 2
    entryId: keyword

- code: |
    improt math
  expected:
    title: Keyword spelt differently
    message: '`improt` looks like a misspelling of `import`. Write `import math`.'
    line: 1
    entryId: keyword

- code: |
    defgreet():
        pass
  expected:
    title: Missing space after keyword
    message: '`def` needs a space after it. Write `def greet():`.'
    line: 1
    entryId: keyword

- code: |
    n = 5
    If n > 3
        print(n)
  expected:
    title: Keyword spelt differently
    message: Python only knows `if` in small letters, not `If`. Write `if n > 3:`.
    line: 2
    entryId: keyword

- code: |
    n = 5
    While n > 3
        n -= 1
  expected:
    title: Keyword spelt differently
    message: Python only knows `while` in small letters, not `While`. Write `while n > 3:`.
    line: 2
    entryId: keyword

- code: |
    is ready == True:
        pass
  expected:
    title: Keyword spelt differently
    message: '`is` looks like a misspelling of `if`. Write `if ready == True:`.'
    line: 1
    entryId: keyword

- code: |
    if in % 3 == 0:
        pass
  expected:
    title: Keyword used as name
    message: "`in` is one of Python's own words, so it cannot be used as a name. Choose another,
      such as `my_in`."
    line: 1
    entryId: keyword

- code: |
    If(n % 3) = 0
  expected:
    title: Keyword spelt differently
    message: Python only knows `if` in small letters, not `If`. Write `if (n % 3) == 0:`.
    line: 1
    entryId: keyword
