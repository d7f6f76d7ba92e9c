id: random-randint
kind: function
topic: Randomness
name: randint
owner: random
signature: random.randint(a, b)
summary: Picks a whole number between two others, including both.
parameters:
  a: The lowest possible number.
  b: The highest possible number.
example:
  code: |
    import random
    random.seed(5)  # same luck each run
    print(random.randint(1, 6))
  expectedOutput: '5'
mistake: Unlike `range()`, it can give the top number.
relatedIds: [random-randrange, random-uniform, random-choice]
stepId: random-numbers/borrow-a-module
aliases: [random number, random integer, roll a dice, RANDBETWEEN, nextInt, random number between]
