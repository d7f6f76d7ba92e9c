id: dunder-rmul
kind: syntax
topic: Classes
name: __rmul__
signature: 'def __rmul__(self, other):'
summary: Handles `*` with your object on the right, if the left value cannot.
example:
  code: |
    class Bag:
        def __init__(self, kg):
            self.kg = kg
        def __rmul__(self, times):
            return Bag(self.kg * times)

    print((3 * Bag(2)).kg)
  expectedOutput: '6'
relatedIds: [dunder-mul, not-implemented]
stepId: operators/scale-a-recipe
aliases: [number times an object, reflected operator]
