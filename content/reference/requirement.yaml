id: requirement
kind: term
topic: Testing
name: requirement
summary: One thing that a program must do, stated so that you can check it.
example:
  code: |
    # No ride costs more than 12
    cost = min(20, 12)
    print(cost)
  expectedOutput: '12'
relatedIds: [pseudocode, assert]
stepId: basics-program/the-brief
aliases: [specification, brief, acceptance criteria]
