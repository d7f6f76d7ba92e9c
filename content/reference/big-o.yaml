id: big-o
kind: term
topic: Algorithms
name: Big O
summary: Says how an algorithm's work grows with the size of its input.
example:
  code: |
    items = range(100)
    steps = 0
    for first in items:
        for second in items:
            steps += 1
    print(steps)
  expectedOutput: '10000'
mistake: Loops can hide. `sum()`, `count()` and `in` on a list each go through the items.
relatedIds: [binary-search, nested-loop, set]
stepId: how-work-grows/big-o
aliases: [time complexity, O(n), linear, quadratic, algorithm, efficiency]
