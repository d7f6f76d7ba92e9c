id: heapq-heappush
kind: function
topic: Algorithms
name: heappush
owner: heapq
signature: heappush(heap, item)
summary: Adds an item to a heap, keeping the smallest at index 0.
parameters:
  heap: A list that is empty or already a heap.
  item: The value to add, often a `(priority, task)` tuple.
example:
  code: |
    from heapq import heappush
    jobs = []
    heappush(jobs, (2, "iron"))
    heappush(jobs, (1, "cook"))
    print(jobs[0])
  expectedOutput: (1, 'cook')
mistake: A heap is not a sorted list. Only its first item is sure to be in place.
relatedIds: [heapq-heappop, heapq]
stepId: heaps/push-and-pop
aliases: [add to a heap, add to a priority queue]
