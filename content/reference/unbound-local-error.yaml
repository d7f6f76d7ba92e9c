id: unbound-local-error
kind: exception
topic: Errors
name: UnboundLocalError
summary: A function reads its own variable before giving it a value.
example:
  code: |
    score = 0
    def add_point():
        score += 1

    add_point()
  expectedError: 'UnboundLocalError: cannot access local variable ''score'' where it is not associated with a value'
mistake: Assigning to a name anywhere in a function makes it local there, unless you declare it `global` or `nonlocal`.
relatedIds: [global, scope, name-error]
stepId: local-and-global/global-statement
aliases: [referenced before assignment, cannot access local variable]
