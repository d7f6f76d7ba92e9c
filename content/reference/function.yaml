id: function
kind: term
topic: Functions
name: function
summary: A named piece of code that runs when you call it with brackets.
example:
  code: |
    def ring_bell():
        print("Ding dong")

    ring_bell()
  expectedOutput: Ding dong
mistake: Without brackets, `ring_bell` is the function itself, and nothing runs.
relatedIds: [def, argument, return, method]
stepId: defining-a-function/call-it
aliases: [call a function, invoke, routine, reusable code, built-in]
