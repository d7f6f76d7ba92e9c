id: str-removesuffix
kind: method
topic: Strings
name: removesuffix
owner: str
signature: text.removesuffix(suffix)
summary: Gives the text without a certain ending, if it has it.
parameters:
  suffix: The exact ending to remove.
example:
  code: |
    name = "text.txt"
    print(name.removesuffix(".txt"))
  expectedOutput: text
relatedIds: [str-removeprefix, str-endswith, str-rstrip]
stepId: asking-for-help/find-it-yourself
aliases: [remove the ending, cut off the end, strip a suffix]
