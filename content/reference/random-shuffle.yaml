id: random-shuffle
kind: function
topic: Randomness
name: shuffle
owner: random
signature: random.shuffle(items)
summary: Puts the list itself in a random order.
parameters:
  items: The list to shuffle.
example:
  code: |
    import random
    random.seed(1)  # same luck each run
    cards = ["J", "Q", "K", "A"]
    random.shuffle(cards)
    print(cards)
  expectedOutput: '[''A'', ''J'', ''K'', ''Q'']'
mistake: It returns `None`, so `cards = random.shuffle(cards)` loses the list.
relatedIds: [random-sample, random-choice]
aliases: [mix up a list, random order, shuffle cards, randomise, scramble]
