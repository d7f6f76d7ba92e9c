id: not-equal
kind: operator
topic: Conditions
name: '!='
signature: a != b
summary: Asks whether two values are different.
example:
  code: |
    pin = "1234"
    if pin != "8051":
        print("Wrong PIN")
  expectedOutput: Wrong PIN
relatedIds: [equal, not]
stepId: comparisons/six-operators
aliases: [not equal, <>, '!==', different from, does not equal, unequal]
