id: is-not
kind: operator
topic: Conditions
name: is not
signature: a is not b
summary: True when two values are not the very same object.
example:
  code: |
    score = 0
    if score is not None:
        print("Score:", score)
  expectedOutput: 'Score: 0'
relatedIds: [is, none, not-equal]
stepId: truthy-values/no-value-yet
aliases: [is not None, not null, has a value, different object]
