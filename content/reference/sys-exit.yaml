id: sys-exit
kind: function
topic: Modules
name: exit
owner: sys
signature: sys.exit(status)
summary: Ends the program at once.
parameters:
  status: 0 for success, or another number or a message for a failure. Optional.
example:
  code: |
    import sys
    print("Goodbye")
    sys.exit()
    print("Never shown")
  expectedOutput: Goodbye
relatedIds: [system-exit, break, return]
stepId: moving-to-a-computer/stop-early
aliases: [quit, exit, stop the program, end the program, process.exit, System.exit]
