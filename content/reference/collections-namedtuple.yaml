id: collections-namedtuple
kind: class
topic: Lists and tuples
name: namedtuple
owner: collections
signature: namedtuple(typename, field_names)
summary: Makes a type of tuple whose items also have names.
parameters:
  typename: The name of the new type.
  field_names: A list of names, or one string with spaces between them.
example:
  code: |
    from collections import namedtuple
    Pet = namedtuple("Pet", "name age")
    cat = Pet("Miso", 3)
    print(cat.name, cat[1])
  expectedOutput: Miso 3
relatedIds: [tuple-literal, dataclasses-dataclass]
aliases: [named tuple, tuple with field names, lightweight record]
