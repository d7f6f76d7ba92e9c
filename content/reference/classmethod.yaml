id: classmethod
kind: builtin
topic: Classes
name: classmethod
signature: '@classmethod'
summary: Makes a method that receives the class, as `cls`, instead of an object.
example:
  code: |
    class Ticket:
        fee = 2
        @classmethod
        def add_fee(cls, price):
            return price + cls.fee

    print(Ticket.add_fee(10))
  expectedOutput: '12'
relatedIds: [staticmethod, decorator]
stepId: class-and-static-methods/class-method
aliases: [class method, cls, alternative constructor, factory method]
