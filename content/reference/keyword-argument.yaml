id: keyword-argument
kind: syntax
topic: Functions
name: keyword argument
signature: function(name=value)
summary: An argument that says which parameter it is for.
example:
  code: |
    def wash(heat, spin):
        print(heat, "degrees,", spin)

    wash(spin=800, heat=40)
  expectedOutput: 40 degrees, 800
mistake: Keyword arguments go after the ones without names.
relatedIds: [argument, default-parameter, kwargs]
stepId: defaults-and-keywords/by-name
aliases: [named argument, named parameter, pass by name, options]
concepts: ['syntax:keyword-argument']
