id: type-mro
kind: method
topic: Classes
name: mro
owner: type
signature: Class.mro()
summary: Lists the classes that Python searches for a method, in order.
example:
  code: |
    class Pet: pass
    class Cat(Pet): pass

    for kind in Cat.mro():
        print(kind.__name__)
  expectedOutput: |
    Cat
    Pet
    object
relatedIds: [multiple-inheritance, super]
stepId: multiple-inheritance/lookup-order
aliases: [method resolution order, __mro__]
