id: typing-any
kind: class
topic: Functions
name: Any
owner: typing
summary: A type hint that allows a value of any type.
example:
  code: |
    from typing import Any
    pet: dict[str, Any] = {"age": 3}
    pet["name"] = "Miso"
    print(pet)
  expectedOutput: '{''age'': 3, ''name'': ''Miso''}'
relatedIds: [type-hint, typing-union]
aliases: [any type, unknown type]
