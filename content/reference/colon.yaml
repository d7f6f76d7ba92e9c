id: colon
kind: term
topic: Conditions
name: colon
summary: Ends a line that opens a block, such as `if`, `else`, `for` or `def`.
example:
  code: |
    age = 20
    if age >= 18:
        print("Welcome")
  expectedOutput: 'Welcome'
mistake: 'It comes last, after the whole condition: `if age > 17:`, not `if: age > 17`.'
relatedIds: [indentation, if, syntax-error]
stepId: if-statements/only-when
aliases: [missing colon, expected colon]
