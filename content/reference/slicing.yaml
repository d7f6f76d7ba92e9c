id: slicing
kind: syntax
topic: Lists and tuples
name: slicing
signature: items[start:stop:step]
summary: Copies part of a string or list.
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
