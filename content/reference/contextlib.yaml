id: contextlib
kind: module
topic: Errors
name: contextlib
signature: import contextlib
summary: Ready-made helpers for `with` blocks.
example:
  code: |
    from contextlib import suppress
    with suppress(ValueError):
        int("ten")
    print("Still running")
  expectedOutput: Still running
relatedIds: [contextlib-suppress, with]
stepId: context-managers/contextmanager
aliases: [context manager helpers, contextmanager, redirect_stdout]
