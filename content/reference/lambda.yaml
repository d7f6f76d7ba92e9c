id: lambda
kind: keyword
topic: Functions
name: lambda
signature: 'lambda parameters: result'
summary: Makes a small function, with no name, from one expression.
example:
  code: |
    menu = [("pie", 6), ("tea", 2)]
    menu.sort(key=lambda dish: dish[1])
    print(menu)
  expectedOutput: '[(''tea'', 2), (''pie'', 6)]'
mistake: 'Leave out `return`: the expression is the result.'
relatedIds: [def, sorted, map]
stepId: functions-as-values/lambda
aliases: [arrow function, =>, anonymous function, inline function, one line function, callback]
concepts: ['syntax:lambda']
