id: str-title
kind: method
topic: Strings
name: title
owner: str
signature: text.title()
summary: Gives the text with a capital at the start of each word.
example:
  code: |
    name = "ana de SOUZA"
    print(name.title())
  expectedOutput: Ana De Souza
mistake: An apostrophe starts a new word, so `"it's"` becomes `"It'S"`.
relatedIds: [str-capitalize, str-upper, str-istitle]
stepId: cleaning-up-text/change-case
aliases: [title case, PROPER, capitalise each word, proper case]
