id: keyword
kind: term
topic: Variables and types
name: keyword
summary: A word that Python keeps for itself, such as `if` or `for`.
example:
  code: |
    from keyword import iskeyword
    print(iskeyword("class"))
    print(iskeyword("lesson"))
  expectedOutput: |
    True
    False
mistake: A keyword cannot name a variable, so `class = "2B"` is a `SyntaxError`.
relatedIds: [variable, syntax-error]
stepId: naming-things/naming-rules
aliases: [reserved word, forbidden names]
