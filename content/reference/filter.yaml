id: filter
kind: builtin
topic: Lists and tuples
name: filter
signature: filter(function, items)
summary: Hands out only the items that pass a test.
parameters:
  function: The test. `None` keeps the items that count as true.
  items: The items to test.
example:
  code: |
    words = ["4", "ten", "7"]
    digits = filter(str.isdigit, words)
    print(list(digits))
  expectedOutput: '[''4'', ''7'']'
mistake: The result is not a list. Wrap it in `list()` to print it.
relatedIds: [comprehension-filter, map]
stepId: map-and-filter/filter
aliases: [keep matching items, select items, where, Array.filter]
