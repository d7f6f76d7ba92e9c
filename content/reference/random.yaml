id: random
kind: module
topic: Randomness
name: random
signature: import random
summary: Random numbers, picks and shuffles.
example:
  code: |
    import random
    random.seed(1)  # same luck each run
    print(random.randint(1, 6))
  expectedOutput: '2'
mistake: It is predictable enough to be unsafe for passwords. Use `secrets` for those.
relatedIds: [random-randint, random-choice, random-shuffle, random-seed]
stepId: random-numbers/borrow-a-module
aliases: [chance, luck, random number generator, RNG]
