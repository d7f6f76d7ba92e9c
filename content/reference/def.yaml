id: def
kind: keyword
topic: Functions
name: def
signature: 'def name(parameters):'
summary: 'Defines a function: some steps with a name.'
example:
  code: |
    def greet(name):
        print("Hello,", name)

    greet("Ana")
    greet("Ben")
  expectedOutput: |
    Hello, Ana
    Hello, Ben
mistake: 'Defining a function does not run it. Call it with brackets: `greet("Ana")`.'
relatedIds: [return, parameter, function, lambda]
stepId: defining-a-function/name-some-steps
aliases: [define a function, create a function, make a function, declare function, func, subroutine, procedure, void]
concepts: ['syntax:def']
