id: dunder-rmul
kind: syntax
topic: Classes
name: __rmul__
signature: 'def __rmul__(self, other):'
summary: Decides what `*` does when your object is on the right.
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
