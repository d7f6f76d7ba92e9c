id: continue
kind: keyword
topic: Loops
name: continue
summary: Skips to the next pass of a loop.
example:
  code: |
    for floor in range(12, 15):
        if floor == 13:
            continue
        print("Floor", floor)
  expectedOutput: |
    Floor 12
    Floor 14
mistake: In a `while` loop, update the counter before `continue`, or the loop may never end.
relatedIds: [break, pass, for]
stepId: break-and-continue/skip-one
aliases: [skip an item, next iteration, skip the rest, ignore one pass]
concepts: ['syntax:continue']
