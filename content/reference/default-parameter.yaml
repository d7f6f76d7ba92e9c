id: default-parameter
kind: syntax
topic: Functions
name: default value
signature: 'def name(parameter=value):'
summary: The value that a parameter takes when a call leaves it out.
example:
  code: |
    def order(drink="tea"):
        print("One", drink)

    order()
    order("coffee")
  expectedOutput: |
    One tea
    One coffee
mistake: A default of `[]` is one list, shared between calls. Use `None`, and make the list inside.
relatedIds: [parameter, keyword-argument]
stepId: defaults-and-keywords/the-usual
aliases: [default parameter, default argument, optional parameter, optional argument]
concepts: ['syntax:default-parameter']
