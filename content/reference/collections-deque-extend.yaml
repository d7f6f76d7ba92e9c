id: collections-deque-extend
kind: method
topic: Lists and tuples
name: extend
owner: collections.deque
signature: queue.extend(items)
summary: Adds several items to the right-hand end of a deque.
parameters:
  items: The values to add.
example:
  code: |
    from collections import deque
    queue = deque(["Ana"])
    queue.extend(["Ben", "Cy"])
    print(queue)
  expectedOutput: deque(['Ana', 'Ben', 'Cy'])
relatedIds: [collections-deque-append]
aliases: [add several to a queue]
