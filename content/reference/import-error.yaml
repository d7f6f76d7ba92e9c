id: import-error
kind: exception
topic: Errors
name: ImportError
summary: An import failed, often because the module has no such name.
example:
  code: |
    try:
        from math import square_root
    except ImportError:
        print("It is called sqrt")
  expectedOutput: It is called sqrt
relatedIds: [from, module-not-found-error]
aliases: [cannot import name, import failed]
