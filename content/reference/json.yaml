id: json
kind: module
topic: Data formats
name: json
signature: import json
summary: Turns lists and dictionaries into JSON text, and back.
example:
  code: |
    import json
    text = json.dumps({"paid": True})
    print(text)
    print(json.loads(text))
  expectedOutput: |
    {"paid": true}
    {'paid': True}
relatedIds: [json-dumps, json-loads, json-dump, json-load]
stepId: json/data-as-text
aliases: [save a dictionary, serialise, store data, API data]
