id: yield
kind: keyword
topic: Loops
name: yield
signature: yield value
summary: Hands out one value and pauses the function until the next is needed.
example:
  code: |
    def count_down(number):
        while number > 0:
            yield number
            number -= 1

    print(list(count_down(3)))
  expectedOutput: '[3, 2, 1]'
mistake: A generator is used up after one loop. Call the function again for a fresh one.
relatedIds: [generator, yield-from, next, return]
stepId: iterators-and-generators/first-generator
aliases: [pause a function, function*]
concepts: ['syntax:yield']
