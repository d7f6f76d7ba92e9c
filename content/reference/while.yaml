id: while
kind: keyword
topic: Loops
name: while
signature: 'while condition:'
summary: Repeats a block for as long as a condition is true.
example:
  code: |
    lives = 3
    while lives > 0:
        print("Lives:", lives)
        lives -= 1
  expectedOutput: |
    Lives: 3
    Lives: 2
    Lives: 1
mistake: Something in the block must make the condition false or leave the loop. Otherwise it never ends.
relatedIds: [for, break, infinite-loop]
stepId: while-loops/as-long-as
aliases: [loop, while loop, repeat until, do while, keep asking, as long as, loop until]
concepts: ['syntax:while']
