id: str-expandtabs
kind: method
topic: Strings
name: expandtabs
owner: str
signature: text.expandtabs(tabsize=8)
summary: Swaps each tab for spaces up to the next tab stop.
parameters:
  tabsize=8: How many columns apart the tab stops are.
example:
  code: |
    print("tea\t2".expandtabs(8))
    print("scone\t3".expandtabs(8))
  expectedOutput: |
    tea     2
    scone   3
relatedIds: [str-replace, escape-sequence]
aliases: [tabs to spaces, tab stops]
