id: in
kind: keyword
topic: Conditions
name: in
signature: item in items
summary: Asks whether text or a collection contains something.
example:
  code: |
    print("nut" in "walnuts")
    print(4 in [1, 2, 3])
    print("tea" in {"tea": 2})
  expectedOutput: |
    True
    False
    True
mistake: With a dictionary, `in` looks at the keys, not the values.
relatedIds: [not-in, for, str-find, list-index]
stepId: testing-text/is-it-in-there
aliases: [contains, includes, has, membership, check if item is in list, substring exists, key exists, containsKey, hasOwnProperty, is it in the list]
concepts: ['syntax:membership']
