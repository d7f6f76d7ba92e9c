id: enum
kind: module
topic: Classes
name: enum
signature: import enum
summary: Makes types that have a fixed set of named values.
example:
  code: |
    from enum import Enum
    class Size(Enum):
        SMALL = 1
        LARGE = 2

    print([size.name for size in Size])
  expectedOutput: '[''SMALL'', ''LARGE'']'
relatedIds: [enum-enum, enum-auto]
stepId: enums-and-match/fixed-choices
aliases: [enumerations, named choices]
