id: reversed
kind: builtin
topic: Loops
name: reversed
signature: reversed(items)
summary: Goes through a sequence from last to first.
parameters:
  items: A list, tuple, string, range or dictionary.
example:
  code: |
    stops = ["Leeds", "York", "Hull"]
    print(list(reversed(stops)))
  expectedOutput: '[''Hull'', ''York'', ''Leeds'']'
mistake: The result is not a list. Wrap it in `list()` to print it.
relatedIds: [list-reverse, slicing, sorted]
stepId: sorting/sort-in-place
aliases: [loop backwards, reverse order, last to first, toReversed]
