- code: |
    age = input(int("Age: "))
  expected:
    title: Text is not numeric
    message: '`int()` cannot turn the text `"Age: "` into a number. Ask first and convert the
      answer: `int(input("Age: "))`.'
    line: 1
    entryId: value-error

- code: |
    x = int("5" + 5)
  expected:
    title: Bracket closes too late
    message: '`+ 5` is inside the brackets, so it happens before `int()` runs. Write `int("5") + 5`.'
    line: 1
    entryId: brackets

- code: |
    pw = input()
    if len(pw < 8):
        print("short")
  stdin:
    - a
  expected:
    title: Bracket closes too late
    message: '`< 8` is inside the brackets, so it happens before `len()` runs. Write `len(pw) < 8`.'
    line: 2
    entryId: brackets

- code: |
    age = int.input("Age: ")
  stdin:
    - '5'
  expected:
    title: Dot instead of brackets
    message: '`int` takes its value in round brackets, not after a dot. Write `int(input(…))`.'
    line: 1
    entryId: brackets

- code: |
    x = 7
    print([x + 1] / 2)
  expected:
    title: Collection made by accident
    message: 'The brackets in `[x + 1]` make a list. Only round ones group a calculation: `(x + 1)`.'
    line: 2
    entryId: brackets

- code: |
    x = 7
    print({x + 1} * 2)
  expected:
    title: Collection made by accident
    message: 'The brackets in `{x + 1}` make a set. Only round ones group a calculation: `(x + 1)`.'
    line: 2
    entryId: brackets

- code: |
    w = "abc"
    print(len(w - 1))
  expected:
    title: Bracket closes too late
    message: '`- 1` is inside the brackets, so it happens before `len()` runs. Write `len(w) - 1`.'
    line: 2
    entryId: brackets

- code: |
    w = "abc"
    print("-" * len(w) + 2)
  expected:
    title: Calculation needs brackets
    message: 'Python repeats the text first, and then tries `+ 2` on the result. Put the count in
      brackets: `"-" * (len(w) + 2)`.'
    line: 2
    entryId: precedence

- code: |
    n = "5"
    print(int(n + 1))
  expected:
    title: Bracket closes too late
    message: '`+ 1` is inside the brackets, so it happens before `int()` runs. Write `int(n) + 1`.'
    line: 2
    entryId: brackets

- code: |
    a = "y"
    if len(a > 3):
        print(a)
  expected:
    title: Bracket closes too late
    message: '`> 3` is inside the brackets, so it happens before `len()` runs. Write `len(a) > 3`.'
    line: 2
    entryId: brackets

- code: |
    xs = [1, 2]
    print(sum(xs / len(xs)))
  expected:
    title: Bracket closes too late
    message:
      '`/ len(xs)` is inside the brackets, so it happens before `sum()` runs. Write `sum(xs) /
      len(xs)`.'
    line: 2
    entryId: brackets

- code: |
    used = 3
    print("_" * 8 - used)
  expected:
    title: Calculation needs brackets
    message: 'Python repeats the text first, and then tries `- used` on the result. Put the count in
      brackets: `"_" * (8 - used)`.'
    line: 2
    entryId: precedence

- code: |
    pets = ["cat"]
    print(len.pets)
  expected:
    title: Dot instead of brackets
    message: '`len` takes its value in round brackets, not after a dot. Write `len(pets)`.'
    line: 2
    entryId: brackets

- code: |
    pay = 10
    pay += 1,250
  expected:
    title: Collection made by accident
    message: The comma makes `1,250` a group of separate numbers. Use a dot for decimals, and
      nothing between thousands.
    line: 2
    entryId: number-literal

- code: |
    from datetime import date
    first = date(2025, 3, 1)
    last = date(2025, 3, 9)
    print(last - first.days)
  expected:
    title: Calculation needs brackets
    message: '`.days` belongs to the gap between two dates, not to one date. Write `(last - first).days`.'
    line: 4
    entryId: datetime
