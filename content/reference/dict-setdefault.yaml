id: dict-setdefault
kind: method
topic: Dictionaries
name: setdefault
owner: dict
signature: data.setdefault(key, default)
summary: Returns a key's value, storing a default first if the key is missing.
parameters:
  key: The key to look up.
  default: The value to store if it is missing.
example:
  code: |
    rota = {}
    rota.setdefault("Mon", []).append(9)
    rota.setdefault("Mon", []).append(2)
    print(rota)
  expectedOutput: '{''Mon'': [9, 2]}'
relatedIds: [dict-get, collections-defaultdict]
stepId: counting-things/group-with-setdefault
aliases: [putIfAbsent, computeIfAbsent, add a key if missing, group items]
