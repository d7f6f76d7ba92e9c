id: random-randrange
kind: function
topic: Randomness
name: randrange
owner: random
signature: random.randrange(start, stop=None, step=1)
summary: Picks one of the numbers that `range()` would give.
parameters:
  start: The lowest possible number. A lone number is the stop instead.
  stop=None: The number to stay below.
  step=1: The gap between possible numbers.
example:
  code: |
    import random
    random.seed(1)  # same luck each run
    print(random.randrange(0, 60, 15))
  expectedOutput: '15'
relatedIds: [random-randint, range]
aliases: [random index, random even number, random multiple]
