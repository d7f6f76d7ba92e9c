id: dict-values
kind: method
topic: Dictionaries
name: values
owner: dict
signature: data.values()
summary: Gives the values of a dictionary, without their keys.
example:
  code: |
    prices = {"tea": 2, "pie": 6}
    print(list(prices.values()))
    print(sum(prices.values()))
  expectedOutput: |
    [2, 6]
    8
relatedIds: [dict-keys, dict-items]
stepId: looping-over-items/keys-and-values
aliases: [Object.values, list of values, sum a dictionary]
