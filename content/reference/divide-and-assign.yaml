id: divide-and-assign
kind: operator
topic: Variables and types
name: /=
signature: name /= value
summary: Divides a variable and stores the result in it.
example:
  code: |
    bill = 60
    bill /= 4
    print(bill)
  expectedOutput: '15.0'
mistake: A whole number becomes a float. Use `//=` to keep it whole.
relatedIds: [augmented-assignment, division, floor-division]
stepId: changing-a-variable/shorthand
aliases: [divide equals, halve a variable]
