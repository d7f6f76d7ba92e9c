id: list
kind: builtin
topic: Lists and tuples
name: list
signature: list(items)
summary: Makes a new list from anything that you can loop over.
parameters:
  items: Where the items come from. Leave it out for an empty list.
example:
  code: |
    print(list("tea"))
    print(list(range(3)))
  expectedOutput: |
    ['t', 'e', 'a']
    [0, 1, 2]
mistake: 'Don''t call a variable `list`: it hides this function.'
relatedIds: [list-literal, tuple, list-append]
stepId: lists/loop-over-items
aliases: [convert to a list, Array.from, toArray, string to characters, toCharArray]
