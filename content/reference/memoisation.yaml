id: memoisation
kind: term
topic: Algorithms
name: memoisation
summary: Stores a function's results, so that each is worked out only once.
example:
  code: |
    memo = {}
    def get_cube(n):
        if n not in memo:
            print("Working")
            memo[n] = n ** 3
        return memo[n]

    print(get_cube(4), get_cube(4))
  expectedOutput: |
    Working
    64 64
relatedIds: [functools-cache, dynamic-programming, recursion]
stepId: memoisation/keep-a-memo
aliases: [memoization, top-down]
