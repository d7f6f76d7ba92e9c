id: dataclasses-dataclass
kind: function
topic: Classes
name: dataclass
owner: dataclasses
signature: '@dataclass(frozen=False, order=False)'
summary: Writes `__init__`, `__repr__` and `__eq__` from a class's fields.
parameters:
  frozen=False: '`True` stops the fields from being assigned to later.'
  order=False: '`True` lets objects be sorted, field by field.'
example:
  code: |
    from dataclasses import dataclass
    @dataclass
    class Pet:
        name: str
        age: int = 0

    print(Pet("Miso"))
  expectedOutput: Pet(name='Miso', age=0)
mistake: A field needs a type hint, or it is not a field.
relatedIds: [dataclasses-field, dataclasses-asdict, class, dunder-post-init]
stepId: dataclasses/first-dataclass
aliases: [data class, record, struct, POJO, automatic constructor]
