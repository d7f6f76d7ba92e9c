id: str-upper
kind: method
topic: Strings
name: upper
owner: str
signature: text.upper()
summary: Gives the text in capital letters.
example:
  code: |
    postcode = "ls1 4dy"
    print(postcode.upper())
  expectedOutput: LS1 4DY
mistake: 'It needs its brackets: `code.upper()`, not `code.upper`.'
relatedIds: [str-lower, str-title, str-isupper]
stepId: cleaning-up-text/change-case
aliases: [uppercase, upper case, toUpperCase, toupper, capital letters, all caps]
