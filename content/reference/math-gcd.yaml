id: math-gcd
kind: function
topic: Numbers
name: gcd
owner: math
signature: math.gcd(*numbers)
summary: Gives the largest whole number that divides all the numbers.
parameters:
  '*numbers': Whole numbers, with commas between.
example:
  code: |
    import math
    print(math.gcd(12, 18))
  expectedOutput: '6'
relatedIds: [math-lcm, fractions-fraction]
aliases: [greatest common divisor, highest common factor, HCF]
