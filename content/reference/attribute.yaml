id: attribute
kind: term
topic: Classes
name: attribute
signature: thing.name
summary: A value that belongs to an object, reached with a dot.
example:
  code: |
    class Pet:
        pass

    cat = Pet()
    cat.name = "Miso"
    print(cat.name)
  expectedOutput: Miso
relatedIds: [class-attribute, self, attribute-error]
stepId: first-class/attributes
aliases: [field, instance variable, member variable, dot notation]
