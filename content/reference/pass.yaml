id: pass
kind: keyword
topic: Functions
name: pass
summary: Does nothing, where Python needs a block.
example:
  code: |
    def send_reminder():
        pass

    send_reminder()
    print("No error")
  expectedOutput: No error
relatedIds: [def, continue]
stepId: defining-a-function/fill-in-later
aliases: [do nothing, empty block, placeholder, empty function, no-op, stub]
concepts: ['syntax:pass']
