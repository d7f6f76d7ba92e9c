id: constant
kind: term
topic: Variables and types
name: constant
summary: A variable that is meant to stay the same, named in capitals.
example:
  code: |
    VAT_RATE = 0.2
    print(50 * VAT_RATE)
  expectedOutput: '10.0'
mistake: The capitals are only a convention. Python still lets you change it.
relatedIds: [variable, global, enum-enum]
stepId: local-and-global/shared-noticeboard
aliases: [const, final, '#define', fixed value, name in capitals]
