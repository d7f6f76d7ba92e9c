id: map
kind: builtin
topic: Lists and tuples
name: map
signature: map(function, items)
summary: Calls a function on each item and hands out the results.
parameters:
  function: The function to call, without brackets.
  items: The items to give it.
example:
  code: |
    pieces = ["4", "10", "7"]
    print(list(map(int, pieces)))
  expectedOutput: '[4, 10, 7]'
mistake: The result is not a list, and is used up after one loop. Wrap it in `list()` to keep it.
relatedIds: [list-comprehension, filter]
stepId: map-and-filter/map
aliases: [apply a function to each item, convert every item, transform a list, strings to numbers]
