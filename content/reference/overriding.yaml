id: overriding
kind: term
topic: Classes
name: overriding
summary: Replacing an inherited method by defining one with the same name.
example:
  code: |
    class Note:
        def greet(self):
            print("Hi")
    class FormalNote(Note):
        def greet(self):
            print("Dear customer")

    FormalNote().greet()
  expectedOutput: Dear customer
relatedIds: [inheritance, super, polymorphism]
stepId: overriding/same-name
aliases: [override a method, '@Override', replace a parent method, virtual]
