id: nested-loop
kind: term
topic: Loops
name: nested loop
summary: A loop inside another, which runs in full on each outer pass.
example:
  code: |
    for row in "AB":
        for seat in [1, 2]:
            print(row, seat)
  expectedOutput: |
    A 1
    A 2
    B 1
    B 2
relatedIds: [for, grid, itertools-product]
stepId: nested-loops/every-seat
aliases: [loop inside a loop, inner loop, outer loop, double loop]
