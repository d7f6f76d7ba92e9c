id: issubclass
kind: builtin
topic: Classes
name: issubclass
signature: issubclass(child, parent)
summary: Asks whether a class is, or inherits from, another class.
parameters:
  child: The class to check.
  parent: A class, or a tuple of classes.
example:
  code: |
    class Account: pass
    class Savings(Account): pass

    print(issubclass(Savings, Account))
    print(issubclass(Account, Savings))
  expectedOutput: |
    True
    False
mistake: It takes classes. For an object, use `isinstance()`.
relatedIds: [isinstance, inheritance]
stepId: subclasses/family-tree
aliases: [check inheritance, is a child class, isAssignableFrom]
