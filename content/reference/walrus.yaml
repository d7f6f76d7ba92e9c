id: walrus
kind: operator
topic: Variables and types
name: :=
signature: (name := value)
summary: Stores a value in the middle of an expression.
example:
  code: |
    name = "Alexandra"
    if (size := len(name)) > 5:
        print(size, "is too long")
  expectedOutput: 9 is too long
mistake: Keep the brackets. `if size := len(name) > 5:` stores `True` or `False`.
relatedIds: [assignment, while]
aliases: [walrus operator, assignment expression, assign inside a condition]
