id: dir
kind: builtin
topic: Variables and types
name: dir
signature: dir(value)
summary: Lists the names of an object's methods and attributes.
parameters:
  value: An object, class or module.
example:
  code: |
    names = dir("tea")
    print(names[-3:])
  expectedOutput: '[''translate'', ''upper'', ''zfill'']'
relatedIds: [help, type, hasattr]
stepId: asking-for-help/dir
aliases: [list methods, list attributes, what can this object do, explore a module]
