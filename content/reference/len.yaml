id: len
kind: builtin
topic: Strings
name: len
signature: len(value)
summary: Counts the characters in text, or the items in a collection.
parameters:
  value: A string, list, tuple, dictionary or set.
example:
  code: |
    print(len("ice cream"))
    print(len([4, 10, 7]))
  expectedOutput: |
    9
    3
mistake: 'It is a function: `len(name)`, not `name.len()` or `name.length`.'
relatedIds: [index, range, str-count]
stepId: length-and-indexing/count-characters
aliases: [length, size, how many items, number of characters, strlen, .length, length of a list, length of a string, COUNTA]
