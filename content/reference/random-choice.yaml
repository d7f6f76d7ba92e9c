id: random-choice
kind: function
topic: Randomness
name: choice
owner: random
signature: random.choice(items)
summary: Picks one item at random.
parameters:
  items: A list, tuple or string that isn't empty.
example:
  code: |
    import random
    random.seed(1)  # same luck each run
    sides = ["heads", "tails"]
    print(random.choice(sides))
  expectedOutput: heads
mistake: 'It takes one collection: `choice(["a", "b"])`, not `choice("a", "b")`.'
relatedIds: [random-choices, random-sample]
stepId: random-numbers/pick-a-character
aliases: [pick a random item, random element, flip a coin, choose from a list, random word]
