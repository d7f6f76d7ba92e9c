id: triple-quotes
kind: syntax
topic: Strings
name: triple quotes
signature: '"""text"""'
summary: Lets a string run over several lines.
example:
  code: |
    address = """12 Mill Lane
    York"""
    print(address)
  expectedOutput: |
    12 Mill Lane
    York
mistake: Any indentation between the quotes becomes part of the text.
relatedIds: [string-literal, docstring, escape-sequence]
stepId: quotes-and-escapes/triple-quotes
aliases: [multiline string, text block, several lines of text, heredoc, '"""', "'''"]
