id: break
kind: keyword
topic: Loops
name: break
summary: Leaves a loop at once.
example:
  code: |
    for price in [9, 7, 4, 2]:
        if price < 5:
            print("Found", price)
            break
  expectedOutput: Found 4
mistake: It leaves only the innermost loop.
relatedIds: [continue, while, for]
stepId: break-and-continue/stop-looking
aliases: [exit a loop, stop a loop, leave loop early, end loop, exit for]
concepts: ['syntax:break']
