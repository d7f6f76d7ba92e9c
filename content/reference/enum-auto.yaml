id: enum-auto
kind: function
topic: Classes
name: auto
owner: enum
signature: auto()
summary: Numbers the members of an `Enum` for you, from 1.
example:
  code: |
    from enum import Enum, auto
    class Size(Enum):
        SMALL = auto()
        LARGE = auto()

    print(Size.LARGE.value)
  expectedOutput: '2'
relatedIds: [enum-enum]
aliases: [automatic enum values, number the members]
