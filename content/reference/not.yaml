id: not
kind: keyword
topic: Conditions
name: not
signature: not condition
summary: Turns true into `False`, and false into `True`.
example:
  code: |
    is_raining = False
    if not is_raining:
        print("Leave the umbrella")
  expectedOutput: Leave the umbrella
relatedIds: [and, or, truthy]
stepId: and-or-not/either-and-opposite
aliases: ['!', opposite, negate, invert, logical not, flip a boolean, toggle]
