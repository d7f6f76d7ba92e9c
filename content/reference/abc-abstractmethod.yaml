id: abc-abstractmethod
kind: function
topic: Classes
name: abstractmethod
owner: abc
signature: '@abstractmethod'
summary: Marks a method that subclasses must override.
example:
  code: |
    from abc import ABC, abstractmethod
    class Alert(ABC):
        @abstractmethod
        def send(self): pass
    class Bell(Alert):
        def send(self):
            print("Ding dong")
    Bell().send()
  expectedOutput: Ding dong
mistake: It is enforced only in a class that inherits from `ABC`.
relatedIds: [abc-abc, overriding]
stepId: abstract-classes/abstract-method
aliases: [abstract method, pure virtual, required method]
