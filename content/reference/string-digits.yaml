id: string-digits
kind: attribute
topic: Strings
name: digits
owner: string
signature: string.digits
summary: The digits from 0 to 9, as one string.
example:
  code: |
    import string
    print(string.digits)
  expectedOutput: '0123456789'
relatedIds: [string-ascii-letters, str-isdigit]
aliases: [0 to 9, all digits]
