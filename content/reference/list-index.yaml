id: list-index
kind: method
topic: Lists and tuples
name: index
owner: list
signature: items.index(value, start)
summary: Gives the index of the first item that equals a value.
parameters:
  value: The value to look for.
  start: The index to search from. Optional.
example:
  code: |
    stops = ["Leeds", "York", "Hull"]
    print(stops.index("York"))
  expectedOutput: '1'
mistake: A missing value raises a `ValueError`. Check with `in` first.
relatedIds: [in, list-count, str-find]
stepId: searching-and-summing/search-a-list
aliases: [indexOf, find an item in a list, position in a list, MATCH, findIndex]
