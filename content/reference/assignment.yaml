id: assignment
kind: operator
topic: Variables and types
name: '='
signature: name = value
summary: Gives a value a name.
example:
  code: |
    price = 4
    total = price * 3
    print(total)
  expectedOutput: '12'
mistake: 'The name goes on the left: `price = 4`, not `4 = price`.'
relatedIds: [variable, augmented-assignment, equal]
stepId: variables/name-a-value
aliases: [assign, assignment, set a variable, store a value, declare a variable, let, var, equals sign]
concepts: ['syntax:assignment']
