id: collections-deque-appendleft
kind: method
topic: Lists and tuples
name: appendleft
owner: collections.deque
signature: queue.appendleft(item)
summary: Adds an item to the left-hand end of a deque.
parameters:
  item: The value to add.
example:
  code: |
    from collections import deque
    queue = deque(["Ana"])
    queue.appendleft("Ben")
    print(queue)
  expectedOutput: deque(['Ben', 'Ana'])
relatedIds: [collections-deque-append, collections-deque-popleft]
aliases: [addFirst, push_front, jump the queue]
