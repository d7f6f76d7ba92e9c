id: typing-callable
kind: class
topic: Functions
name: Callable
owner: typing
summary: 'A type hint for a function: its parameter types, then its result.'
example:
  code: |
    from typing import Callable
    measure: Callable[[str], int] = len
    print(measure("tea"))
  expectedOutput: '3'
relatedIds: [type-hint, lambda]
aliases: [function type, callback type]
