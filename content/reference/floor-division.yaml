id: floor-division
kind: operator
topic: Numbers
name: //
signature: a // b
summary: Divides and rounds down to a whole number.
example:
  code: |
    eggs = 20
    print(eggs // 6, "full boxes")
  expectedOutput: 3 full boxes
mistake: Down means towards minus infinity, so `-7 // 2` is `-4`.
relatedIds: [modulo, division, divmod]
stepId: division-and-remainders/how-many-fit
aliases: [floor division, integer division, whole number division, QUOTIENT, div, how many fit, double slash]
concepts: ['syntax:floor-division']
