id: recursion
kind: term
topic: Algorithms
name: recursion
summary: Solving a problem with a function that calls itself on a smaller one.
example:
  code: |
    def add_up_to(n):
        if n == 0:
            return 0
        return n + add_up_to(n - 1)

    print(add_up_to(4))
  expectedOutput: '10'
mistake: 'It needs a base case: an answer that makes no further call.'
relatedIds: [recursion-error, functools-cache, function]
stepId: recursion/lift-going-down
aliases: [recursive, function calls itself, base case]
concepts: ['syntax:recursion']
