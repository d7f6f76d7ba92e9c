id: random-uniform
kind: function
topic: Randomness
name: uniform
owner: random
signature: random.uniform(a, b)
summary: Picks a float between two numbers.
parameters:
  a: The low end.
  b: The high end.
example:
  code: |
    import random
    random.seed(1)  # same luck each run
    weight = random.uniform(2, 5)
    print(round(weight, 1))
  expectedOutput: '2.4'
relatedIds: [random-random, random-randint]
aliases: [random float, random decimal]
