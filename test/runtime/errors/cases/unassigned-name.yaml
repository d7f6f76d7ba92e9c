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
    lessonId: if-statements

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
    lessonId: try-and-except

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
    lessonId: for-and-range

- code: |
    for n in range(3):
        total += n
  expected:
    title: No starting value
    message:
      This line works out a new `total` from the old one, but there is no old one yet. Give it a
      starting value earlier, such as `total = 0` for a number or `total = ""` for text.
    line: 2
    lessonId: changing-a-variable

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
    lessonId: changing-a-variable

- code: |
    print(total)
    total = 5
  expected:
    title: Used before it exists
    message:
      Python runs from top to bottom, and `total` only gets its value on line 2, which has not
      run yet. Give it a value before it is used.
    line: 1
    lessonId: variables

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
    lessonId: defining-a-function

- code: |
    def f(items):
        words = words.split()
    f([])
  expected:
    title: Used before it exists
    message: This line reads `words` before the function has given it a value. Set `words` first, or
      check that it is the name you meant.
    line: 2
    lessonId: local-and-global

- code: |
    for i in range(3):
        if i: total += i
  expected:
    title: No starting value
    message:
      This line works out a new `total` from the old one, but there is no old one yet. Give it a
      starting value earlier, such as `total = 0` for a number or `total = ""` for text.
    line: 2
    lessonId: changing-a-variable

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
    lessonId: for-and-range
