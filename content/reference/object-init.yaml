id: object-init
kind: method
topic: Classes
name: __init__
owner: object
signature: __init__(*arguments)
summary: Sets up each new object of a class.
parameters:
  '*arguments': The values given to the class, as in `Pet("Miso")`. They arrive after `self`.
example:
  code: |
    class Pet:
        def __init__(self, name):
            self.name = name

    print(Pet("Miso").name)
  expectedOutput: Miso
mistake: It has two underscores on each side. Spelt any other way, it is not called for you.
relatedIds: [class, self, super]
stepId: init-and-self/first-init
aliases: [constructor, initialiser, init, set up an object, starting values]
