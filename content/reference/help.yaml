id: help
kind: builtin
topic: Variables and types
name: help
signature: help(value)
summary: Shows a function's signature and docstring.
parameters:
  value: A function, method, class or module.
example:
  code: |
    help(len)
  expectedOutput: |
    Help on built-in function len in module builtins:

    len(obj, /)
        Return the number of items in a container.
mistake: Write `help(input)`, not `help(input())`, which calls the function first.
relatedIds: [dir, docstring, shell]
stepId: asking-for-help/help
aliases: [documentation, manual, what does this function do]
