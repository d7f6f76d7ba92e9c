id: dunder-len
kind: syntax
topic: Classes
name: __len__
signature: 'def __len__(self):'
summary: Gives the answer that `len()` reports for your object.
example:
  code: |
    class Trio:
        def __len__(self):
            return 3

    print(len(Trio()))
  expectedOutput: '3'
relatedIds: [len, dunder-contains]
stepId: containers/guest-list
aliases: [length of my object, custom size]
