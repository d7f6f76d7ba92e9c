id: str-capitalize
kind: method
topic: Strings
name: capitalize
owner: str
signature: text.capitalize()
summary: Gives the text with its first character a capital and the rest small.
example:
  code: |
    note = "back at SIX"
    print(note.capitalize())
  expectedOutput: Back at six
mistake: Python spells it with a z.
relatedIds: [str-title, str-upper]
stepId: cleaning-up-text/change-case
aliases: [capitalise, first letter capital, sentence case, ucfirst]
