id: heapq
kind: module
topic: Algorithms
name: heapq
signature: import heapq
summary: Keeps a list arranged so that its smallest item is quick to take.
example:
  code: |
    import heapq
    prices = [7, 2, 5]
    heapq.heapify(prices)
    print(heapq.heappop(prices))
  expectedOutput: '2'
relatedIds: [heapq-heappush, heapq-heappop, heapq-heapify, queue]
stepId: heaps/push-and-pop
aliases: [heap, priority queue, PriorityQueue, nsmallest, nlargest]
