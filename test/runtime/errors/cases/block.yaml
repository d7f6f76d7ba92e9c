- code: |
    if 1:
        pass
    else:
        pass
    elif 2:
        pass
  expected:
    title: elif after else
    message: '`else` catches everything that is left, so it has to come last. Move this `elif` block
      above the `else`.'
    line: 5
    entryId: elif

- code: |
    try:
        x = 1
    print(x)
  expected:
    title: try without except
    message:
      A `try` block must be followed straight away by `except` or `finally`, lined up with the
      `try`. Add one, and keep every line before it indented.
    line: 3
    entryId: try

- code: |
    x = 1
    else:
        print(x)
  expected:
    title: Branch has no start
    message:
      '`else` only works after a block that starts with `if`, and there is none above it. Start
      with `if`.'
    line: 2
    entryId: else

- code: |
    if 1:
        print(1)
        else:
            print(2)
  expected:
    title: Branch has no start
    message: '`else` must line up exactly with its `if`. Give it the same indentation as line 1.'
    line: 3
    entryId: else

- code: |
    if 1:
        print(1)
    print(2)
    else:
        print(3)
  expected:
    title: Branch has no start
    message: Line 3 is not indented under the `if`, so it cuts this `else` off from it. Indent that
      line, or move it below the `else` block.
    line: 4
    entryId: else

- code: |
    if 1:
        print(1)
    else:
        print(2)
    else:
        print(3)
  expected:
    title: Branch has no start
    message: The `else` on line 3 already ends this `if`, so no `else` can follow. Use `elif` with a
      condition for the earlier choices.
    line: 5
    entryId: else

- code: |
    x = 5
    match x:
        case 1:
            pass
        else:
            pass
  expected:
    title: Branch has no start
    message: A `match` has no `else`. Write `case _:` for every other value.
    line: 5
    entryId: match

- code: |
    x = 1
    if x > 1:
        print(1)
    else x < 1:
        print(2)
  expected:
    title: else with a condition
    message:
      '`else` means "in every other case", so it takes no condition. Write `elif x < 1:`, or just
      `else:`.'
    line: 4
    entryId: elif

- code: |
    x = 1
    if x > 1:
        print(1)
    elif:
        print(2)
  expected:
    title: Missing condition
    message: '`elif` needs a condition to test before the colon. Add one, or write `else:` to cover
      every other case.'
    line: 4
    entryId: if

- code: |
    for i range(5):
        print(i)
  expected:
    title: Incomplete for loop
    message: A `for` loop needs the word `in` after its variable. Write `for i in range(5):`.
    line: 1
    entryId: for

- code: |
    for range(5):
        print(1)
  expected:
    title: Incomplete for loop
    message:
      A `for` loop needs a variable, the word `in` and something to go through, as in `for i in
      range(5)`.
    line: 1
    entryId: for

- code: |
    i = 0
    for i < 5:
        print(i)
  expected:
    title: Incomplete for loop
    message:
      A `for` loop needs a variable, the word `in` and something to go through, as in `for i in
      range(5)`. To repeat while a condition holds, use `while`.
    line: 2
    entryId: for

- code: |
    x = 1
    if x > 0
        print(x)
  expected:
    title: Missing colon
    message: A line that starts with `if` must end with a colon. Write `if x > 0:`.
    line: 2
    entryId: colon

- code: |
    def greet(name)
        print(name)
  expected:
    title: Missing colon
    message: A line that starts with `def` must end with a colon. Write `def greet(name):`.
    line: 1
    entryId: colon

- code: |
    x = 1
    if x > 0 print(x)
  expected:
    title: Missing colon
    message: Python needs a colon after `if x > 0`. The rest can follow it, or go on an indented
      line below.
    line: 2
    entryId: colon

- code: |
    if (age > 17) adults += 1
  expected:
    title: Missing colon
    message: Python needs a colon after `if (age > 17)`. The rest can follow it, or go on an
      indented line below.
    line: 1
    entryId: colon

- code: |
    for lap = 3
        pass
  expected:
    title: Incomplete for loop
    message: A `for` loop needs a variable, the word `in` and something to go through, as in `for i
      in range(5)`.
    line: 1
    entryId: for

- code: |
    n = 5
    if n > 3
    and n < 9:
        print(n)
  expected:
    title: Condition on two lines
    message:
      'A condition ends with its line, unless it is in brackets. Join the two lines: `if n > 3
      and n < 9:`.'
    line: 2
    entryId: and

- code: |
    try:
        pass
    except ValueError:
        pass
    elif TypeError:
        pass
  expected:
    title: Branch has no start
    message: Each kind of error gets an `except` of its own, not an `elif`. Write `except TypeError:`.
    line: 5
    entryId: except

- code: |
    for i in range(1:10):
        print(i)
  expected:
    title: for written incorrectly
    message:
      '`range` takes its start and its stop with a comma between them, and ends just before the
      stop. Write `for i in range(1, 10):`.'
    line: 1
    entryId: for

- code: |
    for (i in range(5)):
        print(i)
  expected:
    title: for written incorrectly
    message: A `for` line has no brackets around its parts. Write `for i in range(5):`.
    line: 1
    entryId: for

- code: |
    for i in range(5) if i > 2:
        print(i)
  expected:
    title: for written incorrectly
    message:
      A `for` line cannot also test a condition. End it as `for i in range(5):` and put `if i >
      2:` on an indented line below.
    line: 1
    entryId: for

- code: |
    for i in range(1:5):
        print(i)
  expected:
    title: for written incorrectly
    message:
      '`range` takes its start and its stop with a comma between them, and ends just before the
      stop. Write `for i in range(1, 5):`.'
    line: 1
    entryId: for

- code: |
    for i in range(1 to 5):
        print(i)
  expected:
    title: for written incorrectly
    message:
      '`range` takes its start and its stop with a comma between them, and ends just before the
      stop. Write `for i in range(1, 5):`.'
    line: 1
    entryId: for

- code: |
    for x in xs and for y in ys:
        pass
  expected:
    title: Two loops, one line
    message: To go through two lists side by side, pair them with `zip()`. Write `for x, y in zip(xs, ys):`.
    line: 1
    entryId: zip

- code: |
    for i range in (3):
        print(i)
  expected:
    title: for written incorrectly
    message: '`in` comes before `range`. Write `for i in range(3):`.'
    line: 1
    entryId: for

- code: |
    x = 3
    if x > 2: and x < 5:
        print("in")
  expected:
    title: Colon comes too early
    message: The colon goes after the whole condition. Write `if x > 2 and x < 5:`.
    line: 2
    entryId: colon

- code: |
    x = 5
    if: x > 3
        print("big")
  expected:
    title: Colon comes too early
    message: The colon goes at the end of the line. Write `if x > 3:`.
    line: 2
    entryId: colon

- code: |
    n = 5
    if (n > 3:)
        print(n)
  expected:
    title: Colon comes too early
    message: The colon goes after the closing bracket. Write `if (n > 3):`.
    line: 2
    entryId: colon

- code: |
    try:
        age = int(input())
    except ValueError raise
  expected:
    title: Missing colon
    message: Python needs a colon after `except ValueError`. The rest can follow it, or go on an indented line below.
    line: 3
    entryId: colon

- code: |
    class Dog pass
  expected:
    title: Missing colon
    message: Python needs a colon after `class Dog`. The rest can follow it, or go on an indented line below.
    line: 1
    entryId: colon

- code: |
    match order:
        case {"tea": 1}
            pass
  expected:
    title: Missing colon
    message: 'A line that starts with `case` must end with a colon. Write `case {"tea": 1}:`.'
    line: 2
    entryId: colon

- code: |
    class Dog(Animal:)
        pass
  expected:
    title: Colon comes too early
    message: The colon goes after the closing bracket. Write `class Dog(Animal):`.
    line: 1
    entryId: colon
