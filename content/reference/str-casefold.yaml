id: str-casefold
kind: method
topic: Strings
name: casefold
owner: str
signature: text.casefold()
summary: A stronger `lower()`, for comparing text without regard to case.
example:
  code: |
    print("Straße".casefold())
    print("STRASSE".casefold())
  expectedOutput: |
    strasse
    strasse
relatedIds: [str-lower]
aliases: [equalsIgnoreCase, case insensitive comparison, strcasecmp]
