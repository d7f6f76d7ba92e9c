id: not-implemented-error
kind: exception
topic: Errors
name: NotImplementedError
summary: Marks a method that a subclass must supply, or that isn't written yet.
example:
  code: |
    class Shape:
        def get_area(self):
            raise NotImplementedError

    Shape().get_area()
  expectedError: NotImplementedError
relatedIds: [overriding, abc-abstractmethod, not-implemented]
aliases: [not written yet, must override, UnsupportedOperationException]
