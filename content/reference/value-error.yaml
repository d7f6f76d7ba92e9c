id: value-error
kind: exception
topic: Errors
name: ValueError
summary: A value has the right type, but cannot be used.
example:
  code: |
    answer = "ten"
    print(int(answer))
  expectedError: 'ValueError: invalid literal for int() with base 10: ''ten'''
relatedIds: [int, try, type-error]
stepId: converting-types/value-error
aliases: [invalid literal for int, could not convert string to float, NumberFormatException, IllegalArgumentException, '#VALUE!', too many values to unpack]
