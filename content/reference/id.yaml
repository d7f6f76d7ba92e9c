id: id
kind: builtin
topic: Variables and types
name: id
signature: id(value)
summary: Gives a number that identifies an object for as long as it exists.
parameters:
  value: Any value.
example:
  code: |
    mine = ["tea"]
    yours = mine
    print(id(mine) == id(yours))
  expectedOutput: 'True'
relatedIds: [is, alias]
aliases: [object identity, memory address, pointer]
