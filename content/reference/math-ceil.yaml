id: math-ceil
kind: function
topic: Numbers
name: ceil
owner: math
signature: math.ceil(number)
summary: Rounds up to a whole number.
parameters:
  number: The number to round.
example:
  code: |
    import math
    taxis = math.ceil(13 / 4)
    print(taxis, "taxis for 13 people")
  expectedOutput: 4 taxis for 13 people
relatedIds: [math-floor, round]
stepId: math-and-statistics/up-or-down
aliases: [round up, ceiling, ROUNDUP, how many are needed]
