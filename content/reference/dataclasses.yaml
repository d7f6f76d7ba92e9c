id: dataclasses
kind: module
topic: Classes
name: dataclasses
signature: import dataclasses
summary: Writes the routine methods of classes that mostly hold data.
example:
  code: |
    from dataclasses import dataclass
    @dataclass
    class Seat:
        row: int

    print(Seat(4) == Seat(4))
  expectedOutput: 'True'
relatedIds: [dataclasses-dataclass, dataclasses-field, dataclasses-asdict]
stepId: dataclasses/less-typing
aliases: [data classes, less boilerplate]
