id: iterable
kind: term
topic: Loops
name: iterable
summary: Anything that a `for` loop can go through.
example:
  code: |
    for letter in "hi":
        print(letter)
    for price in [4, 7]:
        print(price)
  expectedOutput: |
    h
    i
    4
    7
relatedIds: [for, iterator, dunder-iter]
stepId: lists/loop-over-items
aliases: [sequence, collection, not iterable, iteration]
