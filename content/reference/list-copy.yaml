id: list-copy
kind: method
topic: Lists and tuples
name: copy
owner: list
signature: items.copy()
summary: Makes a new list with the same items.
example:
  code: |
    mine = ["ham"]
    yours = mine.copy()
    yours.append("olives")
    print(mine, yours)
  expectedOutput: '[''ham''] [''ham'', ''olives'']'
mistake: '`yours = mine` copies nothing: both names share one list.'
relatedIds: [alias, copy-deepcopy, list]
stepId: aliases-and-copies/two-names-one-list
aliases: [clone a list, duplicate a list, copy a list, shallow copy]
