id: multiple-inheritance
kind: term
topic: Classes
name: multiple inheritance
signature: 'class Child(First, Second):'
summary: Gives a class several parents, which are searched from left to right.
example:
  code: |
    class Sofa:
        price = 400
    class Bed:
        price, sleeps = 250, 2
    class Futon(Sofa, Bed):
        pass

    print(Futon.price, Futon.sleeps)
  expectedOutput: 400 2
mistake: A mixin that overrides a method must be listed before the main class.
relatedIds: [inheritance, super, type-mro, composition]
stepId: multiple-inheritance/two-parents
aliases: [mixin, two parents, diamond problem]
