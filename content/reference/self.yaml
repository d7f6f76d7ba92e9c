id: self
kind: term
topic: Classes
name: self
summary: Inside a method, the object that the method was called on.
example:
  code: |
    class Card:
        def __init__(self):
            self.stamps = 0
        def show(self):
            print(self.stamps, "stamps")

    Card().show()
  expectedOutput: 0 stamps
mistake: Without `self.`, an assignment makes a local variable that is lost when the method ends.
relatedIds: [object-init, method, attribute]
stepId: init-and-self/first-init
aliases: [this, current object, first parameter, Me]
