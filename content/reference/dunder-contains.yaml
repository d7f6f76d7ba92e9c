id: dunder-contains
kind: syntax
topic: Classes
name: __contains__
signature: 'def __contains__(self, item):'
summary: Decides what `in` means for your object.
example:
  code: |
    class OpenHours:
        def __contains__(self, hour):
            return 9 <= hour < 17

    print(20 in OpenHours())
  expectedOutput: 'False'
relatedIds: [in, dunder-len]
stepId: containers/guest-list
aliases: [custom membership, overload in]
