id: dunder-enter
kind: syntax
topic: Classes
name: __enter__
signature: 'def __enter__(self):'
summary: Runs at the start of a `with` block, and returns the value for `as`.
example:
  code: |
    class Locker:
        def __enter__(self):
            return 12
        def __exit__(self, *details):
            print("Emptied")

    with Locker() as number:
        print(number)
  expectedOutput: |
    12
    Emptied
mistake: With no `return`, the name after `as` is `None`.
relatedIds: [dunder-exit, with, contextlib-contextmanager]
stepId: context-managers/enter-and-exit
aliases: [context manager class]
