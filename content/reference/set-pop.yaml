id: set-pop
kind: method
topic: Sets
name: pop
owner: set
signature: group.pop()
summary: Removes one value from a set and returns it.
example:
  code: |
    waiting = {"Ana"}
    print(waiting.pop())
    print(waiting)
  expectedOutput: |
    Ana
    set()
mistake: You cannot choose or rely on which value you get.
relatedIds: [set-remove, list-pop]
aliases: [take any item from a set]
