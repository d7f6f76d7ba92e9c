id: try-else
kind: syntax
topic: Errors
name: else after try
signature: 'else:'
summary: Runs only when the `try` block raised no exception.
example:
  code: |
    try:
        age = int("34")
    except ValueError:
        print("Digits only, please")
    else:
        print("Next year:", age + 1)
  expectedOutput: 'Next year: 35'
relatedIds: [try, except, finally]
stepId: else-and-finally/else-block
aliases: [try else, if no error, on success]
