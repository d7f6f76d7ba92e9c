id: dunder-post-init
kind: syntax
topic: Classes
name: __post_init__
signature: 'def __post_init__(self):'
summary: Runs just after a dataclass has stored its fields.
example:
  code: |
    from dataclasses import dataclass
    @dataclass
    class Guest:
        age: int
        def __post_init__(self):
            self.months = self.age * 12
    print(Guest(31).months)
  expectedOutput: '372'
relatedIds: [dataclasses-dataclass, object-init]
aliases: [validate a dataclass, after init, computed field]
