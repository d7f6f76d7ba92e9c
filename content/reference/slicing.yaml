id: slicing
kind: syntax
topic: Lists and tuples
name: slicing
signature: items[start:stop:step]
summary: Copies part of a string or list.
parameters:
  start: The first index to take. Leave it out to start at the beginning.
  stop: The index to stop before. Leave it out to go to the end.
  step: How far to move each time. Optional, and negative to go backwards.
example:
  code: |
    word = "breakfast"
    print(word[:5])
    print(word[-4:])
    print(word[::-1])
  expectedOutput: |
    break
    fast
    tsafkaerb
mistake: The item at `stop` is left out.
relatedIds: [index, reversed, slice]
stepId: slicing-strings/start-and-stop
aliases: [slice, substring, substr, sublist, LEFT, RIGHT, MID, part of a string, first few items, reverse a string, '[::-1]']
concepts: ['syntax:slice']
