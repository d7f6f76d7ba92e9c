id: contextlib-contextmanager
kind: function
topic: Errors
name: contextmanager
owner: contextlib
signature: '@contextmanager'
summary: Turns a generator into something that `with` can use.
example:
  code: |
    from contextlib import contextmanager
    @contextmanager
    def open_shop():
        print("Unlock")
        try:
            yield
        finally:
            print("Lock")

    with open_shop():
        print("Sell")
  expectedOutput: |
    Unlock
    Sell
    Lock
mistake: Without `finally`, an error in the block skips the clean-up.
relatedIds: [with, dunder-enter, yield]
stepId: context-managers/contextmanager
aliases: [write a context manager, set up and clean up]
