id: variable
kind: term
topic: Variables and types
name: variable
summary: A name that refers to a value.
example:
  code: |
    seats_left = 12
    seats_left = seats_left - 2
    print(seats_left)
  expectedOutput: '10'
mistake: A name cannot contain spaces or start with a digit, and capitals count.
relatedIds: [assignment, identifier, constant, scope, name-error]
stepId: variables/name-a-value
aliases: [identifier, variable name, naming rules, snake case, remember a value]
