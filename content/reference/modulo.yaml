id: modulo
kind: operator
topic: Numbers
name: '%'
signature: a % b
summary: Gives the remainder after dividing.
example:
  code: |
    eggs = 20
    print(eggs % 6, "left over")
    print("Even:", eggs % 2 == 0)
  expectedOutput: |
    2 left over
    Even: True
mistake: It does not mean per cent. For 20% of a price, write `price * 0.2`.
relatedIds: [floor-division, divmod]
stepId: division-and-remainders/what-is-left
aliases: [modulo, remainder, mod, modulus, even, odd, even or odd, divisible by, left over, percent sign]
concepts: ['syntax:modulo']
