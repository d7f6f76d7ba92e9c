id: list-insert
kind: method
topic: Lists and tuples
name: insert
owner: list
signature: items.insert(index, item)
summary: Puts an item into a list at a chosen index.
parameters:
  index: Where it goes. 0 is the front.
  item: The value to add.
example:
  code: |
    queue = ["Ben", "Cy"]
    queue.insert(0, "Ana")
    print(queue)
  expectedOutput: '[''Ana'', ''Ben'', ''Cy'']'
relatedIds: [list-append, list-pop]
stepId: changing-a-list/insert-and-extend
aliases: [unshift, splice, add at a position, add to the front, prepend]
