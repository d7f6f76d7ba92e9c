id: operator
kind: module
topic: Algorithms
name: operator
signature: import operator
summary: Python's operators as functions that you can pass around.
example:
  code: |
    import operator
    actions = {"+": operator.add,
               "*": operator.mul}
    print(actions["*"](6, 7))
  expectedOutput: '42'
relatedIds: [operator-itemgetter, operator-attrgetter, operator-add]
aliases: [operators as functions]
