id: class
kind: keyword
topic: Classes
name: class
signature: 'class Name:'
summary: Defines a new type of object.
example:
  code: |
    class Pet:
        def __init__(self, name):
            self.name = name

    cat = Pet("Miso")
    print(cat.name)
  expectedOutput: Miso
mistake: 'Brackets make an object: `Pet("Miso")`. On its own, `Pet` is the class itself.'
relatedIds: [object-init, self, object, inheritance, type]
stepId: first-class/a-type-of-your-own
aliases: [define a class, create an object, own type, struct, blueprint, OOP, object oriented, new]
concepts: ['syntax:class']
