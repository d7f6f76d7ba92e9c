id: return
kind: keyword
topic: Functions
name: return
signature: return value
summary: Ends a function and hands a value back to its caller.
example:
  code: |
    def calculate_pay(hours, rate):
        return hours * rate

    pay = calculate_pay(8, 15)
    print(pay)
  expectedOutput: '120'
mistake: '`print` only shows a value. Without `return`, the caller gets `None`.'
relatedIds: [def, print, none]
stepId: return-values/hand-it-back
aliases: [return value, give back a result, function result, exit a function, send back, return multiple values]
concepts: ['syntax:return']
