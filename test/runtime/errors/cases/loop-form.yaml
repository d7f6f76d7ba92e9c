- code: |
    for i in range(1:10):
        print(i)
  expected:
    title: for written incorrectly
    message:
      '`range` takes its start and its stop with a comma between them, and ends just before the
      stop. Write `for i in range(1, 10):`.'
    line: 1
    lessonId: for-and-range

- code: |
    for (i in range(5)):
        print(i)
  expected:
    title: for written incorrectly
    message: A `for` line has no brackets around its parts. Write `for i in range(5):`.
    line: 1
    lessonId: for-and-range

- code: |
    for i in range(5) if i > 2:
        print(i)
  expected:
    title: for written incorrectly
    message:
      A `for` line cannot also test a condition. End it as `for i in range(5):` and put `if i >
      2:` on an indented line below.
    line: 1
    lessonId: for-and-range

- code: |
    for i in range(1:5):
        print(i)
  expected:
    title: for written incorrectly
    message:
      '`range` takes its start and its stop with a comma between them, and ends just before the
      stop. Write `for i in range(1, 5):`.'
    line: 1
    lessonId: for-and-range

- code: |
    for i in range(1 to 5):
        print(i)
  expected:
    title: for written incorrectly
    message:
      '`range` takes its start and its stop with a comma between them, and ends just before the
      stop. Write `for i in range(1, 5):`.'
    line: 1
    lessonId: for-and-range

- code: |
    for x in xs and for y in ys:
        pass
  expected:
    title: Two loops, one line
    message: To go through two lists side by side, pair them with `zip()`. Write `for x, y in zip(xs, ys):`.
    line: 1
    lessonId: zip

- code: |
    for i range in (3):
        print(i)
  expected:
    title: for written incorrectly
    message: '`in` comes before `range`. Write `for i in range(3):`.'
    line: 1
    lessonId: for-and-range
