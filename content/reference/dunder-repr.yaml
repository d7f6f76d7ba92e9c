id: dunder-repr
kind: syntax
topic: Classes
name: __repr__
signature: 'def __repr__(self):'
summary: Gives the text for your object in `repr()` and inside lists.
example:
  code: |
    class Pet:
        name = "Miso"
        def __repr__(self):
            return f"Pet({self.name!r})"

    print([Pet()])
  expectedOutput: '[Pet(''Miso'')]'
relatedIds: [dunder-str, repr, f-string-conversion]
stepId: str-and-repr/first-repr
aliases: [print a list of objects, debug text for an object]
