id: module-not-found-error
kind: exception
topic: Errors
name: ModuleNotFoundError
summary: Python cannot find the module that you tried to import.
example:
  code: |
    import maths
    print(maths.pi)
  expectedError: 'ModuleNotFoundError: No module named ''maths'''
relatedIds: [import, package, import-error]
aliases: [no module named, cannot find module, missing library]
