id: isinstance
kind: builtin
topic: Variables and types
name: isinstance
signature: isinstance(value, classes)
summary: Asks whether a value belongs to a class or one of its subclasses.
parameters:
  value: The value to check.
  classes: A class, or a tuple of classes.
example:
  code: |
    print(isinstance("4.5", float))
    print(isinstance(4, (int, float)))
  expectedOutput: |
    False
    True
relatedIds: [type, issubclass]
stepId: objects-everywhere/asking-the-class
aliases: [instanceof, check the type, is it a string, ISNUMBER, ISTEXT, Array.isArray]
