id: overflow-error
kind: exception
topic: Errors
name: OverflowError
summary: A number is too large for what you asked, usually for a float.
example:
  code: |
    huge = 10 ** 400
    print(float(huge))
  expectedError: 'OverflowError: int too large to convert to float'
relatedIds: [float, math-inf]
aliases: [number too large, result too large, math range error, '#NUM!']
