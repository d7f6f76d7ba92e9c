id: random-random
kind: function
topic: Randomness
name: random
owner: random
signature: random.random()
summary: Picks a float from 0 up to, but not including, 1.
example:
  code: |
    import random
    random.seed(1)  # same luck each run
    if random.random() < 0.3:
        print("Rain today")
  expectedOutput: Rain today
relatedIds: [random-uniform, random-randint]
aliases: [Math.random, RAND, probability, percent chance, between 0 and 1]
