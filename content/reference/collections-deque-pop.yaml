id: collections-deque-pop
kind: method
topic: Lists and tuples
name: pop
owner: collections.deque
signature: queue.pop()
summary: Removes the last item of a deque and returns it.
example:
  code: |
    from collections import deque
    queue = deque(["Ana", "Ben"])
    print(queue.pop())
  expectedOutput: Ben
mistake: Unlike a list's `pop()`, it takes no index.
relatedIds: [collections-deque-popleft, list-pop]
aliases: [removeLast, pop_back]
