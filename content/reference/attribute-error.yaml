id: attribute-error
kind: exception
topic: Errors
name: AttributeError
summary: An object has no attribute or method of that name.
example:
  code: |
    count = 3
    count.append(4)
  expectedError: 'AttributeError: ''int'' object has no attribute ''append'''
mistake: If the message says `NoneType`, the value before the dot is `None`.
relatedIds: [attribute, hasattr, none]
stepId: first-class/attributes
aliases: [has no attribute, NoneType has no attribute, no such method, is not a function, NullPointerException]
