id: bool
kind: builtin
topic: Variables and types
name: bool
signature: bool(value)
summary: Tells you whether a value counts as true or false.
parameters:
  value: Any value.
example:
  code: |
    print(bool(0), bool(7))
    print(bool(""), bool("no"))
  expectedOutput: |
    False True
    False True
mistake: Any text that isn't empty is true, even `"False"` and `"0"`.
relatedIds: [truthy, 'true', 'false']
stepId: truthy-values/ask-bool
aliases: [boolean, convert to true or false, truth value, logical]
