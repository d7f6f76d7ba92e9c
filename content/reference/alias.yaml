id: alias
kind: term
topic: Variables and types
name: alias
summary: A second name for the very same object.
example:
  code: |
    mine = ["ham"]
    yours = mine
    yours.append("olives")
    print(mine)
  expectedOutput: '[''ham'', ''olives'']'
relatedIds: [list-copy, is, mutable]
stepId: aliases-and-copies/two-names-one-list
aliases: [reference, pass by reference, both lists change, shared list]
