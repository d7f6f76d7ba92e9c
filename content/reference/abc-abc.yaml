id: abc-abc
kind: class
topic: Classes
name: ABC
owner: abc
summary: A parent that refuses to make objects while a method is still abstract.
example:
  code: |
    from abc import ABC, abstractmethod
    class Shape(ABC):
        @abstractmethod
        def get_area(self): pass
    try:
        Shape()
    except TypeError:
        print("Make a subclass first")
  expectedOutput: Make a subclass first
relatedIds: [abc-abstractmethod, inheritance]
stepId: abstract-classes/abstract-method
aliases: [abstract class, interface, implements]
