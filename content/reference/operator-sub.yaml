id: operator-sub
kind: function
topic: Algorithms
name: sub
owner: operator
signature: operator.sub(a, b)
summary: The `-` operator as a function.
parameters:
  a: The value to subtract from.
  b: The value to subtract.
example:
  code: |
    from operator import sub
    left = map(sub, [10, 20], [1, 2])
    print(list(left))
  expectedOutput: '[9, 18]'
relatedIds: [operator-add, operator-mul, subtraction]
aliases: [minus as a function]
