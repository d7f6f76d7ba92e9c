id: str-maketrans
kind: method
topic: Strings
name: maketrans
owner: str
signature: str.maketrans(old, new, remove)
summary: Builds the table of swaps that `translate()` uses.
parameters:
  old: The characters to swap.
  new: Their replacements, one for each.
  remove: Characters to delete. Optional.
example:
  code: |
    table = str.maketrans("/", "-", "!")
    print("17/05!".translate(table))
  expectedOutput: '17-05'
relatedIds: [str-translate]
aliases: [translation table, character mapping]
