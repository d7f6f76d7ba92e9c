id: type
kind: builtin
topic: Variables and types
name: type
signature: type(value)
summary: Tells you the type of a value.
parameters:
  value: Any value.
example:
  code: |
    print(type(42))
    print(type("42"))
    print(type(4.2))
  expectedOutput: |
    <class 'int'>
    <class 'str'>
    <class 'float'>
relatedIds: [isinstance, int, str]
stepId: types-of-values/ask-the-type
aliases: [typeof, getClass, data type, what type is it, kind of value]
