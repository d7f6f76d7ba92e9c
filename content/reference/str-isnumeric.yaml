id: str-isnumeric
kind: method
topic: Strings
name: isnumeric
owner: str
signature: text.isnumeric()
summary: Like `isdigit()`, but also accepts characters such as ½.
example:
  code: |
    print("1½".isnumeric())
    print("1.5".isnumeric())
  expectedOutput: |
    True
    False
mistake: A minus sign or a decimal point still makes it `False`.
relatedIds: [str-isdigit, str-isdecimal]
aliases: [numeric characters, fraction character]
