id: system-exit
kind: exception
topic: Errors
name: SystemExit
summary: Ends the program without a traceback. `sys.exit()` raises it.
example:
  code: |
    print("Closing")
    raise SystemExit
    print("Never shown")
  expectedOutput: Closing
relatedIds: [sys-exit, exception]
stepId: moving-to-a-computer/stop-early
aliases: [exit exception, raise SystemExit]
