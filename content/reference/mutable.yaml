id: mutable
kind: term
topic: Variables and types
name: mutable
summary: Able to be changed in place, as lists, dictionaries and sets are.
example:
  code: |
    basket = ["tea", "jam"]
    basket[0] = "coffee"
    print(basket)
  expectedOutput: '[''coffee'', ''jam'']'
relatedIds: [immutable, alias]
stepId: changing-a-list/replace-and-append
aliases: [changeable, in place, mutate, mutation]
