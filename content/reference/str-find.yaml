id: str-find
kind: method
topic: Strings
name: find
owner: str
signature: text.find(piece, start)
summary: Gives the index where a piece of text first appears, or -1.
parameters:
  piece: The text to look for.
  start: The index to search from. Optional.
example:
  code: |
    email = "ana@example.com"
    print(email.find("@"))
    print(email.find("!"))
  expectedOutput: |
    3
    -1
mistake: In an `if`, -1 counts as true and 0 as false. To ask whether it is there, use `in`.
relatedIds: [str-index, str-rfind, in]
stepId: finding-and-replacing/find
aliases: [indexOf, position of a substring, search in a string, strstr, SEARCH, InStr, locate]
