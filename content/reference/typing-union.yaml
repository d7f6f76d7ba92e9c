id: typing-union
kind: class
topic: Functions
name: Union
owner: typing
summary: A type hint for a value of one of several types, the same as `X | Y`.
example:
  code: |
    from typing import Union
    room: Union[int, str] = "4B"
    print(Union[int, str] == int | str)
  expectedOutput: 'True'
relatedIds: [typing-optional, type-hint]
aliases: [union type, one of several types]
