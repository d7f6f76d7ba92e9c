id: dunder-setitem
kind: syntax
topic: Classes
name: __setitem__
signature: 'def __setitem__(self, key, value):'
summary: Lets your object be assigned to with square brackets.
example:
  code: |
    class Rota:
        def __setitem__(self, day, who):
            print(who, "works on", day)

    rota = Rota()
    rota["Monday"] = "Kit"
  expectedOutput: Kit works on Monday
relatedIds: [dunder-getitem, dictionary]
stepId: containers/square-brackets
aliases: [item assignment, assign with square brackets]
