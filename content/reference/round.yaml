id: round
kind: builtin
topic: Numbers
name: round
signature: round(number, ndigits=None)
summary: Rounds a number to the nearest whole, or to some decimal places.
parameters:
  number: The number to round.
  ndigits=None: How many decimal places to keep. Leave it out for a whole number.
example:
  code: |
    print(round(7.8))
    print(round(3.14159, 2))
  expectedOutput: |
    8
    3.14
mistake: 'An exact half goes to the even neighbour: `round(2.5)` is `2`.'
relatedIds: [format-spec, math-ceil, math-floor, int]
stepId: floats-and-rounding/round-to-places
aliases: [Math.round, round a number, nearest whole number, round to 2 decimal places, rounding]
