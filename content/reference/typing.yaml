id: typing
kind: module
topic: Functions
name: typing
signature: import typing
summary: Extra names to use in type hints.
example:
  code: |
    from typing import Any
    def show(value: Any) -> None:
        print(value)

    show(42)
  expectedOutput: '42'
relatedIds: [type-hint, typing-optional, typing-callable, typing-any]
aliases: [types for hints, generics]
