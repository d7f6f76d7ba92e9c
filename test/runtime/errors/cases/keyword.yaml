- code: |
    class = "maths"
  expected:
    title: Keyword used as name
    message:
      "`class` is one of Python's own words, so it cannot be used as a name. Choose another, such
      as `my_class`."
    line: 1
    lessonId: naming-things

- code: |
    nums = [3, 1]
    nums.del(0)
  expected:
    title: Keyword used as name
    message: There is no `.del` method. Remove an item with `.pop()`, `.remove()` or `del items[0]`.
    line: 2
    lessonId: changing-a-list

- code: |
    a = 1
    if a > 0 AND a < 5:
        print(a)
  expected:
    title: Keyword spelt differently
    message: Python only knows `and` in small letters, not `AND`. Write `if a > 0 and a < 5:`.
    line: 2
    lessonId: and-or-not

- code: |
    raise ValueError("a") form e
  expected:
    title: Keyword spelt differently
    message: '`form` looks like a misspelling of `from`. Write `raise ValueError("a") from e`.'
    line: 1
    lessonId: import

- code: |
    import sqrt from math
  expected:
    title: Import in wrong order
    message: The module comes first. Write `from math import sqrt`.
    line: 1
    lessonId: import

- code: |
    def f():
        from math import *
  expected:
    title: Import in wrong place
    message:
      '`from math import *` only works at the top of the program. Move it to the first line, with
      no indentation.'
    line: 2
    lessonId: import

- code: |
    import "math"
  expected:
    title: Import written incorrectly
    message: A module's name needs no quotes or brackets. Write `import math`.
    line: 1
    lessonId: import

- code: |
    from math
  expected:
    title: Import written incorrectly
    message: An import is either `import math` or `from math import sqrt, pi`. Use plain names, with
      commas between them.
    line: 1
    lessonId: import

- code: |
    from __future__ import braces
  expected:
    title: Import written incorrectly
    message: Python has no such feature in `__future__`. Check its spelling, or remove the line.
    line: 1
    lessonId: import

- code: |
    x = 1
    y = return x
  expected:
    title: Statement used as value
    message:
      '`return` starts an instruction of its own, so it cannot be in the middle of another one or
      be a name. Put it at the start of a new line.'
    line: 2
    lessonId: reading-an-error
