id: pseudocode
kind: term
topic: Testing
name: pseudocode
summary: The steps of a program in plain words, written before the code.
example:
  code: |
    # Work out the cost
    cost = 20 * 1.5
    # Show each share
    print(cost / 4)
  expectedOutput: '7.5'
relatedIds: [comment, requirement]
stepId: planning-ahead/steps-as-comments
aliases: [plan a program, where to start, outline]
