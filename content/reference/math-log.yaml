id: math-log
kind: function
topic: Numbers
name: log
owner: math
signature: math.log(number, base)
summary: 'Gives a logarithm: the power that turns a base into the number.'
parameters:
  number: A number above zero.
  base: The base. Leave it out for e, the natural logarithm.
example:
  code: |
    import math
    # Years to double at 5% a year
    years = math.log(2, 1.05)
    print(round(years, 1))
  expectedOutput: '14.2'
mistake: Unlike `LOG` in a spreadsheet, it does not assume base 10.
relatedIds: [math-log10, math-log2, math-exp]
aliases: [logarithm, natural log, ln]
