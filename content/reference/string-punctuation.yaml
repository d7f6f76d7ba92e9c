id: string-punctuation
kind: attribute
topic: Strings
name: punctuation
owner: string
signature: string.punctuation
summary: The 32 ASCII punctuation marks and symbols, as one string.
example:
  code: |
    from string import punctuation
    print("(Hello!)".strip(punctuation))
  expectedOutput: Hello
relatedIds: [string-digits, str-strip]
stepId: import/strip-punctuation
aliases: [symbols, special characters, punctuation marks]
