id: collections-defaultdict
kind: class
topic: Dictionaries
name: defaultdict
owner: collections
signature: defaultdict(factory)
summary: A dictionary that makes a starting value for each missing key.
parameters:
  factory: 'What to call for a new value: `list` gives `[]`, and `int` gives 0.'
example:
  code: |
    from collections import defaultdict
    rota = defaultdict(list)
    rota["Mon"].append("Ana")
    print(dict(rota))
  expectedOutput: '{''Mon'': [''Ana'']}'
mistake: Pass `list` itself, not `list()` or `[]`.
relatedIds: [dict-setdefault, collections-counter]
stepId: collections/defaultdict
aliases: [dictionary with a default, dictionary of lists, group by, multimap]
