id: collections-deque-rotate
kind: method
topic: Lists and tuples
name: rotate
owner: collections.deque
signature: queue.rotate(steps)
summary: Moves items from one end of a deque round to the other.
parameters:
  steps: How far to move right, or left if negative. Leave it out for 1.
example:
  code: |
    from collections import deque
    rota = deque(["Ana", "Ben", "Cy"])
    rota.rotate(1)
    print(rota)
  expectedOutput: deque(['Cy', 'Ana', 'Ben'])
relatedIds: [collections-deque-append, collections-deque-popleft]
aliases: [rotate a list, circular shift, take turns]
