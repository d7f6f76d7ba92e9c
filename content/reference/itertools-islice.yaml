id: itertools-islice
kind: function
topic: Algorithms
name: islice
owner: itertools
signature: islice(items, stop)
summary: Takes the first items of anything that you can loop over.
parameters:
  items: A generator, a file or any collection.
  stop: How many items to take. As with `range()`, two numbers are a start and a stop.
example:
  code: |
    from itertools import count, islice
    print(list(islice(count(10), 3)))
  expectedOutput: '[10, 11, 12]'
relatedIds: [slicing, itertools-count]
aliases: [take the first n, limit, slice a generator]
