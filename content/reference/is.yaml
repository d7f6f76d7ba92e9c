id: is
kind: keyword
topic: Conditions
name: is
signature: a is b
summary: Asks whether two values are the very same object.
example:
  code: |
    winner = None
    print(winner is None)
    mine, yours = [1], [1]
    print(mine == yours, mine is yours)
  expectedOutput: |
    True
    True False
mistake: Keep `is` for `None`. Compare numbers and text with `==`.
relatedIds: [is-not, none, equal, id]
stepId: truthy-values/no-value-yet
aliases: [identity, same object, is None, null check, reference equality]
concepts: ['syntax:identity']
