id: typing-optional
kind: class
topic: Functions
name: Optional
owner: typing
summary: A type hint for a value that may be `None`, the same as `X | None`.
example:
  code: |
    from typing import Optional
    winner: Optional[str] = None
    print(Optional[str] == str | None)
  expectedOutput: 'True'
mistake: It does not make an argument optional. A default value does that.
relatedIds: [typing-union, none, type-hint]
aliases: [nullable, may be None]
