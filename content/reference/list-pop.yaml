id: list-pop
kind: method
topic: Lists and tuples
name: pop
owner: list
signature: items.pop(index)
summary: Removes an item from a list and returns it.
parameters:
  index: Which item to take. Leave it out for the last.
example:
  code: |
    jobs = ["shop", "cook", "iron"]
    print(jobs.pop())
    print(jobs.pop(0))
    print(jobs)
  expectedOutput: |
    iron
    shop
    ['cook']
relatedIds: [list-remove, list-append, del]
stepId: changing-a-list/take-items-out
aliases: [remove the last item, shift, removeAt, take by index, stack]
