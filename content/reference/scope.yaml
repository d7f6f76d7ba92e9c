id: scope
kind: term
topic: Functions
name: scope
summary: The part of a program in which a name can be used.
example:
  code: |
    drink = "tea"
    def order():
        drink = "coffee"  # local

    order()
    print(drink)
  expectedOutput: tea
mistake: A variable made in a function cannot be used outside it. Return its value instead.
relatedIds: [global, nonlocal, unbound-local-error]
stepId: local-and-global/private-notepad
aliases: [local variable, visibility, variable outside a function, shadowing]
