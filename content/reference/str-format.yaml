id: str-format
kind: method
topic: Strings
name: format
owner: str
signature: text.format(*values, **named)
summary: Fills the curly brackets in a template with values.
parameters:
  '*values': Values for the empty brackets, in order.
  '**named': Values for the brackets that hold a name.
example:
  code: |
    template = "{} owes {debt:.2f}"
    print(template.format("Al", debt=4))
  expectedOutput: Al owes 4.00
relatedIds: [f-string, format-spec, format]
aliases: [String.format, sprintf, fill in a template, placeholders in text]
