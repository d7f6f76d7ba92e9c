id: operator-mul
kind: function
topic: Algorithms
name: mul
owner: operator
signature: operator.mul(a, b)
summary: The `*` operator as a function.
parameters:
  a: The left value.
  b: The right value.
example:
  code: |
    from operator import mul
    prices, counts = [2, 6], [3, 1]
    print(sum(map(mul, prices, counts)))
  expectedOutput: '12'
relatedIds: [operator-add, operator-sub, multiplication]
aliases: [times as a function, dot product]
