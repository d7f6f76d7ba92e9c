id: heapq-heapify
kind: function
topic: Algorithms
name: heapify
owner: heapq
signature: heapify(items)
summary: Rearranges a list into a heap, with its smallest item first.
parameters:
  items: The list to rearrange.
example:
  code: |
    from heapq import heapify
    waits = [7, 2, 5]
    heapify(waits)
    print(waits[0])
  expectedOutput: '2'
mistake: It changes the list and returns `None`, so do not assign its result.
relatedIds: [heapq-heappop, heapq-heappush]
stepId: heaps/push-and-pop
aliases: [make a heap, build a heap]
