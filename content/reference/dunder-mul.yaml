id: dunder-mul
kind: syntax
topic: Classes
name: __mul__
signature: 'def __mul__(self, other):'
summary: Decides what `*` does when your object is on the left.
example:
  code: |
    class Bag:
        def __init__(self, kg):
            self.kg = kg
        def __mul__(self, times):
            return Bag(self.kg * times)

    print((Bag(2) * 3).kg)
  expectedOutput: '6'
relatedIds: [dunder-rmul, dunder-add, multiplication]
stepId: operators/scale-a-recipe
aliases: [multiply an object, overload times]
