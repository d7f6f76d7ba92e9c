id: random-seed
kind: function
topic: Randomness
name: seed
owner: random
signature: random.seed(value)
summary: Makes the random results that follow repeatable.
parameters:
  value: A number or string. The same one gives the same results.
example:
  code: |
    import random
    random.seed(7)
    print(random.randint(1, 100))
    random.seed(7)
    print(random.randint(1, 100))
  expectedOutput: |
    42
    42
mistake: Seed once. Using the same seed on each pass of a loop gives the same result every time.
relatedIds: [random-randint, random]
stepId: random-numbers/repeatable-luck
aliases: [srand, repeatable random, same random numbers, reproducible]
