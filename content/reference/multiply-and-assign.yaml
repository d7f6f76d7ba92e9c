id: multiply-and-assign
kind: operator
topic: Variables and types
name: '*='
signature: name *= value
summary: Multiplies a variable and stores the result in it.
example:
  code: |
    servings = 4
    servings *= 2
    print(servings)
  expectedOutput: '8'
relatedIds: [augmented-assignment, multiplication]
stepId: changing-a-variable/shorthand
aliases: [times equals, double a variable, scale up]
