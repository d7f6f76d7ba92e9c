id: type-conversion
kind: term
topic: Variables and types
name: type conversion
summary: Makes a value of another type, with `int()`, `float()` or `str()`.
example:
  code: |
    age = "31"
    age = int(age)
    print(age + 1)
  expectedOutput: '32'
mistake: '`int(age)` makes a new value and leaves `age` as text, so store the result.'
relatedIds: [int, float, str]
stepId: converting-types/string-to-int
aliases: [casting]
