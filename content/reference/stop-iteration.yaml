id: stop-iteration
kind: exception
topic: Errors
name: StopIteration
summary: '`next()` was called on an iterator with nothing left.'
example:
  code: |
    queue = iter(["Ana"])
    print(next(queue))
    print(next(queue))
  expectedOutput: Ana
  expectedError: StopIteration
relatedIds: [next, iterator]
stepId: iterators-and-generators/inside-a-for-loop
aliases: [no more items, iterator exhausted, NoSuchElementException]
