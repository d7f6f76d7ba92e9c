id: not-implemented
kind: builtin
topic: Classes
name: NotImplemented
summary: What an operator's method returns when it cannot handle the other value.
example:
  code: |
    class Coin:
        def __eq__(self, other):
            if type(other) is not Coin:
                return NotImplemented
            return True

    print(Coin() == "heads")
  expectedOutput: 'False'
mistake: Return it, don't raise it. It is not the same as `NotImplementedError`.
relatedIds: [dunder-eq, dunder-add, isinstance]
stepId: equality-and-ordering/not-implemented
aliases: [unsupported operand, decline a comparison, cannot compare]
