id: collections-deque-popleft
kind: method
topic: Lists and tuples
name: popleft
owner: collections.deque
signature: queue.popleft()
summary: Removes the first item of a deque and returns it.
example:
  code: |
    from collections import deque
    queue = deque(["Ana", "Ben"])
    print(queue.popleft())
    print(queue)
  expectedOutput: |
    Ana
    deque(['Ben'])
mistake: An empty deque raises an `IndexError`.
relatedIds: [collections-deque-pop, collections-deque-append]
stepId: queues/deque
aliases: [dequeue, poll, removeFirst, pop_front, next in line]
