id: str-lower
kind: method
topic: Strings
name: lower
owner: str
signature: text.lower()
summary: Gives the text in small letters.
example:
  code: |
    answer = "YES"
    print(answer.lower())
  expectedOutput: 'yes'
mistake: 'The original stays as it is. Keep the result: `answer = answer.lower()`.'
relatedIds: [str-upper, str-casefold, str-islower]
stepId: cleaning-up-text/change-case
aliases: [lowercase, lower case, toLowerCase, tolower, small letters, ignore case]
