id: traceback
kind: term
topic: Errors
name: traceback
summary: Python's report of what went wrong, and of the calls that led there.
example:
  code: |
    def share(bill, people):
        return bill / people

    print(share(60, 0))
  expectedError: 'ZeroDivisionError: division by zero'
mistake: 'Start from the bottom: the last line names the problem.'
relatedIds: [exception, try]
stepId: reading-tracebacks/bottom-up
aliases: [stack trace, error message, read an error, crash report, line number, bug, debugging]
