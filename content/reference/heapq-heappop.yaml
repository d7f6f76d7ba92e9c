id: heapq-heappop
kind: function
topic: Algorithms
name: heappop
owner: heapq
signature: heappop(heap)
summary: Removes the smallest item of a heap and returns it.
parameters:
  heap: A list built with `heappush()` or `heapify()`.
example:
  code: |
    from heapq import heappop, heappush
    waits = []
    for minutes in [7, 2, 5]:
        heappush(waits, minutes)
    print(heappop(waits))
    print(heappop(waits))
  expectedOutput: |
    2
    5
relatedIds: [heapq-heappush, min]
stepId: heaps/push-and-pop
aliases: [take the smallest, extract min, most urgent]
