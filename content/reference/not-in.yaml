id: not-in
kind: operator
topic: Conditions
name: not in
signature: item not in items
summary: True when text or a collection does not contain something.
example:
  code: |
    basket = ["tea", "jam"]
    if "milk" not in basket:
        print("Buy milk")
  expectedOutput: Buy milk
relatedIds: [in, not]
stepId: testing-text/is-it-in-there
aliases: [does not contain, missing from list, absent, excludes]
