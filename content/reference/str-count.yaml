id: str-count
kind: method
topic: Strings
name: count
owner: str
signature: text.count(piece)
summary: Counts how often a piece of text appears, without overlaps.
parameters:
  piece: The text to count. Capitals matter.
example:
  code: |
    fruit = "banana"
    print(fruit.count("a"))
    print(fruit.count("ana"))
  expectedOutput: |
    3
    1
relatedIds: [str-find, len, list-count]
stepId: finding-and-replacing/count
aliases: [count letters, occurrences in a string, how many times in text]
