id: precedence
kind: term
topic: Numbers
name: precedence
summary: 'What Python works out first: brackets, `**`, `*` and `/`, then `+` and `-`.'
example:
  code: |
    print(2 + 3 * 4)
    print((2 + 3) * 4)
  expectedOutput: |
    14
    20
relatedIds: [power, multiplication, addition]
stepId: powers-and-precedence/precedence
aliases: [order of operations, BODMAS, BIDMAS, PEMDAS, brackets first, parentheses]
