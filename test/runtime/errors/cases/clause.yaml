- code: |
    try int("a"):
        pass
  expected:
    title: Words before the colon
    message:
      Nothing goes between `try` and its colon. Write `try:` and put the code on indented lines
      below.
    line: 1
    entryId: colon

- code: |
    try:
        pass
    except:
        pass
    except ValueError:
        pass
  expected:
    title: Bare except comes first
    message:
      A plain `except:` catches everything, so the ones after it could never run. Move it below
      the other `except` blocks.
    line: 3
    entryId: except

- code: |
    try:
        pass
    except ValueError, TypeError as error:
        pass
  expected:
    title: except written incorrectly
    message:
      With `as`, several exception types need brackets. Write `except (ValueError, TypeError) as
      error:`.
    line: 3
    entryId: except

- code: |
    try:
        pass
    except* A:
        pass
    except B:
        pass
  expected:
    title: Two kinds of except
    message: One `try` cannot mix `except` with `except*`. Use plain `except` for all of them.
    line: 5
    entryId: except

- code: |
    with open("a") as "file":
        pass
  expected:
    title: Name needed after as
    message: '`as` must be followed by one plain name and then the colon, such as `as file:` or `as
      error:`.'
    line: 1
    entryId: as

- code: |
    x = 1 if True
  expected:
    title: Choice without else
    message:
      'An `if` in the middle of a line chooses between two values, so it needs an `else`: `a if
      condition else b`. To run code only sometimes, start a line with `if`.'
    line: 1
    entryId: conditional-expression

- code: |
    evens = [n if n % 2 == 0 for n in range(5)]
  expected:
    title: Choice without else
    message:
      'To filter a comprehension, put the `if` after the `for` part: `[x for x in items if x >
      0]`. An `if` before the `for` needs an `else`.'
    line: 1
    entryId: comprehension-filter

- code: |
    x = [n for n in range(5) if n > 2 else 0]
  expected:
    title: else in a filter
    message:
      'An `if` after the `for` only filters, so it cannot have an `else`. To choose between two
      values, put both first: `[a if condition else b for x in items]`.'
    line: 1
    entryId: comprehension-filter

- code: |
    match 1:
        case red:
            pass
        case 2:
            pass
  expected:
    title: case matches everything
    message:
      '`case red:` matches any value, so the cases below it could never run. Move it to the end,
      or write `"red"` or a dotted name to compare with a value.'
    line: 2
    entryId: case

- code: |
    case 1:
        pass
  expected:
    title: case outside match
    message:
      Every `case` must be indented directly under a `match` line, and only `case` lines can go
      there.
    line: 1
    entryId: case

- code: |
    try:
        int("a")
    except Value Error:
        pass
  expected:
    title: except written incorrectly
    message: The name of an exception is one word. Write `except ValueError:`.
    line: 3
    entryId: except

- code: |
    try:
        int("a")
    except ValueError KeyError:
        pass
  expected:
    title: except written incorrectly
    message: Several exception types need commas between them. Write `except (ValueError, KeyError):`.
    line: 3
    entryId: except

- code: |
    evens = [
        n if n % 2 == 0
        for n in range(4)
    ]
  expected:
    title: Choice without else
    message:
      'To filter a comprehension, put the `if` after the `for` part: `[x for x in items if x >
      0]`. An `if` before the `for` needs an `else`.'
    line: 2
    entryId: comprehension-filter

- code: |
    class Size:
        SMALL = 1
    match 1:
        case SMALL:
            pass
        case _:
            pass
  expected:
    title: case matches everything
    message: A bare name after `case` matches any value. Write `case Size.SMALL:`.
    line: 4
    entryId: case

- code: |
    with open("a") f:
        pass
  expected:
    title: with written incorrectly
    message: '`with` needs `as` before the name. Write `with open("a") as f:`.'
    line: 1
    entryId: with

- code: |
    open("a") as f:
        pass
  expected:
    title: with written incorrectly
    message: '`as` needs `with` at the start of the line. Write `with open("a") as f:`.'
    line: 1
    entryId: with

- code: |
    with f = open("a"):
        pass
  expected:
    title: with written incorrectly
    message: '`with` names its file with `as`, not `=`. Write `with open("a") as f:`.'
    line: 1
    entryId: with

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
    entryId: case

- code: |
    x = 5
    match x:
        case 1 or 2:
            pass
  expected:
    title: case written incorrectly
    message: In a `case`, alternatives are joined with `|`. Write `case 1 | 2:`.
    line: 3
    entryId: case

- code: |
    age = 4
    fee = if age < 5 0 else 3
  expected:
    title: Choice in wrong order
    message: 'To choose between two values, put the first one before the `if`: `fee = a if condition
      else b`.'
    line: 2
    entryId: conditional-expression
