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
