id: from
kind: keyword
topic: Modules
name: from
signature: from module import name
summary: Imports chosen names from a module, to use without its prefix.
example:
  code: |
    from math import sqrt
    print(sqrt(81))
  expectedOutput: '9.0'
mistake: This does not define the module's own name, so write `sqrt(81)`, not `math.sqrt(81)`.
relatedIds: [import, as]
stepId: import/from-and-as
aliases: [from import, import one function, named import, static import]
concepts: ['syntax:from-import']
