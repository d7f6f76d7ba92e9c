id: str-startswith
kind: method
topic: Strings
name: startswith
owner: str
signature: text.startswith(prefix)
summary: Asks whether text begins with a certain piece.
parameters:
  prefix: The beginning to look for, or a tuple of several.
example:
  code: |
    flight = "BA117"
    print(flight.startswith("BA"))
    print(flight.startswith("ba"))
  expectedOutput: |
    True
    False
relatedIds: [str-endswith, str-removeprefix]
stepId: testing-text/starts-and-ends
aliases: [begins with, starts with, has a prefix, check the first letters]
