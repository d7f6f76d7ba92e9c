id: list-count
kind: method
topic: Lists and tuples
name: count
owner: list
signature: items.count(value)
summary: Counts the items of a list that equal a value.
parameters:
  value: The value to count.
example:
  code: |
    rolls = [6, 2, 6, 3]
    print(rolls.count(6))
  expectedOutput: '2'
mistake: For the number of items altogether, use `len(items)`.
relatedIds: [len, list-index, collections-counter]
stepId: searching-and-summing/search-a-list
aliases: [COUNTIF, occurrences in a list, how many times an item appears]
