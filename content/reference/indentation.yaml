id: indentation
kind: term
topic: Conditions
name: indentation
summary: The spaces at the start of a line that show which block it is in.
example:
  code: |
    is_raining = False
    if is_raining:
        print("Take a coat")
    print("Lock the door")
  expectedOutput: Lock the door
mistake: Every line of a block needs the same indentation. Four spaces is the custom.
relatedIds: [if, indentation-error]
stepId: if-statements/blocks
aliases: [indent, block, four spaces, tabs or spaces, curly braces, nesting, colon]
