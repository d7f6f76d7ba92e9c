id: str-isdecimal
kind: method
topic: Strings
name: isdecimal
owner: str
signature: text.isdecimal()
summary: Like `isdigit()`, but refuses special digits such as ².
example:
  code: |
    print("42".isdecimal())
    print("4²".isdecimal())
  expectedOutput: |
    True
    False
mistake: Despite its name, a decimal point makes it `False`.
relatedIds: [str-isdigit, str-isnumeric]
aliases: [only decimal digits, safe to convert to int]
