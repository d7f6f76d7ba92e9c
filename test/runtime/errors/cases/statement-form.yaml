- code: |
    def add(a, b):
        return = a + b
  expected:
    title: Extra symbol after return
    message: '`return` is followed directly by its value, with no `=`. Write `return a + b`.'
    line: 2
    lessonId: return-values

- code: |
    while True:
        break()
  expected:
    title: Word must stand alone
    message: '`break` is a whole instruction by itself. Remove everything after it.'
    line: 2
    lessonId: break-and-continue

- code: |
    def f():
        global x = 5
  expected:
    title: global with a value
    message: '`global` only names the variable. Write `global x`, and `x = 5` on the next line.'
    line: 2
    lessonId: local-and-global

- code: |
    with open("a") f:
        pass
  expected:
    title: with written incorrectly
    message: '`with` needs `as` before the name. Write `with open("a") as f:`.'
    line: 1
    lessonId: reading-a-file

- code: |
    open("a") as f:
        pass
  expected:
    title: with written incorrectly
    message: '`as` needs `with` at the start of the line. Write `with open("a") as f:`.'
    line: 1
    lessonId: reading-a-file

- code: |
    with f = open("a"):
        pass
  expected:
    title: with written incorrectly
    message: '`with` names its file with `as`, not `=`. Write `with open("a") as f:`.'
    line: 1
    lessonId: reading-a-file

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
    lessonId: if-statements

- code: |
    def class Dog:
        pass
  expected:
    title: Keyword written twice
    message: A class starts with `class` alone, without `def`. Write `class Dog:`.
    line: 1
    lessonId: if-statements

- code: |
    x = 3
    if x > 2: and x < 5:
        print("in")
  expected:
    title: Colon comes too early
    message: The colon goes after the whole condition. Write `if x > 2 and x < 5:`.
    line: 2
    lessonId: if-statements

- code: |
    x = 5
    if: x > 3
        print("big")
  expected:
    title: Colon comes too early
    message: The colon goes at the end of the line. Write `if x > 3:`.
    line: 2
    lessonId: if-statements

- code: |
    x = 5
    match x:
        case > 1:
            pass
  expected:
    title: case written incorrectly
    message: 'A `case` holds a value to match, not a comparison. Add a guard instead: `case value if
      value > 1:`.'
    line: 3
    lessonId: enums-and-match

- code: |
    x = 5
    match x:
        case 1 or 2:
            pass
  expected:
    title: case written incorrectly
    message: In a `case`, alternatives are joined with `|`. Write `case 1 | 2:`.
    line: 3
    lessonId: enums-and-match

- code: |
    async f():
        pass
  expected:
    title: Keyword needs something more
    message: '`async` needs `def` after it. Write `async def f():`.'
    line: 1
    lessonId: reading-an-error

- code: |
    del
  expected:
    title: Keyword needs something more
    message: '`del` cannot stand alone. Add the name or value that it should work on.'
    line: 1
    lessonId: reading-an-error

- code: |
    raise from e
  expected:
    title: Keyword needs something more
    message: '`raise` needs an exception before `from`, as in `raise ValueError("…") from error`.'
    line: 1
    lessonId: reading-an-error

- code: |
    print("Age: ", end "")
  expected:
    title: Missing equals sign
    message: 'A named setting needs `=` before its value. Write `print("Age: ", end="")`.'
    line: 1
    lessonId: variables

- code: |
    name input("Name: ")
  expected:
    title: Missing equals sign
    message: 'To store a value, put `=` after the name. Write `name = input("Name: ")`.'
    line: 1
    lessonId: variables

- code: |
    f = lambda x: return x
  expected:
    title: lambda needs no return
    message: 'A `lambda` hands back its result by itself, without `return`. Write `f = lambda x: x`.'
    line: 1
    lessonId: functions-as-values

- code: |
    def score = 10
  expected:
    title: def before a variable
    message: '`def` only creates functions. To create a variable, write `score = 10`.'
    line: 1
    lessonId: variables

- code: |
    n = 5
    if (n > 3:)
        print(n)
  expected:
    title: Colon comes too early
    message: The colon goes after the closing bracket. Write `if (n > 3):`.
    line: 2
    lessonId: if-statements
