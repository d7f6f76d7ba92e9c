id: iter
kind: builtin
topic: Loops
name: iter
signature: iter(items)
summary: Makes an iterator, which hands out items one at a time.
parameters:
  items: Anything that you can loop over.
example:
  code: |
    queue = iter(["Ana", "Ben"])
    print(next(queue))
    print(next(queue))
  expectedOutput: |
    Ana
    Ben
relatedIds: [next, iterator, dunder-iter]
stepId: iterators-and-generators/inside-a-for-loop
aliases: [make an iterator, Symbol.iterator, step through by hand]
