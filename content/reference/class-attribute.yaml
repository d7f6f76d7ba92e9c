id: class-attribute
kind: term
topic: Classes
name: class attribute
summary: A value stored on a class and shared by all its objects.
example:
  code: |
    class Ticket:
        fee = 2

    stalls = Ticket()
    Ticket.fee = 3
    print(stalls.fee)
  expectedOutput: '3'
mistake: Assigning through one object gives that object its own attribute, and leaves the class's alone.
relatedIds: [attribute, classmethod]
stepId: class-attributes/one-for-all
aliases: [class variable, static field, static variable, shared between objects]
