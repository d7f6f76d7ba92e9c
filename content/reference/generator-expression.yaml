id: generator-expression
kind: syntax
topic: Loops
name: generator expression
signature: (result for item in items)
summary: Works out values one at a time, without building a list.
example:
  code: |
    names = ["Ana", "Benedict"]
    print(sum(len(n) for n in names))
  expectedOutput: '11'
mistake: It is used up after one loop.
relatedIds: [list-comprehension, sum, any, yield]
stepId: any-and-all/test-each-item
aliases: [lazy comprehension, stream, SUMPRODUCT, count matching items, sum with a condition]
concepts: ['syntax:generator-expression']
