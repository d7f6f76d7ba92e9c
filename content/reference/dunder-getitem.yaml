id: dunder-getitem
kind: syntax
topic: Classes
name: __getitem__
signature: 'def __getitem__(self, key):'
summary: Lets your object be read with square brackets.
example:
  code: |
    class SevenTimes:
        def __getitem__(self, number):
            return number * 7

    print(SevenTimes()[6])
  expectedOutput: '42'
relatedIds: [dunder-setitem, index]
stepId: containers/square-brackets
aliases: [indexer, subscriptable, custom square brackets]
