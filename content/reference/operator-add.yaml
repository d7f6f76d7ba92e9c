id: operator-add
kind: function
topic: Algorithms
name: add
owner: operator
signature: operator.add(a, b)
summary: The `+` operator as a function.
parameters:
  a: The left value.
  b: The right value.
example:
  code: |
    from operator import add
    totals = map(add, [1, 2], [10, 20])
    print(list(totals))
  expectedOutput: '[11, 22]'
relatedIds: [operator-sub, operator-mul, addition]
aliases: [plus as a function, add two lists item by item]
