id: inheritance
kind: syntax
topic: Classes
name: inheritance
signature: 'class Child(Parent):'
summary: Makes a class that starts with everything another class has.
example:
  code: |
    class Account:
        def describe(self):
            print("A bank account")

    class Savings(Account):
        rate = 0.04

    Savings().describe()
  expectedOutput: A bank account
relatedIds: [super, overriding, issubclass, composition]
stepId: subclasses/first-subclass
aliases: [extends, subclass, parent class, child class, base class, derived class, inherit]
concepts: ['syntax:inheritance']
