id: method
kind: term
topic: Classes
name: method
signature: thing.name()
summary: A function that belongs to an object, called with a dot.
example:
  code: |
    class Bell:
        def ring(self):
            print("Ding dong")

    Bell().ring()
  expectedOutput: Ding dong
mistake: 'In the class, its first parameter must receive the object: `def ring(self):`.'
relatedIds: [self, function, attribute]
stepId: methods/first-method
aliases: [member function, instance method, function in a class, behaviour]
