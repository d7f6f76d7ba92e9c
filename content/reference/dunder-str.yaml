id: dunder-str
kind: syntax
topic: Classes
name: __str__
signature: 'def __str__(self):'
summary: Gives the text that `print()` and `str()` show for your object.
example:
  code: |
    class Pet:
        def __str__(self):
            return "Miso the cat"

    print(Pet())
  expectedOutput: Miso the cat
mistake: It must return a string, not print one.
relatedIds: [dunder-repr, str, dunder-method]
stepId: str-and-repr/first-str
aliases: [toString method, print an object, object at 0x, readable object]
