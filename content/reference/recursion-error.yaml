id: recursion-error
kind: exception
topic: Errors
name: RecursionError
summary: Calls went too deep, usually in a function that keeps calling itself.
example:
  code: |
    def count_down(number):
        count_down(number - 1)

    try:
        count_down(3)
    except RecursionError:
        print("It never stopped")
  expectedOutput: It never stopped
mistake: Check that there is a base case, and that each call moves towards it.
relatedIds: [recursion]
stepId: recursion/no-way-to-stop
aliases: [maximum recursion depth exceeded, stack overflow, call stack size exceeded]
