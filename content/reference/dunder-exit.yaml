id: dunder-exit
kind: syntax
topic: Classes
name: __exit__
signature: 'def __exit__(self, kind, error, trace):'
summary: Runs at the end of a `with` block, even after an exception.
example:
  code: |
    class Job:
        def __enter__(self):
            return self
        def __exit__(self, kind, error, trace):
            print("Error:", error)

    with Job():
        print("Working")
  expectedOutput: |
    Working
    Error: None
mistake: Returning `True` hides the exception.
relatedIds: [dunder-enter, with, finally]
stepId: context-managers/exit-sees-errors
aliases: [clean up after with, dispose]
