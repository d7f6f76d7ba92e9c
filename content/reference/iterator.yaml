id: iterator
kind: term
topic: Loops
name: iterator
summary: An object that hands out items one at a time, and only once.
example:
  code: |
    stops = reversed(["York", "Hull"])
    print(list(stops))
    print(list(stops))
  expectedOutput: |
    ['Hull', 'York']
    []
relatedIds: [iter, next, iterable, yield]
stepId: iterators-and-generators/inside-a-for-loop
aliases: [lazy, exhausted, empty the second time, map object, zip object]
