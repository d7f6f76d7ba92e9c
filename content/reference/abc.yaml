id: abc
kind: module
topic: Classes
name: abc
signature: import abc
summary: Makes parent classes whose subclasses must supply certain methods.
example:
  code: |
    from abc import ABC, abstractmethod
    class Shape(ABC):
        @abstractmethod
        def get_area(self): pass
    class Tile(Shape):
        def get_area(self):
            return 9
    print(Tile().get_area())
  expectedOutput: '9'
relatedIds: [abc-abc, abc-abstractmethod]
stepId: abstract-classes/abstract-method
aliases: [abstract base classes]
