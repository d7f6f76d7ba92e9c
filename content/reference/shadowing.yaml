id: shadowing
kind: term
topic: Variables and types
name: shadowing
summary: Reusing a name, which hides the function or module that had it first.
example:
  code: |
    sum = 12
    print(sum([1, 2]))
  expectedError: 'TypeError: ''int'' object is not callable'
mistake: Do not call a variable `sum`, `list` or `input`, or a file `random.py`.
relatedIds: [identifier, scope]
stepId: naming-things/names-already-taken
aliases: [name already taken, object is not callable]
