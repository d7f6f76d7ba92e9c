id: string-literal
kind: syntax
topic: Strings
name: string
signature: '"text"'
summary: A piece of text, written between single or double quotes.
example:
  code: |
    print("It's ready")
    print('She said "thanks"')
  expectedOutput: |
    It's ready
    She said "thanks"
mistake: Close it with the same kind of quote that opened it.
relatedIds: [str, f-string, escape-sequence, triple-quotes]
stepId: quotes-and-escapes/two-kinds-of-quote
aliases: [text, quotes, quotation marks, speech marks, single or double quotes, apostrophe, char, empty string]
