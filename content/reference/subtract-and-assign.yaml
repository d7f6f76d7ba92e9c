id: subtract-and-assign
kind: operator
topic: Variables and types
name: -=
signature: name -= value
summary: Subtracts from a variable and stores the result in it.
example:
  code: |
    lives = 3
    lives -= 1
    print(lives)
  expectedOutput: '2'
mistake: The other way round, `lives =- 1` sets `lives` to minus one.
relatedIds: [augmented-assignment, subtraction]
stepId: changing-a-variable/shorthand
aliases: ['--', decrement, minus equals, decrease a variable, take one away]
