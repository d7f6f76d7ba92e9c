id: super
kind: builtin
topic: Classes
name: super
signature: super()
summary: Reaches the parent class's version of a method.
example:
  code: |
    class Ticket:
        def get_cost(self):
            return 10
    class Return(Ticket):
        def get_cost(self):
            cost = super().get_cost()
            return cost * 2
    print(Return().get_cost())
  expectedOutput: '20'
mistake: 'It needs its brackets, and no `self`: `super().__init__(name)`.'
relatedIds: [inheritance, overriding, object-init, class]
stepId: super/build-on-the-parent
aliases: [call the parent method, parent constructor, base class, superclass]
