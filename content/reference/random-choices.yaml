id: random-choices
kind: function
topic: Randomness
name: choices
owner: random
signature: random.choices(items, weights=None, k=1)
summary: Picks a list of items at random, with repeats allowed.
parameters:
  items: What to pick from.
  weights=None: How likely each item is. Leave it out for equal chances.
  k=1: How many picks to make.
example:
  code: |
    import random
    random.seed(1)  # same luck each run
    print(random.choices("HT", k=4))
  expectedOutput: '[''H'', ''T'', ''T'', ''H'']'
mistake: 'Name the count: `choices(items, k=3)`. An unnamed second argument is the weights.'
relatedIds: [random-choice, random-sample]
aliases: [weighted random, pick with repeats, with replacement]
