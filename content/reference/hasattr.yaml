id: hasattr
kind: builtin
topic: Classes
name: hasattr
signature: hasattr(value, name)
summary: Asks whether an object has an attribute or method.
parameters:
  value: The object to check.
  name: The attribute's name, as text.
example:
  code: |
    print(hasattr("tea", "upper"))
    print(hasattr("tea", "append"))
  expectedOutput: |
    True
    False
relatedIds: [getattr, attribute]
aliases: [has an attribute, check if a method exists, property exists]
