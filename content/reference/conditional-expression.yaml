id: conditional-expression
kind: syntax
topic: Conditions
name: conditional expression
signature: a if condition else b
summary: Chooses between two values in one line.
example:
  code: |
    count = 3
    ending = "" if count == 1 else "s"
    print(count, "cat" + ending)
  expectedOutput: 3 cats
mistake: The `else` part cannot be left out.
relatedIds: [if, else]
stepId: else-and-elif/one-line-choice
aliases: [ternary operator, inline if, one line if, '?:', IIF, shorthand if]
concepts: ['syntax:conditional-expression']
