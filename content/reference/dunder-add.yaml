id: dunder-add
kind: syntax
topic: Classes
name: __add__
signature: 'def __add__(self, other):'
summary: Decides what `+` does with your objects.
example:
  code: |
    class Bag:
        def __init__(self, kg):
            self.kg = kg
        def __add__(self, other):
            kg = self.kg + other.kg
            return Bag(kg)

    print((Bag(2) + Bag(3)).kg)
  expectedOutput: '5'
mistake: Return a new object. Nobody expects `a + b` to change `a`.
relatedIds: [dunder-sub, dunder-mul, addition]
stepId: operators/add-money
aliases: [operator overloading, add two objects, overload plus]
