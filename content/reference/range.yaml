id: range
kind: builtin
topic: Loops
name: range
signature: range(start, stop, step)
summary: Counts through whole numbers, stopping just before the end.
parameters:
  start: The first number. A lone number is the stop instead, and counting starts at 0.
  stop: The number to stop before.
  step: How far to move each time. Optional, and negative to count down.
example:
  code: |
    print(list(range(3)))
    print(list(range(1, 4)))
    print(list(range(10, 0, -5)))
  expectedOutput: |
    [0, 1, 2]
    [1, 2, 3]
    [10, 5]
mistake: 'The stop is left out: `range(1, 10)` ends at 9.'
relatedIds: [for, enumerate, list]
stepId: for-and-range/start-stop-step
aliases: [count from 1 to 10, repeat n times, sequence of numbers, count down, count backwards, for i, SEQUENCE]
