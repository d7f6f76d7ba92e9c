id: addition
kind: operator
topic: Numbers
name: '+'
signature: a + b
summary: Adds numbers, or joins strings or lists.
example:
  code: |
    print(12 + 5)
    print("tea" + "pot")
    print([1, 2] + [3])
  expectedOutput: |
    17
    teapot
    [1, 2, 3]
mistake: 'Text and numbers don''t mix: write `"Room " + str(4)`.'
relatedIds: [subtraction, sum, augmented-assignment, f-string]
stepId: numbers-and-arithmetic/four-operators
aliases: [plus, add numbers, addition, concatenate, concat, join two strings, combine two lists, strcat, arithmetic]
concepts: ['syntax:arithmetic']
