id: identifier
kind: term
topic: Variables and types
name: naming rules
summary: A name is made of letters, digits and underscores, and does not start with a digit.
example:
  code: |
    seat_2 = "window"
    print(seat_2)
  expectedOutput: 'window'
mistake: 'Join words with an underscore, not a space or a hyphen: `first_name`.'
relatedIds: [variable, keyword, shadowing]
stepId: naming-things/naming-rules
aliases: [identifier, valid name]
