id: collections-deque
kind: class
topic: Lists and tuples
name: deque
owner: collections
signature: deque(items, maxlen=None)
summary: A queue that is quick to add to and take from at both ends.
parameters:
  items: What it holds at first. Optional.
  maxlen=None: The most items to keep. Adding more drops them from the other end.
example:
  code: |
    from collections import deque
    recent = deque([1, 2], maxlen=2)
    recent.append(3)
    print(list(recent))
  expectedOutput: '[2, 3]'
relatedIds: [collections-deque-popleft, collections-deque-append, collections-deque-rotate]
stepId: queues/deque
aliases: [queue, FIFO, ArrayDeque, LinkedList, double ended queue, last few items]
