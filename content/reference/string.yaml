id: string
kind: module
topic: Strings
name: string
signature: import string
summary: Ready-made strings of letters, digits and punctuation.
example:
  code: |
    import string
    print(string.ascii_uppercase[:5])
    print(string.digits)
  expectedOutput: |
    ABCDE
    0123456789
relatedIds: [string-ascii-lowercase, string-digits, string-punctuation]
stepId: import/whole-module
aliases: [string module, character sets, string constants]
