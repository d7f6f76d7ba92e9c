id: dataclasses-asdict
kind: function
topic: Classes
name: asdict
owner: dataclasses
signature: asdict(value)
summary: Turns a dataclass object into a dictionary.
parameters:
  value: An object of a dataclass.
example:
  code: |
    import dataclasses as dc
    @dc.dataclass
    class Pet:
        name: str

    print(dc.asdict(Pet("Miso")))
  expectedOutput: '{''name'': ''Miso''}'
relatedIds: [dataclasses-dataclass, json-dumps]
aliases: [dataclass to dictionary, object to JSON]
