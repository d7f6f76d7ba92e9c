id: collections-deque-append
kind: method
topic: Lists and tuples
name: append
owner: collections.deque
signature: queue.append(item)
summary: Adds an item to the right-hand end of a deque.
parameters:
  item: The value to add.
example:
  code: |
    from collections import deque
    queue = deque(["Ana"])
    queue.append("Ben")
    print(queue)
  expectedOutput: deque(['Ana', 'Ben'])
relatedIds: [collections-deque-appendleft, collections-deque-popleft]
stepId: queues/deque
aliases: [enqueue, join a queue, addLast, offer]
