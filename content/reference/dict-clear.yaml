id: dict-clear
kind: method
topic: Dictionaries
name: clear
owner: dict
signature: data.clear()
summary: Removes every pair from a dictionary.
example:
  code: |
    scores = {"Ana": 3, "Ben": 5}
    scores.clear()
    print(scores)
  expectedOutput: '{}'
relatedIds: [dict-pop]
aliases: [empty a dictionary, remove all keys]
