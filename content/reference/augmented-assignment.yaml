id: augmented-assignment
kind: operator
topic: Variables and types
name: +=
signature: name += value
summary: Adds to a variable and stores the result in it.
example:
  code: |
    balance = 100
    balance += 50
    print(balance)
  expectedOutput: '150'
mistake: Python has no `count++`. Write `count += 1`, after giving `count` a starting value.
relatedIds: [assignment, subtract-and-assign, addition]
stepId: changing-a-variable/shorthand
aliases: ['++', increment, add one, plus equals, increase a variable, running total, counter, augmented assignment]
concepts: ['syntax:augmented-assignment']
