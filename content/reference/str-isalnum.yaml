id: str-isalnum
kind: method
topic: Strings
name: isalnum
owner: str
signature: text.isalnum()
summary: True when text has only letters or digits, and at least one.
example:
  code: |
    print("ana31".isalnum())
    print("ana_31".isalnum())
  expectedOutput: |
    True
    False
relatedIds: [str-isalpha, str-isdigit]
aliases: [alphanumeric, letters and numbers only, isLetterOrDigit, no special characters]
