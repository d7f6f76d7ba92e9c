id: str-removeprefix
kind: method
topic: Strings
name: removeprefix
owner: str
signature: text.removeprefix(prefix)
summary: Gives the text without a certain beginning, if it has it.
parameters:
  prefix: The exact beginning to remove.
example:
  code: |
    site = "www.example.com"
    print(site.removeprefix("www."))
  expectedOutput: example.com
relatedIds: [str-removesuffix, str-startswith, str-lstrip]
stepId: asking-for-help/find-it-yourself
aliases: [remove the beginning, cut off the start, strip a prefix]
