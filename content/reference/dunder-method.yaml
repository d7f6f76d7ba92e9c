id: dunder-method
kind: term
topic: Classes
name: dunder method
summary: A method with double underscores, which Python calls for you.
example:
  code: |
    print(len("tea"))
    print("tea".__len__())
  expectedOutput: |
    3
    3
relatedIds: [object-init, dunder-str, dunder-eq, dunder-add]
stepId: str-and-repr/unhelpful-print
aliases: [magic method, special method, double underscore]
