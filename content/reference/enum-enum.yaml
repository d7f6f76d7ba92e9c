id: enum-enum
kind: class
topic: Classes
name: Enum
owner: enum
summary: The parent of a class of fixed choices, each with a `name` and `value`.
example:
  code: |
    from enum import Enum
    class Light(Enum):
        RED = "stop"
        GREEN = "go"

    print(Light.RED.value)
    print(Light("go").name)
  expectedOutput: |
    stop
    GREEN
mistake: 'A member does not equal its value: `Light.RED == "stop"` is `False`.'
relatedIds: [enum-auto, match, constant]
stepId: enums-and-match/first-enum
aliases: [enumeration, fixed choices, named constants, enum member, enum name and value]
