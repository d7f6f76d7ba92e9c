id: argument
kind: term
topic: Functions
name: argument
summary: A value that you hand to a function when you call it.
example:
  code: |
    def greet(name):
        print("Hello,", name)

    greet("Ana")  # the argument: "Ana"
  expectedOutput: Hello, Ana
mistake: Unless you name them, arguments are matched to parameters by their order.
relatedIds: [parameter, keyword-argument, function]
stepId: parameters/fill-in-the-blank
aliases: [positional argument, pass a value, function input, arg]
