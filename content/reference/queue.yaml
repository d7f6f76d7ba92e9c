id: queue
kind: term
topic: Algorithms
name: queue
summary: A collection in which the item that has waited longest leaves first.
example:
  code: |
    from collections import deque
    waiting = deque(["Ife"])
    waiting.append("Tom")
    print(waiting.popleft())
  expectedOutput: Ife
mistake: '`pop(0)` on a long list is slow, because every other item has to move.'
relatedIds: [collections-deque, collections-deque-popleft, stack, heapq]
stepId: queues/first-in-first-out
aliases: [FIFO, first in first out]
