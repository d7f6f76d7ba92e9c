id: sys
kind: module
topic: Modules
name: sys
signature: import sys
summary: Reaches the running program's arguments, input and output.
example:
  code: |
    import sys
    print(sys.version_info.major)
  expectedOutput: '3'
relatedIds: [sys-argv, sys-exit, sys-stdin, sys-version]
stepId: moving-to-a-computer/arguments
aliases: [system, interpreter, process]
