id: for
kind: keyword
topic: Loops
name: for
signature: 'for item in items:'
summary: Runs a block once for each item.
example:
  code: |
    for name in ["Ana", "Ben", "Cy"]:
        print("Hello,", name)
  expectedOutput: |
    Hello, Ana
    Hello, Ben
    Hello, Cy
mistake: A number cannot be looped over. Write `for i in range(3):`, not `for i in 3:`.
relatedIds: [range, while, enumerate, break]
stepId: for-and-range/say-it-three-times
aliases: [loop, for loop, foreach, for each, for of, repeat, iterate, loop through a list, go through every item]
concepts: ['syntax:for']
