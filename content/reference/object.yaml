id: object
kind: term
topic: Classes
name: object
summary: 'A value with its own data and methods: an instance of a class.'
example:
  code: |
    city = "leeds"
    print(type(city))
    print(city.title())
  expectedOutput: |
    <class 'str'>
    Leeds
relatedIds: [class, attribute, method]
stepId: objects-everywhere/instances
aliases: [instance, instantiate, new object]
