id: parameter
kind: term
topic: Functions
name: parameter
summary: A name in a function's definition that receives an argument.
example:
  code: |
    def feed(pet):  # the parameter: pet
        print("Feed", pet)

    feed("Biscuit")
  expectedOutput: Feed Biscuit
relatedIds: [argument, default-parameter, def]
stepId: parameters/fill-in-the-blank
aliases: [param, formal parameter, function signature, function with inputs]
concepts: ['syntax:parameter']
