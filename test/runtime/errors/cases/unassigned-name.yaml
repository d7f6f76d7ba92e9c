- code: |
    score = 1
    if score > 5:
        grade = "A"
    print(grade)
  expected:
    title: Assignment never ran
    message: '`grade` would get its value on line 3, but the `if` block on line 2 did not run. Give
      `grade` a value in every case, for example before that block.'
    line: 4
    entryId: if

- code: |
    try:
        n = int("a")
    except ValueError:
        print("no")
    print(n)
  expected:
    title: Assignment never ran
    message:
      '`n` would get its value on line 2, but an error ended the `try` block first. Give `n` a
      value in every case, for example before that block.'
    line: 5
    entryId: try

- code: |
    def search(x, seq):
        for i in range(len(seq)):
            if x <= seq[i]:
                return i
        return i + 1
  testCode: print(search(5, []))
  expected:
    title: Assignment never ran
    message:
      The loop on line 2 had nothing to go through, so `i` never got a value. Handle the empty
      case before you use `i`.
    line: 5
    entryId: for

- code: |
    for n in range(3):
        total += n
  expected:
    title: No starting value
    message:
      This line works out a new `total` from the old one, but there is no old one yet. Give it a
      starting value earlier, such as `total = 0` for a number or `total = ""` for text.
    line: 2
    entryId: augmented-assignment

- code: |
    def f(xs):
        total = 0
        for x in xs:
            totl += x
        return total
  testCode: f([1])
  expected:
    title: No starting value
    message:
      This line changes `totl`, but the variable with a starting value is `total`. Spell it the
      same way in both places.
    line: 4
    entryId: augmented-assignment

- code: |
    print(total)
    total = 5
  expected:
    title: Used before it exists
    message:
      Python runs from top to bottom, and `total` only gets its value on line 2, which has not
      run yet. Give it a value before it is used.
    line: 1
    entryId: name-error

- code: |
    greet()
    def greet():
        pass
  expected:
    title: Used before it exists
    message:
      Python runs from top to bottom, and `greet` is not defined until line 2. Move the code that
      uses it below the end of that definition.
    line: 1
    entryId: def

- code: |
    def f(items):
        words = words.split()
    f([])
  expected:
    title: Used before it exists
    message: This line reads `words` before the function has given it a value. Set `words` first, or
      check that it is the name you meant.
    line: 2
    entryId: name-error

- code: |
    for i in range(3):
        if i: total += i
  expected:
    title: No starting value
    message:
      This line works out a new `total` from the old one, but there is no old one yet. Give it a
      starting value earlier, such as `total = 0` for a number or `total = ""` for text.
    line: 2
    entryId: augmented-assignment

- code: |
    for n in []:
        last = n
        if n:
            last = 0
    print(last)
  expected:
    title: Assignment never ran
    message: '`last` would get its value on line 2, but the `for` block on line 1 did not run. Give
      `last` a value in every case, for example before that block.'
    line: 5
    entryId: for

- code: |
    name = input(name)
  stdin:
    - '5'
  expected:
    title: Text without quotes
    message: The brackets of `input()` hold the question to show, which needs quotes. Write `input("name")`.
    line: 1
    entryId: string-literal

- code: |
    xs = ["a"]
    ys = [1]
    for x in xs and y in ys:
        print(x)
  expected:
    title: Two loops, one line
    message: A `for` line has only one `in`, so pair the two lists first. Write `for x, y in zip(xs, ys):`.
    line: 3
    entryId: zip

- code: |
    xs = ["a"]
    ys = [1]
    for x in xs, y in ys:
        print(x)
  expected:
    title: Two loops, one line
    message: A `for` line has only one `in`, so pair the two lists first. Write `for x, y in zip(xs, ys):`.
    line: 3
    entryId: zip

- code: |
    xs = [1]
    print([x * 2 in xs])
  expected:
    title: Comprehension without for
    message: A comprehension needs `for` and a name before `in`. Write `[x * 2 for x in xs]`.
    line: 2
    entryId: list-comprehension

- code: |
    with open("a.txt", "w", encoding=utf-8) as f:
        pass
  expected:
    title: Text without quotes
    message: The name of an encoding is text, so it needs quotes. Write `encoding="utf-8"`.
    line: 1
    entryId: string-literal

- code: |
    xs = [1]
    for xs in x:
        print(x)
  expected:
    title: Loop parts swapped
    message: The new name comes first, and what it goes through comes after `in`. Write `for x in xs:`.
    line: 2
    entryId: for

- code: |
    while i in range(3):
        print(i)
  expected:
    title: while instead of for
    message: '`while` only tests a condition, and does not give `i` its values. Write `for i in range(3):`.'
    line: 1
    entryId: for

- code: |
    xs = [1]
    print([x for x in xs and x > 1])
  expected:
    title: Filter needs if
    message: A comprehension filters with `if`, not `and`. Write `print([x for x in xs if x > 1])`.
    line: 2
    entryId: comprehension-filter
