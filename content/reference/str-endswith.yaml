id: str-endswith
kind: method
topic: Strings
name: endswith
owner: str
signature: text.endswith(suffix)
summary: Asks whether text ends with a certain piece.
parameters:
  suffix: The ending to look for, or a tuple of several.
example:
  code: |
    name = "cat.png"
    print(name.endswith(".pdf"))
    print(name.endswith(("jpg", "png")))
  expectedOutput: |
    False
    True
relatedIds: [str-startswith, str-removesuffix]
stepId: testing-text/starts-and-ends
aliases: [ends with, has a suffix, check the file extension, finishes with]
