id: random-sample
kind: function
topic: Randomness
name: sample
owner: random
signature: random.sample(items, k)
summary: Picks several items at random, taking none twice.
parameters:
  items: A list, tuple, string or range.
  k: How many to pick. It cannot be more than there are.
example:
  code: |
    import random
    random.seed(1)  # same luck each run
    balls = range(1, 50)
    print(random.sample(balls, 3))
  expectedOutput: '[9, 37, 49]'
relatedIds: [random-choices, random-shuffle]
aliases: [pick without repeats, unique random numbers, lottery, raffle, without replacement]
