id: copy
kind: module
topic: Variables and types
name: copy
signature: import copy
summary: Makes copies of objects, with or without what is inside them.
example:
  code: |
    import copy
    mine = ["ham"]
    yours = copy.copy(mine)
    print(yours == mine, yours is mine)
  expectedOutput: True False
relatedIds: [copy-deepcopy, list-copy, alias]
aliases: [copy an object, clone]
