id: dict-pop
kind: method
topic: Dictionaries
name: pop
owner: dict
signature: data.pop(key, default)
summary: Removes a key and returns its value.
parameters:
  key: The key to remove.
  default: What to return if it is missing. Without one, that raises a `KeyError`.
example:
  code: |
    prices = {"tea": 2, "pie": 6}
    print(prices.pop("pie"))
    print(prices)
  expectedOutput: |
    6
    {'tea': 2}
relatedIds: [del, dict-get, dict-popitem]
stepId: contact-book-commands/handle-delete
aliases: [remove a key, delete from a dictionary, Map.delete]
