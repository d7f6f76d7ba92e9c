id: enumerate
kind: builtin
topic: Loops
name: enumerate
signature: enumerate(items, start=0)
summary: Pairs each item with a count as you loop.
parameters:
  items: A list, or anything else that you can loop over.
  start=0: The first number of the count.
example:
  code: |
    jobs = ["shop", "cook"]
    for n, job in enumerate(jobs, 1):
        print(n, job)
  expectedOutput: |
    1 shop
    2 cook
mistake: 'The number comes first: `for number, item`, not `for item, number`.'
relatedIds: [for, zip, range]
stepId: looping-with-enumerate/meet-enumerate
aliases: [loop with index, index and value, number the items, numbered list, position in a loop]
concepts: ['syntax:loop-unpacking']
