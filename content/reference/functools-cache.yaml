id: functools-cache
kind: function
topic: Functions
name: cache
owner: functools
signature: '@cache'
summary: Remembers a function's results, so that each is worked out once.
example:
  code: |
    from functools import cache
    @cache
    def square(number):
        print("Working")
        return number * number

    print(square(4), square(4))
  expectedOutput: |
    Working
    16 16
mistake: The arguments must be hashable, so pass tuples instead of lists.
relatedIds: [memoisation, functools-lru-cache, recursion]
stepId: memoisation/cache
aliases: [memoise, memoization, remember results, speed up recursion, dynamic programming]
