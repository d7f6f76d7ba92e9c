id: math-tau
kind: attribute
topic: Numbers
name: tau
owner: math
signature: math.tau
summary: 'Twice pi: one full turn, in radians.'
example:
  code: |
    import math
    print(math.tau)
  expectedOutput: '6.283185307179586'
relatedIds: [math-pi, math-radians]
aliases: [two pi, full turn]
