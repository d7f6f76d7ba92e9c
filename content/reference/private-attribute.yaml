id: private-attribute
kind: term
topic: Classes
name: private attribute
signature: self._name
summary: An attribute whose leading underscore asks other code to leave it alone.
example:
  code: |
    class Till:
        def __init__(self):
            self._cash = 50

        def get_cash(self):
            return self._cash

    print(Till().get_cash())
  expectedOutput: |
    50
mistake: The underscore is only a convention. Python still lets anyone change the value.
relatedIds: [property, property-setter, attribute]
stepId: properties/setter
aliases: [private variable, protected, leading underscore]
