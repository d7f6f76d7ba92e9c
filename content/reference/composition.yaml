id: composition
kind: term
topic: Classes
name: composition
summary: Building an object that holds other objects.
example:
  code: |
    class Engine:
        power = 90
    class Car:
        def __init__(self):
            self.engine = Engine()

    print(Car().engine.power)
  expectedOutput: '90'
relatedIds: [inheritance, attribute]
stepId: composition/has-a
aliases: [has a, object inside an object, delegation, nested objects]
