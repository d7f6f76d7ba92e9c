id: dunder-sub
kind: syntax
topic: Classes
name: __sub__
signature: 'def __sub__(self, other):'
summary: Decides what `-` does with your objects.
example:
  code: |
    class Bag:
        def __init__(self, kg):
            self.kg = kg
        def __sub__(self, other):
            kg = self.kg - other.kg
            return Bag(kg)

    print((Bag(5) - Bag(3)).kg)
  expectedOutput: '2'
relatedIds: [dunder-add, subtraction]
stepId: operators/plus-is-a-method
aliases: [subtract two objects, overload minus]
