id: sys-version
kind: attribute
topic: Modules
name: version
owner: sys
signature: sys.version
summary: Text that says which version of Python is running.
example:
  code: |
    import sys
    print(sys.version.startswith("3."))
  expectedOutput: 'True'
relatedIds: [sys]
aliases: [Python version, which Python]
