id: binary-search
kind: term
topic: Algorithms
name: binary search
summary: Finds a value in sorted data by ruling out half of it each time.
example:
  code: |
    left, guesses = 1000, 0
    while left > 0:
        left //= 2
        guesses += 1
    print("At most", guesses, "guesses")
  expectedOutput: At most 10 guesses
mistake: On data that is not sorted, it gives a wrong answer and no error.
relatedIds: [bisect-bisect-left, sorted]
stepId: binary-search/halve-it
aliases: [halving, bisection, search a sorted list, log n]
