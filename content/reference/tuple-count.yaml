id: tuple-count
kind: method
topic: Lists and tuples
name: count
owner: tuple
signature: values.count(value)
summary: Counts the items of a tuple that equal a value.
parameters:
  value: The value to count.
example:
  code: |
    dice = (6, 2, 6)
    print(dice.count(6))
  expectedOutput: '2'
relatedIds: [tuple-index, list-count]
aliases: [occurrences in a tuple]
