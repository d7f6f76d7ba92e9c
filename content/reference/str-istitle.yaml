id: str-istitle
kind: method
topic: Strings
name: istitle
owner: str
signature: text.istitle()
summary: True when each word starts with a capital and goes on in small letters.
example:
  code: |
    print("New York".istitle())
    print("New york".istitle())
  expectedOutput: |
    True
    False
relatedIds: [str-title, str-isupper]
aliases: [is title case, every word capitalised]
