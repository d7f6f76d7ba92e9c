id: dataclasses-field
kind: function
topic: Classes
name: field
owner: dataclasses
signature: field(default_factory=...)
summary: Sets options for one field of a dataclass.
parameters:
  default_factory=...: What to call for each object's own starting value, such as `list`.
example:
  code: |
    import dataclasses as dc
    @dc.dataclass
    class Bag:
        items: list = dc.field(
            default_factory=list)

    print(Bag())
  expectedOutput: Bag(items=[])
relatedIds: [dataclasses-dataclass, default-parameter]
stepId: dataclasses/list-field
aliases: [default_factory, list in a dataclass, mutable default]
