id: subtraction
kind: operator
topic: Numbers
name: '-'
signature: a - b
summary: Subtracts one number from another, or flips a number's sign.
example:
  code: |
    change = 20 - 13
    print(change)
    print(-change)
  expectedOutput: |
    7
    -7
relatedIds: [addition, abs, set-difference]
stepId: numbers-and-arithmetic/four-operators
aliases: [minus, subtract, subtraction, take away, negative number, change sign]
